// The rules of AISC Design Guide 31, LRFD. model.js describes what a method supplies.
import { AISC_FACTORS } from '../../loads/combinations.js';
import {
  getSideswayBucklingStrength,
  getWebCripplingStrength,
  getWebYieldingStrength,
} from '../../standards/aisc-dg31/concentratedForces.js';
import {
  createGrossSection,
  getDeflectionInertia,
  getGrossDesignMoment,
  getSectionDesignMoment,
} from '../../standards/aisc-dg31/flexure.js';
import {
  getGrossShearStrength,
  getHorizontalShearStrength,
  getNetShearStrength,
} from '../../standards/aisc-dg31/shear.js';
import { getTeeStrength, getVierendeelInteraction } from '../../standards/aisc-dg31/vierendeel.js';
import {
  getCastellatedPostStrength,
  getCellularPostStrength,
  getPostMoment,
} from '../../standards/aisc-dg31/webPost.js';
import { getHorizontalShear } from './analysis.js';
import { defineActionRule, defineHorizontalShearRule, defineInteractionRule, defineRule } from './checkRules.js';

function defineShearRule(checkName, getCapacity) {
  return defineActionRule({ checkName, clause: 'DG31 3.5', action: 'shear', ratio: 'V_r / φV_n', getCapacity });
}

function defineBearingRule(checkName, getCapacity) {
  return defineActionRule({ checkName, clause: 'AISC J10', action: 'force', ratio: 'R_r / φR_n', getCapacity });
}

function listOpeningRules(beam, material) {
  return [
    defineInteractionRule({
      checkName: 'vierendeel',
      clause: 'DG31 3.2',
      getStrength: (steps) => getTeeStrength(beam, material, steps),
      getRatio: (strength, actions, steps) => getVierendeelInteraction(beam, strength, actions, steps),
    }),
    defineShearRule('netShear', (steps) => getNetShearStrength(beam, material, steps)),
  ];
}

function listPostRules(beam, material, { width, length }) {
  const { effectiveDepth } = beam.criticalTee;
  const isCircular = beam.shape === 'circular';
  const getPostStrength = isCircular ? getCellularPostStrength : getCastellatedPostStrength;
  return [
    defineRule({
      checkName: 'postBuckling',
      clause: isCircular ? 'DG31 3.4.2' : 'DG31 3.4.1',
      unit: 'N·mm',
      ratio: 'M_rh / φM_n',
      getDemand: (actions, steps) =>
        getPostMoment(beam, getHorizontalShear(actions, beam.spacing, effectiveDepth, 'DG31 3.4', steps), steps),
      getCapacity: (steps) => getPostStrength(beam, material, steps).designMoment,
    }),
    defineHorizontalShearRule({
      checkName: 'horizontalShear',
      clause: 'DG31 3.5',
      ratio: 'V_h / φV_n',
      length,
      effectiveDepth,
      getCapacity: (steps) => getHorizontalShearStrength(beam.parent, width, material, steps),
    }),
  ];
}

function defineFlexureRule(beam, material) {
  return defineActionRule({
    checkName: 'flexure',
    clause: 'DG31 3.6',
    action: 'moment',
    ratio: 'M_r / M_c',
    getCapacity: (steps) => getSectionDesignMoment(beam, material, steps),
  });
}

function defineLateralBucklingRule(beam, material, bracing) {
  return defineActionRule({
    checkName: 'lateralBuckling',
    clause: 'DG31 3.6',
    action: 'moment',
    ratio: 'M_r / φM_n',
    getCapacity: (steps) => getGrossDesignMoment(beam, material, bracing, steps),
  });
}

function defineGrossShearRule(beam, material) {
  return defineShearRule('grossShear', (steps) => getGrossShearStrength(beam, material, steps).designStrength);
}

function listBearingRules(beam, material, bearing) {
  return [
    defineBearingRule('webYielding', (steps) => getWebYieldingStrength(beam, material, bearing, steps)),
    defineBearingRule('webCrippling', (steps) => getWebCripplingStrength(beam, material, bearing, steps)),
  ];
}

/** Returns the J10.4 rule, if it applies, for a point load whose largest concurrent moment is `moment`. */
export function listSideswayRules(beam, material, unbracedLength, moment) {
  const restraint = { unbracedLength, hasYielded: moment >= material.Fy * createGrossSection(beam).Sx };
  const getCapacity = (steps) => getSideswayBucklingStrength(beam, restraint, steps);
  return getCapacity() === null ? [] : [defineBearingRule('webSidesway', getCapacity)];
}

export const dg31Method = {
  moduli: {},
  loadFactors: { rows: AISC_FACTORS, clause: 'AISC B3' },
  getEdgeOffset: () => 0,
  getInertia: (beam, _layout, steps) => getDeflectionInertia(beam, steps),
  listOpeningRules,
  listPostRules,
  defineFlexureRule,
  defineLateralBucklingRule,
  defineGrossShearRule,
  listBearingRules,
};
