// The Design Guide 31 equations are dimensionally consistent, so each case runs in its own units.
import {
  analyzeBeam,
  findPeakDeflection,
  listPostActions,
  listSectionActions,
} from '@saoek/engine/calculators/cellular/analysis.js';
import { dg31Method } from '@saoek/engine/calculators/cellular/dg31Method.js';
import { createCastellatedBeam, createCellularBeam } from '@saoek/engine/sections/expandedBeam.js';
import { getDeflectionInertia } from '@saoek/engine/standards/aisc-dg31/flexure.js';
import {
  getGrossShearStrength,
  getHorizontalShearStrength,
  getNetShearStrength,
} from '@saoek/engine/standards/aisc-dg31/shear.js';
import { getTeeForces, getTeeStrength } from '@saoek/engine/standards/aisc-dg31/vierendeel.js';
import { getCastellatedPostStrength, getCellularPostStrength } from '@saoek/engine/standards/aisc-dg31/webPost.js';
import { createRange } from '@saoek/engine/utils/numbers.js';

/** A web-post case may give the web thickness alone, which leaves the unused section properties NaN. */
function createBeam(inputs) {
  const { parentSection: section = { tw: inputs.webThickness } } = inputs;
  const parent = { ...section, rootRadius: section.kdes - section.tf };
  if (inputs.openingDiameter) return createCellularBeam(parent, inputs);
  return createCastellatedBeam(parent, {
    openingHeight: 2 * (inputs.halfOpeningHeight ?? parent.d - 2 * inputs.teeDepth),
    postWidth: inputs.webPostWidth,
    cutProjection: inputs.inclinedCutProjection,
  });
}

function analyzeCase({ span, deadLoad, liveLoad, material }, beam) {
  const flexuralRigidity = material.E * getDeflectionInertia(beam);
  return analyzeBeam({ span, deadLoad, liveLoad, pointLoads: [], flexuralRigidity }, [{ D: 1.2, L: 1.6 }]);
}

/** The examples load the whole span, which is the first combination of an analysis. */
function listFullSpanActions(analysis, position) {
  return listSectionActions(analysis, position).slice(0, 1);
}

function listOpeningActions({ span, firstOpeningCenter }, beam, analysis) {
  const count = Math.floor((span - firstOpeningCenter - beam.openingWidth / 2) / beam.spacing) + 1;
  return createRange(count).map((index) => listFullSpanActions(analysis, firstOpeningCenter + index * beam.spacing));
}

function findLargestDemand(rules, checkName, actions) {
  const rule = rules.find((candidate) => candidate.checkName === checkName);
  return Math.max(...actions.map((candidate) => rule.getDemand(candidate)));
}

function evaluateGeometry(inputs) {
  const beam = createBeam(inputs);
  const { netTee, criticalTee } = beam;
  return {
    ...beam,
    expandedDepth: beam.depth,
    openingSpacing: beam.spacing,
    teeDepth: netTee.depth,
    teeArea: netTee.A,
    teeCentroidFromStemTip: netTee.centroid,
    teeMomentOfInertia: netTee.Ix,
    teeMinimumSectionModulus: netTee.S,
    effectiveDepth: netTee.effectiveDepth,
    criticalTeeDepth: criticalTee.depth,
    criticalTeeArea: criticalTee.A,
    criticalTeeMinimumSectionModulus: criticalTee.S,
    criticalEffectiveDepth: criticalTee.effectiveDepth,
    netMomentOfInertia: beam.netInertia,
    grossMomentOfInertia: beam.grossInertia,
  };
}

function evaluateVierendeel(inputs) {
  const beam = createBeam(inputs);
  const analysis = analyzeCase(inputs, beam);
  const actions = listOpeningActions(inputs, beam, analysis).flat();
  const strength = getTeeStrength(beam, inputs.material);
  const rules = dg31Method.listOpeningRules(beam, inputs.material);
  return {
    midspanTeeAxialForce: getTeeForces(beam, listFullSpanActions(analysis, inputs.span / 2)[0]).axialForce,
    firstOpeningShear: actions[0].shear,
    firstOpeningVierendeelMoment: getTeeForces(beam, actions[0]).vierendeelMoment,
    teeFlexuralBucklingNominalStrength: strength.nominalCompression,
    teeDesignMoment: strength.designMoment,
    maximumVierendeelInteraction: findLargestDemand(rules, 'vierendeel', actions),
  };
}

function evaluatePostDemand(inputs, beam) {
  if (!inputs.span) return {};
  const openingActions = listOpeningActions(inputs, beam, analyzeCase(inputs, beam));
  const actions = openingActions
    .slice(1)
    .flatMap((right, index) => listPostActions(openingActions[index], right, beam.spacing));
  const rules = dg31Method.listPostRules(beam, inputs.material, { width: beam.postWidth, length: beam.spacing });
  return {
    maximumHorizontalShear: findLargestDemand(rules, 'horizontalShear', actions),
    webPostRequiredMoment: findLargestDemand(rules, 'postBuckling', actions),
  };
}

function evaluateCastellatedPost(inputs) {
  const beam = createBeam(inputs);
  const { plasticMoment, curveRatios, criticalRatio, designMoment } = getCastellatedPostStrength(beam, inputs.material);
  const [curveRatio10, curveRatio20, curveRatio30] = curveRatios;
  return {
    ...evaluatePostDemand(inputs, beam),
    webPostPlasticMoment: plasticMoment,
    curveRatio10,
    curveRatio20,
    curveRatio30,
    criticalMomentRatio: criticalRatio,
    webPostDesignMoment: designMoment,
  };
}

function evaluateCellularPost(inputs) {
  const beam = createBeam(inputs);
  const { elasticMoment, coefficients, criticalRatio, designMoment } = getCellularPostStrength(beam, inputs.material);
  const [coefficientC1, coefficientC2, coefficientC3] = coefficients;
  return {
    ...evaluatePostDemand(inputs, beam),
    webPostElasticMoment: elasticMoment,
    coefficientC1,
    coefficientC2,
    coefficientC3,
    criticalMomentRatio: criticalRatio,
    webPostDesignMoment: designMoment,
  };
}

function evaluateShear(inputs) {
  const beam = createBeam(inputs);
  const gross = getGrossShearStrength(beam, inputs.material);
  return {
    horizontalShearDesignStrength: getHorizontalShearStrength(beam.parent, beam.postWidth, inputs.material),
    netSectionShearDesignStrength: getNetShearStrength(beam, inputs.material),
    grossSectionShearCoefficient: gross.shearCoefficient,
    grossSectionShearDesignStrength: gross.designStrength,
  };
}

function evaluateDeflection(inputs) {
  const analysis = analyzeCase(inputs, createBeam(inputs));
  const liveLoadDeflection = findPeakDeflection(analysis, analysis.serviceCombinations.live);
  const totalDeflection = findPeakDeflection(analysis, analysis.serviceCombinations.total);
  return { liveLoadDeflection, deadLoadDeflection: totalDeflection - liveLoadDeflection, totalDeflection };
}

export const DG31_CHECKS = {
  castellatedGeometry: evaluateGeometry,
  castellatedVierendeel: evaluateVierendeel,
  castellatedWebPost: evaluateCastellatedPost,
  castellatedShear: evaluateShear,
  castellatedDeflection: evaluateDeflection,
  cellularGeometry: evaluateGeometry,
  cellularVierendeel: evaluateVierendeel,
  cellularWebPost: evaluateCellularPost,
  cellularShear: evaluateShear,
  cellularDeflection: evaluateDeflection,
};
