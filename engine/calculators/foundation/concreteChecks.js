// Strength and detailing of the concrete, in N, mm and MPa. The subject is `{ slab, bottomMat, layers, dowels }`.
// A check that applies to each layer reports the layer with the largest ratio.
import { getFlexuralStrength, getMaximumSteelArea } from '../../standards/aci-318-19/flexure.js';
import { getOneWayStrength, getSizeEffectFactor } from '../../standards/aci-318-19/shear.js';
import { N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { checkDowelEmbedment } from './dowels.js';
import { checkLimit, findGoverningOutcome } from './outcomes.js';
import { analyzePunching } from './punching.js';
import {
  getAvailableLength,
  getGoverningSteelArea,
  getHookedLength,
  getMeanDepth,
  getStraightLength,
} from './reinforcement.js';

// The 2567 notification is stricter than the min(2h, 450 mm) of 8.7.2.2 at every permitted thickness.
const MAXIMUM_SPACING = 300;
const MINIMUM_CLEAR_SPACING = 35;

function recordLayer({ face, axis, count, diameter, As, d }, steps) {
  const values = { n: count, d_b: diameter };
  steps.add(`${face}Bars${axis.toUpperCase()}`, 'A_s = n * pi * d_b^2 / 4', values, As, 'mm²', 'ACI 13.2.7');
  steps.add('effectiveDepth', 'd', {}, d, 'mm', 'ACI 13.2.7');
}

function checkOneWayShear({ b, d, As, shear }, { slab }, steps) {
  steps?.add('sectionShear', 'V_u', {}, shear.value, 'kN', 'ACI 13.2.7');
  const λs = getSizeEffectFactor(d, !slab.cap, steps);
  const strength = getOneWayStrength({ b, d, As, fc: slab.materials.fc, λs }, steps);
  return { demand: shear.value, capacity: strength / N_PER_KN, combination: shear.combination };
}

function checkPunching({ slab, bottomMat }, steps) {
  const punching = steps ? analyzePunching(slab, getMeanDepth(slab, bottomMat.diameter), steps) : bottomMat.punching;
  return { demand: punching.stress, capacity: punching.strength, combination: punching.combination };
}

function checkFlexure({ b, d, As, moment }, { slab }, steps) {
  steps?.add('faceMoment', 'M_u', {}, moment.value, 'kN·m', 'ACI 13.2.7');
  const strength = getFlexuralStrength({ b, d, As, fc: slab.materials.fc, fy: slab.materials.fy }, steps);
  return { demand: moment.value, capacity: strength / NMM_PER_KNM, combination: moment.combination };
}

function checkSteelArea(layer, { slab, bottomMat }, steps) {
  const punching = layer.face === 'bottom' ? bottomMat.punching : null;
  return { demand: getGoverningSteelArea(slab, layer, punching, steps), capacity: layer.As };
}

function checkSpacing({ b, count, diameter, spacing }, { slab }, steps) {
  const values = steps && { b, c: slab.cover, d_b: diameter, n: count };
  steps?.add('barSpacing', 's = (b - 2 * c - d_b) / (n - 1)', values, spacing, 'mm', 'ACI 8.7.2');
  return checkLimit(diameter + MINIMUM_CLEAR_SPACING, spacing) ?? { demand: spacing, capacity: MAXIMUM_SPACING };
}

function checkDevelopment(layer, { slab }, steps) {
  if (layer.moment.value === 0) return null;
  const demand = (layer.isHooked ? getHookedLength : getStraightLength)(slab, layer, steps);
  const capacity = getAvailableLength(slab, layer.axis);
  if (steps) {
    const values = { L: slab.size[layer.axis], c_1: slab.column[layer.axis], c: slab.cover };
    steps.add('availableLength', 'l_a = (L - c_1) / 2 - c', values, capacity, 'mm', 'ACI 13.2.7');
  }
  return { demand, capacity };
}

function checkDuctility({ b, d, As }, { slab }) {
  return checkLimit(As, getMaximumSteelArea({ b, d, fc: slab.materials.fc, fy: slab.materials.fy }));
}

export function getMinimumEffectiveDepth(isPileCap) {
  return isPileCap ? 300 : 150;
}

function checkEffectiveDepth({ face, d }, { slab }) {
  return face === 'bottom' ? checkLimit(getMinimumEffectiveDepth(Boolean(slab.cap)), d) : null;
}

function defineLayerCheck(checkName, clause, unit, checkLayer, face) {
  function checkFace(layer, subject, steps) {
    if (face && layer.face !== face) return null;
    if (steps) recordLayer(layer, steps);
    return checkLayer(layer, subject, steps);
  }
  const evaluate = (subject, steps) => findGoverningOutcome(subject.layers, checkFace, subject, steps);
  return { checkName, clause, unit, evaluate };
}

export const CONCRETE_CHECKS = [
  { checkName: 'punchingShear', clause: 'ACI 22.6.5.2', unit: 'MPa', evaluate: checkPunching },
  defineLayerCheck('oneWayShear', 'ACI 22.5.5.1', 'kN', checkOneWayShear),
  defineLayerCheck('footingFlexure', 'ACI 13.2.7', 'kN·m', checkFlexure, 'bottom'),
  defineLayerCheck('topFlexure', 'ACI 13.2.7', 'kN·m', checkFlexure, 'top'),
  defineLayerCheck('minimumSteel', 'ACI 8.6.1.1', 'mm²', checkSteelArea),
  defineLayerCheck('barSpacing', 'ACI 8.7.2', 'mm', checkSpacing),
  defineLayerCheck('barDevelopment', 'ACI 25.4.2', 'mm', checkDevelopment),
  defineLayerCheck('ductility', 'ACI 21.2.2', 'mm²', checkDuctility),
  defineLayerCheck('minimumDepth', 'ACI 13.3.1.2', 'mm', checkEffectiveDepth),
  { checkName: 'dowelEmbedment', clause: 'ACI 25.4.9', unit: 'mm', evaluate: checkDowelEmbedment },
];
