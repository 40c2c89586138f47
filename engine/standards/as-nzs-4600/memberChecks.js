// The AS/NZS 4600 checks of one lipped-channel member under many load combinations, in N and mm. Members and demands
// are those of ../memberChecks.js.
import { createCheck } from '../../checks.js';
import { checkActions, findGoverningDemand, NEGLIGIBLE_DEMAND, recordActionSteps } from '../actionChecks.js';
import { getMinorSlenderness } from './globalBuckling.js';
import {
  getAxialBendingRatio,
  getBendingBearingRatio,
  getBendingShearRatio,
  getMomentAmplifier,
} from './interaction.js';
import {
  getBearingStrength,
  getCompressiveStrength,
  getMajorMomentStrength,
  getMinorMomentStrength,
  getSectionMomentStrength,
  getShearStrength,
  getTensileStrengths,
} from './strengths.js';

const SLENDERNESS_LIMIT = 200;

// Table 3.2: the correction factor kt of a channel that is connected through its web alone.
const WEB_CONNECTION_FACTOR = 0.85;

function getTensileStrength({ section, material, gusset }, steps) {
  const correctionFactor = gusset ? WEB_CONNECTION_FACTOR : 1;
  return getTensileStrengths({ grossArea: section.A, netArea: section.A, correctionFactor }, material, steps);
}

const MOMENT = { symbol: 'M_r', capacitySymbol: 'φM_b', unit: 'N·mm' };

const ACTIONS = {
  tension: { getStrength: getTensileStrength, symbol: 'N_r', capacitySymbol: 'φN_t', unit: 'N' },
  compression: { getStrength: getCompressiveStrength, symbol: 'N_r', capacitySymbol: 'φN_c', unit: 'N' },
  sagging: { ...MOMENT, getStrength: (member, steps) => getMajorMomentStrength(member, member.saggingLength, steps) },
  hogging: { ...MOMENT, getStrength: (member, steps) => getMajorMomentStrength(member, member.hoggingLength, steps) },
  minorMoment: { ...MOMENT, getStrength: getMinorMomentStrength },
  shear: { getStrength: getShearStrength, symbol: 'V_r', capacitySymbol: 'φV_v', unit: 'N' },
  // The largest shear bounds an end reaction.
  webCrippling: {
    getStrength: (member, steps) => getBearingStrength(member, 'end', steps),
    demandKey: 'shear',
    symbol: 'R_r',
    capacitySymbol: 'φR_b',
    unit: 'N',
  },
};

function getCapacities(member) {
  const { section, material, bracedLengthX = member.lengthX, bracedLengthY = member.lengthY } = member;
  const capacities = {
    sectionMoment: getSectionMomentStrength(member),
    eulerLoadX: (Math.PI ** 2 * material.E * section.Ix) / bracedLengthX ** 2,
    eulerLoadY: (Math.PI ** 2 * material.E * section.Iy) / bracedLengthY ** 2,
  };
  for (const [action, { getStrength }] of Object.entries(ACTIONS)) {
    if (action !== 'webCrippling' || member.bearingLength) capacities[action] = getStrength(member);
  }
  if (member.hasPointLoads) capacities.interiorBearing = getBearingStrength(member, 'interior');
  return capacities;
}

/** Returns `amplifier` times the moment over its design strength. `action` is sagging, hogging or minorMoment. */
function getMomentRatio(member, capacities, action, moment, compression, steps) {
  const { designStrength, clause } = steps ? ACTIONS[action].getStrength(member, steps) : capacities[action];
  const isMinor = action === 'minorMoment';
  const eulerLoad = isMinor ? capacities.eulerLoadY : capacities.eulerLoadX;
  const amplifier = compression > 0 ? getMomentAmplifier(compression, eulerLoad, 1, steps) : 1;
  if (amplifier === Infinity) return Infinity;
  const ratio = (amplifier * moment) / designStrength;
  if (steps) {
    const formula = `${isMinor ? 'u_My' : 'u_Mx'} = δ_b * M_r / φM_b`;
    const values = { δ_b: amplifier, M_r: moment, φM_b: designStrength };
    steps.add(isMinor ? 'minorMomentRatio' : 'momentRatio', formula, values, ratio, '', clause);
  }
  return ratio;
}

