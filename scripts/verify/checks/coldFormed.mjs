// The AS/NZS 4600 equations are dimensionally consistent, so each case runs in its own units.
import { createLippedChannel } from '@saoek/engine/sections/lippedChannels.js';
import {
  CAPACITY_FACTORS,
  getBeamStrengths,
  getColumnStrengths,
  getEffectiveInertiaRatio,
} from '@saoek/engine/standards/as-nzs-4600/directStrength.js';
import { getAppendixDBuckling, getSchaferBuckling } from '@saoek/engine/standards/as-nzs-4600/distortionalBuckling.js';
import { getColumnBuckling, getMajorAxisBuckling } from '@saoek/engine/standards/as-nzs-4600/globalBuckling.js';
import { getAxialBendingRatio, getMomentAmplifier } from '@saoek/engine/standards/as-nzs-4600/interaction.js';
import { getLocalBuckling } from '@saoek/engine/standards/as-nzs-4600/localBuckling.js';
import { getTensileStrengths } from '@saoek/engine/standards/as-nzs-4600/strengths.js';

/** Converts buckling ratios to elastic buckling values. A case without a global value is fully braced. */
function toElasticValues(yielding, inputs) {
  const { globalBucklingRatio = Infinity, momentGradientFactor = 1 } = inputs;
  return {
    yielding,
    global: inputs.globalBucklingLoad ?? momentGradientFactor * globalBucklingRatio * yielding,
    local: inputs.localBucklingRatio * yielding,
    distortional: inputs.distortionalBucklingRatio * yielding,
  };
}

function toChannel({ depth, flangeWidth, lipLength, t }) {
  return { depth, width: flangeWidth, lip: lipLength, t };
}

function toMember({ section, material, effectiveLength }) {
  const properties = section.lipLength ? { ...createLippedChannel(toChannel(section)), ...section } : section;
  const { A, Ix, Iy } = properties;
  return {
    section: { ...properties, rx: Math.sqrt(Ix / A), ry: Math.sqrt(Iy / A) },
    material: { G: material.E / (2 * (1 + material.poissonRatio)), ...material },
    lengthX: effectiveLength,
    lengthY: effectiveLength,
    lengthZ: effectiveLength,
  };
}

function checkBeam(inputs) {
  const { global, local, distortional, nominal } = getBeamStrengths(toElasticValues(inputs.yieldMoment, inputs));
  return {
    globalNominalMoment: global,
    localNominalMoment: local,
    distortionalNominalMoment: distortional,
    designMoment: CAPACITY_FACTORS.bending * nominal,
    // The case supplies R. The app uses no R-factor: it checks lateral buckling between bridging points.
    upliftNominalMoment: inputs.upliftReductionFactor * nominal,
  };
}

function checkEffectiveInertia(inputs) {
  const ratio = getEffectiveInertiaRatio(toElasticValues(inputs.yieldMoment, inputs), inputs.serviceMoment);
  return { effectiveMomentOfInertia: ratio * inputs.grossMomentOfInertia };
}

function checkColumn(inputs) {
  const { global, local, distortional, nominal } = getColumnStrengths(toElasticValues(inputs.yieldLoad, inputs));
  return {
    globalNominalStrength: global,
    localNominalStrength: local,
    distortionalNominalStrength: distortional,
    designStrength: CAPACITY_FACTORS.compression * nominal,
  };
}

function checkInteraction(inputs) {
  const { axialCompression, firstOrderMoment, eulerLoad, equivalentMomentFactor } = inputs;
  const amplifiedMoment = firstOrderMoment * getMomentAmplifier(axialCompression, eulerLoad, equivalentMomentFactor);
  const getRatio = (nominalStrength, moment) =>
    getAxialBendingRatio(
      axialCompression / (CAPACITY_FACTORS.compression * nominalStrength),
      moment / (CAPACITY_FACTORS.bending * inputs.nominalMoment),
      0,
    );
  return {
    amplifiedMoment,
    memberInteractionRatio: getRatio(inputs.memberNominalStrength, amplifiedMoment),
    sectionInteractionRatio: getRatio(inputs.sectionNominalStrength, firstOrderMoment),
  };
}

function checkClosedFormBuckling({ section, material }, action) {
  const local = getLocalBuckling(toChannel(section), material, action);
  const distortional = getSchaferBuckling(toChannel(section), material, action);
  return {
    flangeLipBucklingStress: local.flangeLipStress,
    localBucklingStress: local.stress,
    distortionalHalfWavelength: distortional.halfWavelength,
    distortionalBucklingStress: distortional.stress,
  };
}

function checkAppendixDBuckling({ section, material }, action) {
  const { halfWavelength, webStiffness, stress } = getAppendixDBuckling(toChannel(section), material, action);
  return {
    distortionalHalfWavelength: halfWavelength,
    webRotationalStiffness: webStiffness,
    distortionalBucklingStress: stress,
  };
}

function checkColumnBuckling(inputs) {
  const { fox, foy, foz, foxz, load } = getColumnBuckling(toMember(inputs));
  return {
    majorAxisBucklingStress: fox,
    minorAxisBucklingStress: foy,
    torsionalBucklingStress: foz,
    flexuralTorsionalBucklingStress: foxz,
    globalBucklingLoad: load,
  };
}

function checkBeamBuckling(inputs) {
  const member = toMember(inputs);
  const { foy, foz, moment } = getMajorAxisBuckling(member);
  return {
    minorAxisBucklingStress: foy,
    torsionalBucklingStress: foz,
    lateralTorsionalBucklingStress: ((inputs.momentGradientFactor ?? 1) * moment) / member.section.Sx,
  };
}

function checkTension(inputs) {
  const { yielding, rupture } = getTensileStrengths(inputs, inputs.material);
  return { yieldingDesignStrength: yielding, ruptureDesignStrength: rupture };
}

export const COLD_FORMED_CHECKS = {
  coldFormedBeam: checkBeam,
  coldFormedEffectiveInertia: checkEffectiveInertia,
  coldFormedColumn: checkColumn,
  coldFormedInteraction: checkInteraction,
  coldFormedTension: checkTension,
  closedFormBucklingCompression: (inputs) => checkClosedFormBuckling(inputs, 'compression'),
  closedFormBucklingBending: (inputs) => checkClosedFormBuckling(inputs, 'bending'),
  distortionalBucklingCompression: (inputs) => checkAppendixDBuckling(inputs, 'compression'),
  distortionalBucklingBending: (inputs) => checkAppendixDBuckling(inputs, 'bending'),
  globalBucklingCompression: checkColumnBuckling,
  globalBucklingBending: checkBeamBuckling,
};
