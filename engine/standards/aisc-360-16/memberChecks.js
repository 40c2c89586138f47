// The AISC 360-16 checks of one prismatic member under many load combinations, in N and mm.
//
// A member is `{ id, groupId, section, material, lengthX, lengthY, lengthZ, saggingLength, hoggingLength }`. The first
// three lengths are effective lengths for buckling; the last two are unbraced lengths for each sign of moment.
// Optional fields: `gusset` (tension.js), `connectorSpacing`, `connectedLeg` and `hasTransverseLoad` (compression.js),
// `stemDirection` (`down` or `up`) for angles, and `eccentricity` of the axial force out of the frame's plane.
//
// A demand is `{ combination, tension, compression, sagging, hogging, shear }`: the largest magnitudes anywhere along
// the member in that combination. Treating them as concurrent is conservative.
import { createCheck } from '../../checks.js';
import { N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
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

const SLENDERNESS_LIMITS = { compression: 200, tension: 300 };

// Round-off leaves forces of this size, in N or N·mm, in members that carry none.
const NEGLIGIBLE_DEMAND = 1e-3;

// Cm = 1 is conservative for a member with transverse load.
const EQUIVALENT_MOMENT_FACTOR = 1;

function getMomentStrength(member, sign, steps) {
  const { section, material, stemDirection } = member;
  const unbracedLength = sign === 'sagging' ? member.saggingLength : member.hoggingLength;
  const stemInTension = stemDirection === (sign === 'sagging' ? 'down' : 'up');
  const strength = getFlexuralStrength({ section, material, unbracedLength, stemInTension }, steps);
  return { designStrength: strength.designMoment, clause: strength.clause };
}

const ACTIONS = {
  tension: { getStrength: getTensileStrength, symbol: 'P_r', capacitySymbol: 'φP_n', unit: 'N' },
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
  shear: {
    getStrength: ({ section, material, lengthX }, steps) =>
      getShearStrength({ section, material, shearSpan: lengthX }, steps),
    symbol: 'V_r',
    capacitySymbol: 'φV_n',
    unit: 'N',
  },
};
const ACTION_NAMES = Object.keys(ACTIONS);

function getInPlaneEulerLoad({ section, material, lengthX }, steps) {
  const I = section.shape === 'angle' ? section.A * section.rz ** 2 : section.Ix;
  return getEulerLoad(material.E, I, lengthX, steps);
}

function getCapacities(member) {
  const capacities = { eulerLoad: getInPlaneEulerLoad(member) };
  for (const action of ACTION_NAMES) capacities[action] = ACTIONS[action].getStrength(member);
  return capacities;
}

/** Returns Mry/Mcy for the moment that an eccentric axial force causes about the minor axis. */
function getEccentricMomentRatio({ section, material, lengthY, eccentricity: e }, Pr, isCompression, steps) {
  const { designMoment } = getFlexuralStrength({ section, material, axis: 'y' }, steps);
  const B1 = isCompression ? getMomentAmplifier(Pr, getEulerLoad(material.E, section.Iy, lengthY, steps), 1, steps) : 1;
  const ratio = (B1 * Pr * e) / designMoment;
  const formula = 'u_My = B_1 * P_r * e / φM_n';
  steps?.add('eccentricMomentRatio', formula, { B_1: B1, P_r: Pr, e, φM_n: designMoment }, ratio, '', 'AISC H1');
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
  if (member.eccentricity) momentRatio += getEccentricMomentRatio(member, Pr, isCompression, steps);
  return member.section.shape === 'angle'
    ? getLinearInteractionRatio(Pr / Pc, momentRatio, steps)
    : getInteractionRatio(Pr / Pc, momentRatio, steps);
}

/** Returns the demand with the largest `action`. A NaN demand is returned as the largest. */
function findGoverningDemand(demands, action) {
  let governing = demands[0];
  for (let index = 1; index < demands.length; index += 1) {
    const value = demands[index][action];
    if (value > governing[action] || value !== value) governing = demands[index];
  }
  return governing;
}

function findGoverningInteraction(member, capacities, demands) {
  let governing = { ratio: -1 };
  function evaluate(demand, axialAction) {
    const ratio = getCombinedRatio(member, capacities, demand, axialAction);
    if (ratio > governing.ratio || ratio !== ratio) governing = { ratio, demand, axialAction };
  }
  for (let index = 0; index < demands.length; index += 1) {
    const demand = demands[index];
    if (demand.compression > 0) evaluate(demand, 'compression');
    if (demand.tension > 0 || demand.compression === 0) evaluate(demand, 'tension');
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

/** Returns the governing row of each check. An action that the member never carries has no row. */
export function checkSteelMember(member, demands) {
  const { id: memberId, groupId } = member;
  const capacities = getCapacities(member);
  const checks = [];
  for (const action of ACTION_NAMES) {
    const demand = findGoverningDemand(demands, action);
    if (demand[action] <= NEGLIGIBLE_DEMAND) continue;
    const isMoment = ACTIONS[action].unit === 'N·mm';
    const divisor = isMoment ? NMM_PER_KNM : N_PER_KN;
    checks.push(
      createCheck({
        memberId,
        groupId,
        checkName: action,
        clause: capacities[action].clause ?? 'AISC D2',
        demand: demand[action] / divisor,
        capacity: capacities[action].designStrength / divisor,
        unit: isMoment ? 'kN·m' : 'kN',
        combination: demand.combination,
        cause: action === 'tension' && capacities.tension.shearLagFactor === 0 ? 'weldTooShort' : undefined,
      }),
    );
  }

  const { ratio, demand, axialAction = 'compression' } = findGoverningInteraction(member, capacities, demands);
  const axialRatio = demand?.[axialAction] / capacities[axialAction].designStrength;
  const { slenderness, limit, clause } = getSlendernessLimit(member, demands);
  checks.push(
    createCheck({
      memberId,
      groupId,
      checkName: axialAction === 'compression' ? 'compressionWithBending' : 'tensionWithBending',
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
    getCombinedRatio(member, getCapacities(member), demand, axialAction, steps);
    return;
  }
  const { getStrength, symbol, capacitySymbol, unit } = ACTIONS[checkName];
  const { designStrength, clause = 'AISC D2' } = getStrength(member, steps);
  const values = { [symbol]: demand[checkName], [capacitySymbol]: designStrength };
  steps.add('requiredStrength', symbol, {}, demand[checkName], unit, 'AISC B3');
  steps.add('ratio', `u = ${symbol} / ${capacitySymbol}`, values, demand[checkName] / designStrength, '', clause);
}