function getAxialInteraction(axialAction, clause, member, capacities, demand, steps) {
  const force = demand[axialAction];
  const compression = axialAction === 'compression' ? force : 0;
  const strength = capacities[axialAction].designStrength;
  if (steps && force > 0) {
    ACTIONS[axialAction].getStrength(member, steps);
    steps.add('axialRatio', 'u_N = N_r / φN', { N_r: force, φN: strength }, force / strength, '', clause);
  }
  const isSagging =
    demand.sagging / capacities.sagging.designStrength >= demand.hogging / capacities.hogging.designStrength;
  const sign = isSagging ? 'sagging' : 'hogging';
  const majorRatio = getMomentRatio(member, capacities, sign, demand[sign], compression, steps);
  const minorMoment = (demand.minorMoment ?? 0) + force * (member.eccentricity ?? 0);
  const minorRatio =
    minorMoment === 0 ? 0 : getMomentRatio(member, capacities, 'minorMoment', minorMoment, compression, steps);
  return getAxialBendingRatio(force / strength, majorRatio, minorRatio, clause, steps);
}

function getSectionMomentRatio(member, capacities, demand, steps) {
  const { designStrength, clause } = steps ? getSectionMomentStrength(member, steps) : capacities.sectionMoment;
  const moment = Math.max(demand.sagging, demand.hogging);
  const values = steps && { M_r: moment, φM_b: designStrength };
  steps?.add('momentRatio', 'u_M = M_r / φM_b', values, moment / designStrength, '', clause);
  return moment / designStrength;
}

function getShearInteraction(member, capacities, demand, steps) {
  const momentRatio = getSectionMomentRatio(member, capacities, demand, steps);
  const { designStrength, clause } = steps ? getShearStrength(member, steps) : capacities.shear;
  const shearRatio = demand.shear / designStrength;
  steps?.add('shearRatio', 'u_V = V_r / φV_v', { V_r: demand.shear, φV_v: designStrength }, shearRatio, '', clause);
  return getBendingShearRatio(momentRatio, shearRatio, steps);
}

/** A point load or an interior reaction is a jump in shear, so twice the largest shear bounds it. */
function getBearingInteraction(member, capacities, demand, steps) {
  const momentRatio = getSectionMomentRatio(member, capacities, demand, steps);
  const { designStrength, clause } = steps ? getBearingStrength(member, 'interior', steps) : capacities.interiorBearing;
  const bearingRatio = (2 * demand.shear) / designStrength;
  const values = steps && { V_r: demand.shear, φR_b: designStrength };
  steps?.add('bearingRatio', 'u_R = 2 * V_r / φR_b', values, bearingRatio, '', clause);
  const combinedRatio = getBendingBearingRatio(momentRatio, bearingRatio, steps);
  const ratio = Math.max(combinedRatio, bearingRatio);
  steps?.add('ratio', 'u_max = max(u, u_R)', { u: combinedRatio, u_R: bearingRatio }, ratio, '', 'AS/NZS 3.3.7');
  return ratio;
}

