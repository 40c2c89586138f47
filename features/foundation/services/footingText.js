import { formatBars, formatMat, formatMetres, formatTypeSize } from '@saoek/engine/calculators/foundation/schedule.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { joinDetails } from '../../calculation/services/resultText';

export function formatTypeTitle(t, type) {
  return `${type.id} ${t(type.piles ? 'pileCap' : 'spreadFooting')}`;
}

function formatMatText(t, mat) {
  return mat.countX === mat.countY ? t('eachWay', { bars: formatBars(mat.countX, mat.diameter) }) : formatMat(mat);
}

function formatHookedMat(t, mat) {
  return joinDetails(formatMatText(t, mat), (mat.isHookedX || mat.isHookedY) && t('hooked'));
}

export function summarizeType(t, type) {
  const reinforcement = joinDetails(
    type.piles && t('pileCount', { count: type.piles.count }),
    formatMatText(t, type.bottomBars),
  );
  return `${formatTypeSize(type)}\n${reinforcement}`;
}

/** Returns the schedule of one type as `[label, value]` rows. */
export function listTypeDetails(t, type, { pileType, pileSize, pileLength }) {
  const { piles, bottomBars, topBars, dowels, tieBeamMoments } = type;
  const describePiles = () =>
    joinDetails(
      `${piles.count} × ${t(`option.pile.${pileType}`)} ${pileSize} mm`,
      `${pileLength} ${t('unit.m')}`,
      piles.count > 1 && `@ ${formatMetres(piles.spacing)} ${t('unit.m')}`,
    );
  const tieBeams = Object.entries(tieBeamMoments).filter(([, moment]) => moment > 0);
  return [
    [t('column.footingSize'), formatTypeSize(type)],
    piles && [t('column.piles'), describePiles()],
    [t('column.bottomBars'), formatHookedMat(t, bottomBars)],
    topBars && [t('column.topBars'), formatHookedMat(t, topBars)],
    [
      t('column.pedestal'),
      joinDetails(`${type.columnSizeX} × ${type.columnSizeY} mm`, formatBars(dowels.count, dowels.diameter)),
    ],
    tieBeams.length > 0 && [
      t('tieBeamMoment'),
      joinDetails(...tieBeams.map(([axis, moment]) => `${axis.toUpperCase()} ${formatNumber(moment)} kN·m`)),
    ],
  ].filter(Boolean);
}

/** Summarises the imported loads of a footing, or returns null if it has none. */
export function summarizeImportedLoads(t, { loadSetIndex }, link) {
  const loadSet = link?.loadSets[loadSetIndex];
  if (!loadSet) return null;
  const getAxial = (loadCase) => loadSet[link.loadCases.indexOf(loadCase)]?.[0] ?? 0;
  return t('importedLoads', {
    dead: formatNumber(getAxial('dead') + getAxial('superimposedDead')),
    live: formatNumber(getAxial('live')),
    uplift: formatNumber(Math.max(0, ...loadSet.map(([axial]) => -axial))),
    total: link.loadCases.filter((loadCase) => loadCase.startsWith('W')).length,
  });
}
