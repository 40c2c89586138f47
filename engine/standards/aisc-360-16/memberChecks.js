// The AISC 360-16 checks of one prismatic member under many load combinations, in N and mm.
//
// A member is `{ id, groupId, section, material, lengthX, lengthY, lengthZ, saggingLength, hoggingLength }`. The first
// three lengths are effective lengths for buckling; the last two are unbraced lengths for each sign of moment.
// Optional fields: `gusset` (tension.js), `connectorSpacing`, `connectedLeg` and `hasTransverseLoad` (compression.js),
// `stemDirection` (`down` or `up`) for angles, and `eccentricity` of the axial force out of the frame's plane.
// `bracedLengthX` and `bracedLengthY` replace the effective lengths in B1 when the moments already include sway.
//
// A demand is `{ combination, tension, compression, sagging, hogging, shear }`: the largest magnitudes anywhere along
// the member in that combination. Treating them as concurrent is conservative. It may also have a
// `minorMoment` about the y axis.
import { createCheck } from '../../checks.js';
import { checkActions, findGoverningDemand, NEGLIGIBLE_DEMAND, recordActionSteps } from '../actionChecks.js';
import { getCompressiveStrength, getSlenderness } from './compression.js';
import { getFlexuralStrength } from './flexure.js';
import {
  getEulerLoad,
  getInteractionClause,
  getInteractionRatio,
  getLinearInteractionRatio,
  getMomentAmplifier,
} from './interaction.js';
import { getShearStrength } from './shear.js';
import { getTensileStrength } from './tension.js';

export const SLENDERNESS_LIMITS = { compression: 200, tension: 300 };

// Cm = 1 is conservative for a member with transverse load.
const EQUIVALENT_MOMENT_FACTOR = 1;

function getMomentStrength(member, sign, steps) {
  const { section, material, stemDirection } = member;
  const unbracedLength = sign === 'sagging' ? member.saggingLength : member.hoggingLength;
  const stemInTension = stemDirection === (sign === 'sagging' ? 'down' : 'up');
  const strength = getFlexuralStrength({ section, material, unbracedLength, stemInTension }, steps);
  return { designStrength: strength.designMoment, clause: strength.clause };
}

function getMinorMomentStrength({ section, material }, steps) {
  const { designMoment, clause } = getFlexuralStrength({ section, material, axis: 'y' }, steps);
  return { designStrength: designMoment, clause };
}

function getConnectedTensileStrength(member, steps) {
  const { designStrength, shearLagFactor, clause = 'AISC D2' } = getTensileStrength(member, steps);
  return { designStrength, clause, cause: shearLagFactor === 0 ? 'weldTooShort' : undefined };
}

const ACTIONS = {
  tension: { getStrength: getConnectedTensileStrength, symbol: 'P_r', capacitySymbol: 'φP_n', unit: 'N' },
  compression: { getStrength: getCompressiveStrength, symbol: 'P_r', capacitySymbol: 'φP_n', unit: 'N' },
  sagging: {
    getStrength: (member, steps) => getMomentStrength(member, 'sagging', steps),
    symbol: 'M_r',
    capacitySymbol: 'φM_n',
    unit: 'N·mm',
  },
  hogging: {
    getStrength: (member, steps) => getMomentStrength(member, 'hogging', steps),
    symbol: 'M_r',
    capacitySymbol: 'φM_n',
    unit: 'N·mm',
  },
  minorMoment: { getStrength: getMinorMomentStrength, symbol: 'M_r', capacitySymbol: 'φM_n', unit: 'N·mm' },
  shear: {
    getStrength: ({ section, material, lengthX }, steps) =>
      getShearStrength({ section, material, shearSpan: lengthX }, steps),
    symbol: 'V_r',
    capacitySymbol: 'φV_n',
    unit: 'N',
  },
};
const ACTION_NAMES = Object.keys(ACTIONS);

function getInPlaneEulerLoad({ section, material, lengthX, bracedLengthX = lengthX }, steps) {
  const I = section.shape === 'angle' ? section.A * section.rz ** 2 : section.Ix;
  return getEulerLoad(material.E, I, bracedLengthX, steps);
}

function getCapacities(member, demands) {
  const capacities = { eulerLoad: getInPlaneEulerLoad(member) };
  const bendsAboutY = member.eccentricity > 0 || 'minorMoment' in demands[0];
  for (const action of ACTION_NAMES) {
    if (action !== 'minorMoment' || bendsAboutY) capacities[action] = ACTIONS[action].getStrength(member);
  }
  return capacities;
}

/** Returns Mry/Mcy for the demand's own moment about y and for that of an eccentric axial force. */
function getMinorMomentRatio(member, capacities, demand, axialAction, steps) {
  const { section, material, lengthY, bracedLengthY = lengthY, eccentricity: e = 0 } = member;
  const { [axialAction]: Pr, minorMoment = 0 } = demand;
  const { designStrength } = steps ? getMinorMomentStrength(member, steps) : capacities.minorMoment;
  const B1 =
    axialAction === 'compression'
      ? getMomentAmplifier(Pr, getEulerLoad(material.E, section.Iy, bracedLengthY, steps), 1, steps)
      : 1;
  if (B1 === Infinity) return Infinity;
  const ratio = (B1 * (minorMoment + Pr * e)) / designStrength;
  const formula = e > 0 ? 'u_My = B_1 * (M_r + P_r * e) / φM_n' : 'u_My = B_1 * M_r / φM_n';
  const values = steps && { B_1: B1, M_r: minorMoment, P_r: Pr, e, φM_n: designStrength };
  steps?.add('minorMomentRatio', formula, values, ratio, '', 'AISC H1');
  return ratio;
}

