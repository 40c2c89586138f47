import { getCalculator } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { formatMemberName, joinDetails } from '../../../calculation/services/resultText';
import { getStripViewport, VIEWPORTS } from '../document/figure';
import { drawMemberKey } from './memberKey';

// A long structure is drawn wider than the page and cut into strips, so that every member keeps its label.
const MEMBERS_PER_STRIP = 60;
const MAXIMUM_STRIP_COUNT = 4;

function createViewFigure(t, { name, unit, caption, draw }, viewport) {
  return {
    title: t(`view.${name}`),
    caption: joinDetails(unit, caption ?? t(`viewCaption.${name}`, { defaultValue: '' })),
    diagram: draw(viewport),
  };
}

/** A deflected shape reads only as a whole, so it is never cut into strips. */
function selectViewport({ name, series }, structureViewport) {
  if (series) return VIEWPORTS.plot;
  return name === 'deflection' ? VIEWPORTS.structure : structureViewport;
}

/** Plots the envelopes along the governing member of each group. */
function createMemberPlotBlocks({ t, result, explanation }) {
  const memberIds = new Set(explanation.members.map((member) => member.id));
  const memberChecks = result.checks.filter((check) => memberIds.has(check.memberId));
  return [...findGoverningChecks(memberChecks, 'groupId').values()].flatMap(({ groupId, memberId }) => {
    const plots = explanation.getViews({ memberId }).filter((view) => view.series);
    if (plots.length === 0) return [];
    return [
      { type: 'subheading', text: joinDetails(t(`group.${groupId}`), formatMemberName(t, memberId), t('envelope')) },
      { type: 'figures', figures: plots.map((view) => createViewFigure(t, view, VIEWPORTS.halfPlot)) },
    ];
  });
}

export function createDiagramBlocks(context) {
  const { t, tool, result, explanation, isFull } = context;
  const hasForces = explanation.combinationIds.length > 0;
  const isPlaneFrame = hasForces && explanation.members.length > 0;
  const stripCount = Math.min(MAXIMUM_STRIP_COUNT, Math.ceil(explanation.members.length / MEMBERS_PER_STRIP));
  const viewport = isFull && isPlaneFrame && stripCount > 1 ? getStripViewport(stripCount) : VIEWPORTS.structure;
  const ratioDiagram = getCalculator(tool).drawRatios(result, viewport);
  const figures = [
    ...(isPlaneFrame ? [{ title: t('report:memberKey'), diagram: drawMemberKey(ratioDiagram) }] : []),
    { title: t('utilisation'), caption: t('report:ratioLegend'), diagram: ratioDiagram },
    ...explanation.getViews({}).map((view) => createViewFigure(t, view, selectViewport(view, viewport))),
  ];
  return [
    ...(hasForces ? [{ type: 'note', text: t('report:envelopeNote') }] : []),
    { type: 'figures', figures },
    ...(isFull ? createMemberPlotBlocks(context) : []),
  ];
}
