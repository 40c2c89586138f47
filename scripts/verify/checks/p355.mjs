import { analyzeBeam, envelopeActions, listSectionActions } from '@saoek/engine/calculators/cellular/analysis.js';
import { createOpeningTee } from '@saoek/engine/sections/tee.js';
import { getTeeActions, getTeePairResistance, getTeeResistance } from '@saoek/engine/standards/sci-p355/opening.js';
import { getPostBucklingResistance, getPostShearResistance } from '@saoek/engine/standards/sci-p355/webPost.js';

/** A rectangular opening runs through the functions that the app applies to the equivalent rectangle of a circle. */
function evaluateTee({ material, section, span, designLoad, openingCenter, openingLength, openingHeight }) {
  const tee = createOpeningTee(section, section.d, (section.d - openingHeight) / 2);
  const loading = { span, deadLoad: designLoad, liveLoad: 0, pointLoads: [], flexuralRigidity: 1 };
  const analysis = analyzeBeam(loading, [{ D: 1 }]);
  const [left, center, right] = [-0.5, 0, 0.5].map((fraction) =>
    listSectionActions(analysis, openingCenter + fraction * openingLength),
  );
  const [{ moment }] = envelopeActions(left, right);
  // The published example takes the shear at the centre; the app takes the larger shear at an edge.
  const forces = getTeeActions(
    { length: openingLength, effectiveDepth: tee.effectiveDepth },
    { moment, shear: center[0].shear },
  );
  const resistance = getTeeResistance(tee, material, true);
  return {
    teeArea: tee.A,
    teeMomentOfInertia: tee.Ix,
    teeAxialResistance: resistance.axial,
    teePlasticMoment: resistance.moment,
    openingMomentResistance: getTeePairResistance(tee.A, tee.effectiveDepth, material),
    highMomentEdgeMoment: moment,
    teeAxialForce: forces.axialForce,
    teeVierendeelMoment: forces.vierendeelMoment,
  };
}

function evaluateWebPost({ material, webThickness, openingDiameter, openingSpacing, imperfectionFactor }) {
  const beam = {
    parent: { tw: webThickness },
    openingHeight: openingDiameter,
    postWidth: openingSpacing - openingDiameter,
  };
  const { resistance, ...strut } = getPostBucklingResistance(beam, material, imperfectionFactor);
  const horizontalShearResistance = getPostShearResistance(beam.parent, beam.postWidth, material);
  return {
    ...strut,
    horizontalShearResistance,
    governingWebPostResistance: Math.min(resistance, horizontalShearResistance),
  };
}

export const P355_CHECKS = { p355Tee: evaluateTee, p355WebPost: evaluateWebPost };