// A row is reported when `applies(member, demand)` holds for at least one demand.
const INTERACTIONS = {
  compressionWithBending: {
    clause: 'AS/NZS 3.5.1',
    applies: (_member, demand) => demand.compression > NEGLIGIBLE_DEMAND,
    getRatio: (member, capacities, demand, steps) =>
      getAxialInteraction('compression', 'AS/NZS 3.5.1', member, capacities, demand, steps),
  },
  tensionWithBending: {
    clause: 'AS/NZS 3.5.2',
    applies: (_member, demand) => demand.tension > NEGLIGIBLE_DEMAND,
    getRatio: (member, capacities, demand, steps) =>
      getAxialInteraction('tension', 'AS/NZS 3.5.2', member, capacities, demand, steps),
  },
  biaxialBending: {
    clause: 'AS/NZS 3.5.2',
    applies: (_member, demand) => demand.minorMoment > 0 && demand.tension + demand.compression <= NEGLIGIBLE_DEMAND,
    getRatio: (member, capacities, demand, steps) =>
      getAxialInteraction('tension', 'AS/NZS 3.5.2', member, capacities, demand, steps),
  },
  bendingWithShear: {
    clause: 'AS/NZS 7.2.3.5',
    applies: (_member, demand) => demand.shear > NEGLIGIBLE_DEMAND,
    getRatio: getShearInteraction,
  },
  bendingWithBearing: {
    clause: 'AS/NZS 3.3.7',
    applies: (member, demand) => member.hasPointLoads && demand.shear > NEGLIGIBLE_DEMAND,
    getRatio: getBearingInteraction,
  },
};

function checkInteraction(member, capacities, demands, checkName) {
  const { clause, applies, getRatio } = INTERACTIONS[checkName];
  let governing = null;
  for (const demand of demands) {
    if (!applies(member, demand)) continue;
    const ratio = getRatio(member, capacities, demand);
    if (!governing || ratio > governing.ratio || Number.isNaN(ratio)) governing = { ratio, demand };
  }
  if (!governing) return [];
  const check = createCheck({
    memberId: member.id,
    groupId: member.groupId,
    checkName,
    clause,
    demand: governing.ratio,
    capacity: 1,
    unit: '',
    combination: governing.demand.combination,
    cause: governing.ratio === Infinity ? 'buckling' : undefined,
  });
  return [check];
}

function getSlenderness(member, steps) {
  const { section, lengthX } = member;
  const minorSlenderness = getMinorSlenderness(member, steps);
  const slenderness = Math.max(lengthX / section.rx, minorSlenderness);
  const values = steps && { l_ex: lengthX, r_x: section.rx, λ_y: minorSlenderness };
  steps?.add('slenderness', 'λ = max(l_ex / r_x, λ_y)', values, slenderness, '', 'AS/NZS 3.4');
  return slenderness;
}

function checkSlenderness(member, demands) {
  if (findGoverningDemand(demands, 'compression').compression <= NEGLIGIBLE_DEMAND) return [];
  const check = createCheck({
    memberId: member.id,
    groupId: member.groupId,
    checkName: 'slenderness',
    clause: 'AS/NZS 3.4',
    demand: getSlenderness(member),
    capacity: SLENDERNESS_LIMIT,
    unit: '',
  });
  return [check];
}

export function checkColdFormedMember(member, demands) {
  const capacities = getCapacities(member);
  return [
    ...checkActions(ACTIONS, member, capacities, demands),
    ...Object.keys(INTERACTIONS).flatMap((checkName) => checkInteraction(member, capacities, demands, checkName)),
    ...checkSlenderness(member, demands),
  ];
}

/** Records the steps of a row that `checkColdFormedMember(member, demands)` returned. */
export function recordColdFormedMemberSteps(member, demands, { checkName, combination }, steps) {
  const demand = demands.find((candidate) => candidate.combination === combination);
  if (checkName in ACTIONS) recordActionSteps(ACTIONS, checkName, member, demand, steps);
  else if (checkName in INTERACTIONS) INTERACTIONS[checkName].getRatio(member, getCapacities(member), demand, steps);
  else {
    const λ = getSlenderness(member, steps);
    steps.add('ratio', 'u = λ / λ_max', { λ, λ_max: SLENDERNESS_LIMIT }, λ / SLENDERNESS_LIMIT, '', 'AS/NZS 3.4');
  }
}