/** Returns the interaction ratio of `demand` for its `axialAction`, which is tension or compression. */
function getCombinedRatio(member, capacities, demand, axialAction, steps) {
  const isCompression = axialAction === 'compression';
  const Pr = demand[axialAction];
  const Pc = capacities[axialAction].designStrength;
  const saggingRatio = demand.sagging / capacities.sagging.designStrength;
  const hoggingRatio = demand.hogging / capacities.hogging.designStrength;
  const sign = saggingRatio >= hoggingRatio ? 'sagging' : 'hogging';
  if (steps) {
    ACTIONS[axialAction].getStrength(member, steps);
    steps.add('axialRatio', 'u_P = P_r / φP_n', { P_r: Pr, φP_n: Pc }, Pr / Pc, '', 'AISC H1');
    ACTIONS[sign].getStrength(member, steps);
    if (isCompression) getInPlaneEulerLoad(member, steps);
  }
  const B1 = isCompression ? getMomentAmplifier(Pr, capacities.eulerLoad, EQUIVALENT_MOMENT_FACTOR, steps) : 1;
  if (B1 === Infinity) return Infinity;
  let momentRatio = B1 * (sign === 'sagging' ? saggingRatio : hoggingRatio);
  if (steps) {
    const values = { B_1: B1, M_r: demand[sign], φM_n: capacities[sign].designStrength };
    steps.add(
      'momentRatio',
      isCompression ? 'u_M = B_1 * M_r / φM_n' : 'u_M = M_r / φM_n',
      values,
      momentRatio,
      '',
      'AISC H1',
    );
  }
  if (capacities.minorMoment) momentRatio += getMinorMomentRatio(member, capacities, demand, axialAction, steps);
  return member.section.shape === 'angle'
    ? getLinearInteractionRatio(Pr / Pc, momentRatio, steps)
    : getInteractionRatio(Pr / Pc, momentRatio, steps);
}

function findGoverningInteraction(member, capacities, demands) {
  let governing = { ratio: -1 };
  function evaluateDemand(demand, axialAction) {
    const ratio = getCombinedRatio(member, capacities, demand, axialAction);
    if (ratio > governing.ratio || ratio !== ratio) governing = { ratio, demand, axialAction };
  }
  for (let index = 0; index < demands.length; index += 1) {
    const demand = demands[index];
    if (demand.compression > 0) evaluateDemand(demand, 'compression');
    if (demand.tension > 0 || demand.compression === 0) evaluateDemand(demand, 'tension');
  }
  return governing;
}

function getSlendernessLimit(member, demands, steps) {
  if (findGoverningDemand(demands, 'compression').compression > NEGLIGIBLE_DEMAND) {
    return {
      slenderness: getSlenderness(member, steps).slenderness,
      limit: SLENDERNESS_LIMITS.compression,
      clause: 'AISC E2',
    };
  }
  const { section, lengthX, lengthY } = member;
  const slenderness = Math.max(lengthX / (section.rz ?? section.rx), lengthY / (section.rz ?? section.ry));
  const values = steps && { L_x: lengthX, r_x: section.rz ?? section.rx, L_y: lengthY, r_y: section.rz ?? section.ry };
  steps?.add('slenderness', 'λ = max(L_x / r_x, L_y / r_y)', values, slenderness, '', 'AISC D1');
  return { slenderness, limit: SLENDERNESS_LIMITS.tension, clause: 'AISC D1' };
}

function getInteractionName(demand, axialAction) {
  if (axialAction === 'compression') return 'compressionWithBending';
  return demand.minorMoment > 0 && demand.tension <= NEGLIGIBLE_DEMAND ? 'biaxialBending' : 'tensionWithBending';
}

/** Returns the governing row of each check. An action that the member never carries has no row. */
export function checkSteelMember(member, demands) {
  const { id: memberId, groupId } = member;
  const capacities = getCapacities(member, demands);
  const checks = checkActions(ACTIONS, member, capacities, demands);
  const { ratio, demand, axialAction = 'compression' } = findGoverningInteraction(member, capacities, demands);
  const axialRatio = demand?.[axialAction] / capacities[axialAction].designStrength;
  const { slenderness, limit, clause } = getSlendernessLimit(member, demands);
  checks.push(
    createCheck({
      memberId,
      groupId,
      checkName: getInteractionName(demand, axialAction),
      clause: member.section.shape === 'angle' ? 'AISC H2-1' : getInteractionClause(axialRatio),
      demand: ratio,
      capacity: 1,
      unit: '',
      combination: demand?.combination,
      cause: ratio === Infinity && axialAction === 'compression' ? 'buckling' : undefined,
    }),
    createCheck({
      memberId,
      groupId,
      checkName: 'slenderness',
      clause,
      demand: slenderness,
      capacity: limit,
      unit: '',
    }),
  );
  return checks;
}

/** Records the steps of a row that `checkSteelMember(member, demands)` returned. */
export function recordSteelMemberSteps(member, demands, { checkName, combination }, steps) {
  if (checkName === 'slenderness') {
    const { slenderness, limit, clause } = getSlendernessLimit(member, demands, steps);
    steps.add('ratio', 'u = λ / λ_max', { λ: slenderness, λ_max: limit }, slenderness / limit, '', clause);
    return;
  }
  const demand = demands.find((candidate) => candidate.combination === combination);
  if (!(checkName in ACTIONS)) {
    const axialAction = checkName === 'compressionWithBending' ? 'compression' : 'tension';
    getCombinedRatio(member, getCapacities(member, demands), demand, axialAction, steps);
    return;
  }
  recordActionSteps(ACTIONS, checkName, member, demand, steps);
}
