// The rules of SCI P355 with Eurocode resistances. model.js describes what a method supplies.
import { IMPERFECTION_FACTORS } from '../../standards/sci-p355/bucklingCurve.js';
import {
  EUROCODE_MODULI,
  getEquivalentInertia,
  getLateralBucklingResistance,
  getTransverseInteraction,
  getTransverseResistance,
  getWebShearResistance,
} from '../../standards/sci-p355/member.js';
import {
  describeEquivalentOpening,
  getEquivalentLength,
  getOpeningMomentResistance,
  getOpeningShearResistance,
  getVierendeelUtilization,
} from '../../standards/sci-p355/opening.js';
import { getPostBucklingResistance, getPostShearResistance } from '../../standards/sci-p355/webPost.js';
import { defineActionRule, defineHorizontalShearRule, defineInteractionRule } from './checkRules.js';

function defineShearRule(checkName, clause, getCapacity) {
  return defineActionRule({ checkName, clause, action: 'shear', ratio: 'V_Ed / V_Rd', getCapacity });
}

function defineFlexureRule(beam, material) {
  return defineActionRule({
    checkName: 'flexure',
    clause: 'P355 3.2',
    action: 'moment',
    ratio: 'M_Ed / M_o_Rd',
    getCapacity: (steps) => getOpeningMomentResistance(beam, material, steps),
  });
}

function listOpeningRules(beam, material) {
  return [
    defineInteractionRule({
      checkName: 'vierendeel',
      clause: 'P355 3.4',
      getStrength: (steps) => describeEquivalentOpening(beam, material, steps),
      getRatio: (opening, actions, steps) => getVierendeelUtilization(opening, material, actions, steps),
    }),
    defineFlexureRule(beam, material),
    defineShearRule('netShear', 'P355 3.2', (steps) => getOpeningShearResistance(beam, material, steps)),
  ];
}

function listPostRules(beam, material, { width, length }) {
  const { effectiveDepth } = beam.netTee;
  const clause = 'P355 3.5';
  return [
    defineHorizontalShearRule({
      checkName: 'postBuckling',
      clause,
      ratio: 'V_h / N_Rd',
      length: beam.spacing,
      effectiveDepth,
      getCapacity: (steps) => getPostBucklingResistance(beam, material, IMPERFECTION_FACTORS.b, steps).resistance,
    }),
    defineHorizontalShearRule({
      checkName: 'horizontalShear',
      clause,
      ratio: 'V_h / V_Rd',
      length,
      effectiveDepth,
      getCapacity: (steps) => getPostShearResistance(beam.parent, width, material, steps),
    }),
  ];
}

function defineLateralBucklingRule(beam, material, bracing) {
  return defineActionRule({
    checkName: 'lateralBuckling',
    clause: 'EC3-1 6.3.2',
    action: 'moment',
    ratio: 'M_Ed / M_b_Rd',
    getCapacity: (steps) => getLateralBucklingResistance(beam, material, bracing, steps),
  });
}

function defineGrossShearRule(beam, material) {
  return defineShearRule('grossShear', 'EC3-5 5', (steps) => getWebShearResistance(beam, material, steps));
}

function listBearingRules(beam, material, bearing) {
  const getCapacity = (steps) => getTransverseResistance(beam, material, bearing, steps);
  const forceRule = defineActionRule({
    checkName: 'transverseForce',
    clause: 'EC3-5 6',
    action: 'force',
    ratio: 'F_Ed / F_Rd',
    getCapacity,
  });
  if (bearing.isAtEnd) return [forceRule];
  const interactionRule = defineInteractionRule({
    checkName: 'transverseForceWithBending',
    clause: 'EC3-5 7.2',
    getStrength: (steps) => ({ force: getCapacity(steps), moment: getOpeningMomentResistance(beam, material, steps) }),
    getRatio: getTransverseInteraction,
  });
  return [forceRule, interactionRule];
}

export const p355Method = {
  moduli: EUROCODE_MODULI,
  loadFactors: { rows: [{ D: 1.35, L: 1.5 }], clause: 'EC0 6.10' },
  getEdgeOffset: (beam) => getEquivalentLength(beam) / 2,
  getInertia: getEquivalentInertia,
  listOpeningRules,
  listPostRules,
  defineFlexureRule,
  defineLateralBucklingRule,
  defineGrossShearRule,
  listBearingRules,
};
