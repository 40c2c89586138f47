// The AISC 360-16 equations are dimensionally consistent, so each case runs in its own units.
import {
  createAngle,
  createChannel,
  createDoubleAngle,
  createPipe,
  createRectangularTube,
  createRolledIShape,
  createWeldedIShape,
} from '@saoek/engine/sections/shapes.js';
import { getCompressiveStrength } from '@saoek/engine/standards/aisc-360-16/compression.js';
import { getFlexuralStrength, getMomentGradientFactor } from '@saoek/engine/standards/aisc-360-16/flexure.js';
import {
  getEulerLoad,
  getInteractionRatio,
  getMomentAmplifier,
  getTensionStiffeningFactor,
} from '@saoek/engine/standards/aisc-360-16/interaction.js';
import { getShearStrength } from '@saoek/engine/standards/aisc-360-16/shear.js';
import { getTensileStrength } from '@saoek/engine/standards/aisc-360-16/tension.js';

const SECTION_FACTORIES = {
  I: createRolledIShape,
  weldedI: createWeldedIShape,
  channel: createChannel,
  angle: createAngle,
  doubleAngle: (dimensions) => createDoubleAngle(dimensions, 0),
  rectangularHss: createRectangularTube,
  roundHss: createPipe,
};

/** Computes the properties that a case omits from its dimensions. The case's own values take precedence. */
function completeSection(section) {
  const torsion = section.singleAngleJ ? { J: 2 * section.singleAngleJ } : {};
  return { ...SECTION_FACTORIES[section.shape](section), ...section, ...torsion };
}

function findSkipReason(inputs) {
  if (inputs.section.shape === 'tee') return 'the app offers no tee struts or beams';
  if (inputs.holeCount > 0) return 'the app offers no bolted ends';
  if (inputs.stiffenerSpacing > 0) return 'the app offers no web stiffeners';
  return null;
}

function defineMemberCheck(evaluate) {
  return (inputs) => {
    const skipReason = findSkipReason(inputs);
    return skipReason ? { skipReason } : evaluate({ ...inputs, section: completeSection(inputs.section) });
  };
}

function evaluateTension({ section, material, connectionLength, slotWidth = 0 }) {
  return getTensileStrength({
    section,
    material,
    gusset: connectionLength && { weldLength: connectionLength, slotWidth },
  });
}

function evaluateCompression(inputs) {
  const { effectiveLengthX: lengthX, effectiveLengthY: lengthY, effectiveLengthZ: lengthZ } = inputs;
  const strength = getCompressiveStrength({ ...inputs, lengthX, lengthY, lengthZ });
  return { ...strength, modifiedSlenderness: strength.slendernessY };
}

function evaluateSingleAngleCompression(inputs) {
  const strength = getCompressiveStrength({ ...inputs, lengthX: inputs.memberLength, lengthY: inputs.memberLength });
  return { ...strength, effectiveSlenderness: strength.slenderness };
}

function evaluateInteraction(inputs) {
  const {
    section,
    material,
    memberLength: length,
    axialCompression = 0,
    axialTension = 0,
    equivalentMomentFactor,
  } = inputs;
  const [eulerLoadX, eulerLoadY] = [section.Ix, section.Iy].map((I) => getEulerLoad(material.E, I, length));
  const [amplifierB1X, amplifierB1Y] = [eulerLoadX, eulerLoadY].map((eulerLoad) =>
    equivalentMomentFactor ? getMomentAmplifier(axialCompression, eulerLoad, equivalentMomentFactor) : 1,
  );
  const momentGradientFactor = inputs.momentGradientFactor * getTensionStiffeningFactor(axialTension, eulerLoadY);
  const { designStrength } =
    axialTension > 0
      ? getTensileStrength({ section, material: { Fu: Infinity, ...material } })
      : getCompressiveStrength({ section, material, lengthX: length, lengthY: length, lengthZ: length });
  const [designMomentX, designMomentY] = ['x', 'y'].map(
    (axis) =>
      getFlexuralStrength({ section, material, axis, unbracedLength: length, momentGradientFactor }).designMoment,
  );
  const momentRatio =
    (amplifierB1X * inputs.momentX) / designMomentX + (amplifierB1Y * (inputs.momentY ?? 0)) / designMomentY;
  return {
    amplifierB1X,
    amplifierB1Y,
    modifiedMomentGradientFactor: momentGradientFactor,
    axialDesignStrength: designStrength,
    designMomentX,
    designMomentY,
    interactionRatio: getInteractionRatio((axialCompression + axialTension) / designStrength, momentRatio),
  };
}

function evaluateMomentGradient({ maximumMoments, quarterPointMoments, midpointMoments, threeQuarterPointMoments }) {
  const momentGradientFactors = maximumMoments.map((maximum, index) =>
    getMomentGradientFactor({
      maximum,
      quarter: quarterPointMoments[index],
      middle: midpointMoments[index],
      threeQuarter: threeQuarterPointMoments[index],
    }),
  );
  return { momentGradientFactors };
}

export const AISC_CHECKS = {
  tension: defineMemberCheck(evaluateTension),
  compression: defineMemberCheck(evaluateCompression),
  singleAngleCompression: defineMemberCheck(evaluateSingleAngleCompression),
  flexure: defineMemberCheck((inputs) => getFlexuralStrength({ ...inputs, axis: inputs.bendingAxis })),
  shear: defineMemberCheck(getShearStrength),
  interaction: defineMemberCheck(evaluateInteraction),
  momentGradient: evaluateMomentGradient,
};
