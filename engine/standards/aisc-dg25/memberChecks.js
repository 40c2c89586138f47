// The strength checks of a prepared tapered member (stations.js): one row for each segment and check.
import { createCheck } from '../../checks.js';
import { MM_PER_M, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { getInteractionClause, getInteractionRatio } from '../aisc-360-16/interaction.js';
import { getShearStrength } from '../aisc-360-16/shear.js';
import { getTensileStrength } from '../aisc-360-16/tension.js';
import { getTaperedCompressiveStrength } from './compression.js';
import { getTaperedNominalMoment } from './flexure.js';
import { describeFlange, evaluateStations, FLEXURE_RESISTANCE_FACTOR, listFlangeStresses } from './stationRatios.js';

// A ratio below this is round-off, and has no row.
const NEGLIGIBLE_RATIO = 1e-6;
const RATIO_TOLERANCE = 1e-9;

const FORCE_ACTIONS = {
  compression: { getStrength: getTaperedCompressiveStrength, symbol: 'P' },
  tension: { getStrength: getTensileStrength, symbol: 'P' },
  shear: { getStrength: getShearStrength, symbol: 'V' },
};
const ACTIONS = [...Object.keys(FORCE_ACTIONS), 'outerFlangeBending', 'innerFlangeBending', 'interaction'];

/** Every station of a length that buckles elastically has the same ratio, so the larger moment breaks a tie. */
function isMoreCritical(candidate, current) {
  if (!current.demand || Number.isNaN(candidate.ratio)) return true;
  if (candidate.ratio > current.ratio + RATIO_TOLERANCE) return true;
  const getMoment = ({ demand, index }) => Math.abs(demand.moments[index]);
  return !Number.isNaN(current.ratio) && getMoment(candidate) > getMoment(current);
}

/** Returns each segment's governing `{ ratio, demand, index, ratios }` by action, where `index` is a station's. */
function findGoverningStations(member, demands) {
  const governing = new Map(
    member.segments.map(({ id }) => [
      id,
      Object.fromEntries(ACTIONS.map((action) => [action, { ratio: NEGLIGIBLE_RATIO }])),
    ]),
  );
  const rowsByStation = member.stations.map((station) => governing.get(station.segment.id));
  for (const demand of demands) {
    evaluateStations(member, demand).forEach((ratios, index) => {
      const rows = rowsByStation[index];
      const recordRatio = (action, ratio) => {
        if (ratio < rows[action].ratio - RATIO_TOLERANCE) return;
        const candidate = { ratio, demand, index, ratios };
        if (isMoreCritical(candidate, rows[action])) rows[action] = candidate;
      };
      recordRatio('compression', ratios.compression);
      recordRatio('tension', ratios.tension);
      recordRatio('shear', ratios.shear);
      recordRatio('interaction', ratios.interaction);
      if (ratios.flexure) {
        recordRatio(
          ratios.flexure.unbracedLength.sign > 0 ? 'outerFlangeBending' : 'innerFlangeBending',
          ratios.flexure.ratio,
        );
      }
    });
  }
  return governing;
}

function getAxialAction({ compression, tension }) {
  return compression >= tension ? 'compression' : 'tension';
}

function getRequiredForce(action, { demand, index }) {
  return action === 'shear' ? Math.abs(demand.shears[index]) : demand[action];
}

function describeRow(action, station, row) {
  const { ratio, demand, index, ratios } = row;
  if (action === 'interaction') {
    const axialAction = getAxialAction(ratios);
    const clause = getInteractionClause(ratios[axialAction]);
    return { checkName: `${axialAction}WithBending`, clause, demand: ratio, capacity: 1, unit: '' };
  }
  if (action in FORCE_ACTIONS) {
    const { designStrength, clause = 'AISC D2' } = station[action];
    const force = getRequiredForce(action, row) / N_PER_KN;
    return { checkName: action, clause, demand: force, capacity: designStrength / N_PER_KN, unit: 'kN' };
  }
  const { clause, designMoment } = ratios.flexure;
  const moment = Math.abs(demand.moments[index]) / NMM_PER_KNM;
  return { checkName: action, clause, demand: moment, capacity: designMoment / NMM_PER_KNM, unit: 'kN·m' };
}

/** Returns the governing rows over `demands` (stationRatios.js). An action that a segment never carries has no row. */
export function checkTaperedMember(member, demands) {
  const governing = findGoverningStations(member, demands);
  return member.segments.flatMap(({ id: memberId, groupId }) =>
    Object.entries(governing.get(memberId))
      .filter(([, row]) => row.demand)
      .map(([action, row]) =>
        createCheck({
          memberId,
          groupId,
          combination: row.demand.combination,
          ...describeRow(action, member.stations[row.index], row),
        }),
      ),
  );
}

function recordForceSteps(action, station, row, ratioStep, steps) {
  const { getStrength, symbol } = FORCE_ACTIONS[action];
  const { designStrength, clause = 'AISC D2' } = getStrength(station, steps);
  const values = { [`${symbol}_r`]: getRequiredForce(action, row), [`φ${symbol}_n`]: designStrength };
  steps.add('requiredStrength', `${symbol}_r`, {}, getRequiredForce(action, row), 'N', 'AISC C2');
  steps.add(ratioStep.name, `${ratioStep.symbol} = ${symbol}_r / φ${symbol}_n`, values, row.ratios[action], '', clause);
}

function recordFlexureSteps(member, { demand, index, ratios }, ratioStep, steps) {
  const { unbracedLength, designMoment, ratio, clause } = ratios.flexure;
  const station = member.stations[index];
  const stresses = listFlangeStresses(member, demand);
  const stress = Math.abs(stresses[index]);
  const Mr = Math.abs(demand.moments[index]);
  steps.add('requiredStrength', 'M_r', {}, Mr, 'N·mm', 'AISC C2');
  steps.add('flangeStress', 'f_r = M_r / S_x', { M_r: Mr, S_x: station.section.Sx }, stress, 'MPa', 'DG25 5.4');
  unbracedLength.getBucklingStress(steps);
  const flange = describeFlange(unbracedLength, stresses, steps);
  const { nominalMoment } = getTaperedNominalMoment(station, stress, flange, steps);
  const designValues = { φ: FLEXURE_RESISTANCE_FACTOR, M_n: nominalMoment };
  steps.add('nominalMoment', 'M_n', {}, nominalMoment, 'N·mm', clause);
  steps.add('designMoment', 'φM_n = φ * M_n', designValues, designMoment, 'N·mm', clause);
  steps.add(ratioStep.name, `${ratioStep.symbol} = M_r / φM_n`, { M_r: Mr, φM_n: designMoment }, ratio, '', clause);
}

/** Records the steps of a row of `checkTaperedMember`, given the `demand` of the row's combination. */
export function recordTaperedMemberSteps(member, demand, { memberId, checkName }, steps) {
  const action = ACTIONS.includes(checkName) ? checkName : 'interaction';
  const row = findGoverningStations(member, [demand]).get(memberId)[action];
  const station = member.stations[row.index];
  const { position, segment, section } = station;
  steps.add('sectionPosition', 'x', {}, (position - segment.start) / MM_PER_M, 'm', 'DG25 5.4');
  steps.add('sectionWebDepth', 'h', {}, section.d - 2 * section.tf, 'mm', 'DG25 5.4');

  const finalStep = { name: 'ratio', symbol: 'u' };
  if (action in FORCE_ACTIONS) recordForceSteps(action, station, row, finalStep, steps);
  else if (action !== 'interaction') recordFlexureSteps(member, row, finalStep, steps);
  else {
    const axialAction = getAxialAction(row.ratios);
    recordForceSteps(axialAction, station, row, { name: 'axialRatio', symbol: 'u_P' }, steps);
    recordFlexureSteps(member, row, { name: 'momentRatio', symbol: 'u_M' }, steps);
    getInteractionRatio(row.ratios[axialAction], row.ratios.flexure.ratio, steps);
  }
}
