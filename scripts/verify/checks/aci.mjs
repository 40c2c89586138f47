// Footing cases give lengths in mm and forces in kN. The statics run in kN and m, and the ACI equations in N and mm.
import { getOverburden, transferLoad } from '@saoek/engine/calculators/foundation/loads.js';
import { createPileGroup, getPileReactions } from '@saoek/engine/calculators/foundation/pileGroup.js';
import { createPileStatics } from '@saoek/engine/calculators/foundation/pileStatics.js';
import { toMetres } from '@saoek/engine/calculators/foundation/planSizing.js';
import { analyzePunching } from '@saoek/engine/calculators/foundation/punching.js';
import { getRequiredArea } from '@saoek/engine/calculators/foundation/soilChecks.js';
import {
  getContactArea,
  getCornerPressure,
  solveSoilPressure,
} from '@saoek/engine/calculators/foundation/soilPressure.js';
import { createSpreadStatics } from '@saoek/engine/calculators/foundation/spreadStatics.js';
import { getBearingStrengths, getDowelForce, MINIMUM_DOWEL_RATIO } from '@saoek/engine/standards/aci-318-19/bearing.js';
import {
  getCompressionLength,
  getGeneralTensionLength,
  getHookLength,
  getSimplifiedTensionLength,
} from '@saoek/engine/standards/aci-318-19/development.js';
import {
  getCentralBandFraction,
  getFlexuralStrength,
  getMinimumSteelArea,
  getPunchingSteelArea,
  getRequiredSteelArea,
} from '@saoek/engine/standards/aci-318-19/flexure.js';
import { getOneWayStrength, getSizeEffectFactor, getTwoWayStrength } from '@saoek/engine/standards/aci-318-19/shear.js';

/** Reads `nameX` and `nameY`, each of which defaults to `name`. */
function readPair(inputs, name) {
  return { x: inputs[`${name}X`] ?? inputs[name], y: inputs[`${name}Y`] ?? inputs[name] };
}

/** The loads of a case act at the top of a weightless footing. */
function readFactoredLoad(inputs) {
  const thickness = inputs.thickness / 1e3;
  const load = {
    id: 'case',
    deadFactor: 1,
    axial: inputs.factoredAxialLoad,
    momentX: inputs.factoredMomentAlongX ?? 0,
    momentY: inputs.factoredMomentAlongY ?? 0,
    shearX: inputs.factoredShearX ?? 0,
    shearY: inputs.factoredShearY ?? 0,
  };
  return transferLoad(load, { thickness, baseDepth: thickness, overburden: 0, pedestalWeight: 0 });
}

function evaluateDirection(inputs, { size, statics, cap }, axis) {
  const { concreteStrength: fc, yieldStrength: fy, thickness } = inputs;
  const b = axis === 'x' ? size.y : size.x;
  const d = readPair(inputs, 'effectiveDepth')[axis];
  const As = readPair(inputs, 'steelArea')[axis];
  const factoredMoment = statics.getMoments(axis).bottom.value;
  const oneWayShear = statics.getShears(axis, d / 1e3).bottom.value;
  const designOneWayStrength = getOneWayStrength({ b, d, As, fc, λs: getSizeEffectFactor(d, !cap) }) / 1e3;
  return {
    factoredMoment,
    oneWayShear,
    designOneWayStrength,
    oneWayShearPasses: oneWayShear <= designOneWayStrength,
    requiredSteelArea: getRequiredSteelArea({ b, d, Mu: factoredMoment * 1e6, fc, fy }),
    minimumSteelArea: getMinimumSteelArea({ b, h: thickness }),
    designMomentStrength: getFlexuralStrength({ b, d, As, fc, fy }) / 1e6,
  };
}

/** Returns the values of both directions with their suffix. A name without a suffix is the X direction. */
function evaluateSlab(inputs, slab) {
  const addSuffix = (values, suffix) =>
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name + suffix, value]));
  const depths = readPair(inputs, 'effectiveDepth');
  const d = (depths.x + depths.y) / 2;
  const punching = analyzePunching({ ...slab, materials: { fc: inputs.concreteStrength } }, d);
  const { x, y } = slab.size;
  const valuesX = evaluateDirection(inputs, slab, 'x');
  return {
    ...valuesX,
    ...addSuffix(valuesX, 'X'),
    ...addSuffix(evaluateDirection(inputs, slab, 'y'), 'Y'),
    centralBandFraction: getCentralBandFraction(Math.max(x, y) / Math.min(x, y)),
    sizeEffectFactor: punching.λs,
    criticalPerimeter: punching.b0,
    twoWayShear: punching.shear / 1e3,
    twoWayDirectStress: punching.directStress,
    twoWayStress: punching.stress,
    designTwoWayStress: punching.strength,
    designTwoWayStrength: (punching.strength * punching.b0 * d) / 1e3,
  };
}

function evaluatePressure(size, axialLoad, momentX, momentY) {
  const plane = solveSoilPressure(size, axialLoad, momentX, momentY);
  if (!plane) throw new RangeError('the resultant of axialLoad and the moments lies outside the base');
  const contactWidth = Math.abs(momentX) >= Math.abs(momentY) ? size.y : size.x;
  return {
    maximumPressure: getCornerPressure(plane, size, 1),
    minimumPressure: Math.max(0, getCornerPressure(plane, size, -1)),
    contactLength: (1e3 * getContactArea(plane, size)) / contactWidth,
  };
}

function evaluateSpreadFooting(inputs) {
  const size = readPair(inputs, 'footingSize');
  const column = readPair(inputs, 'columnSize');
  const load = readFactoredLoad(inputs);
  const pressure = evaluatePressure(toMetres(size), load.columnLoad, load.momentX, load.momentY);
  const statics = createSpreadStatics({ size: toMetres(size), column: toMetres(column) }, [load]);
  return {
    ...evaluateSlab(inputs, { size, column, statics, loads: [load], cap: null }),
    maximumFactoredPressure: pressure.maximumPressure,
    minimumFactoredPressure: pressure.minimumPressure,
  };
}

function evaluatePileCap(inputs) {
  const size = readPair(inputs, 'capSize');
  const column = readPair(inputs, 'columnSize');
  const load = readFactoredLoad(inputs);
  const group = createPileGroup(inputs.piles.map(toMetres));
  const cap = {
    size: toMetres(size),
    column: toMetres(column),
    group,
    pileSize: inputs.pileDiameter / 1e3,
    positionError: 0,
  };
  return {
    ...evaluateSlab(inputs, { size, column, statics: createPileStatics(cap, [load]), loads: [load], cap }),
    pileReactions: getPileReactions(group, load.columnLoad, load),
  };
}

function evaluateFootingArea({ allowablePressure, serviceAxialLoad, thickness, baseDepth, ...unitWeights }) {
  const overburden = getOverburden({ ...unitWeights, thickness: thickness / 1e3, baseDepth: baseDepth / 1e3 });
  const { netCapacity, area } = getRequiredArea(serviceAxialLoad, allowablePressure, overburden);
  return { netAllowablePressure: netCapacity, requiredArea: area * 1e6 };
}

function evaluateOneWayStrength({
  width: b,
  effectiveDepth: d,
  steelArea: As,
  concreteStrength: fc,
  sizeEffectNeglected,
}) {
  const λs = getSizeEffectFactor(d, sizeEffectNeglected);
  return { sizeEffectFactor: λs, designOneWayStrength: getOneWayStrength({ b, d, As, fc, λs }) / 1e3 };
}

function evaluateTwoWayStrength(inputs) {
  const { effectiveDepth: d, concreteStrength: fc, sizeEffectNeglected = true } = inputs;
  const { x, y } = readPair(inputs, 'columnSize');
  const b0 = 2 * (x + y) + 4 * d;
  const λs = getSizeEffectFactor(d, sizeEffectNeglected);
  const stress = getTwoWayStrength({ b0, d, β: Math.max(x, y) / Math.min(x, y), αs: 40, fc, λs });
  return {
    criticalPerimeter: b0,
    sizeEffectFactor: λs,
    designTwoWayStress: stress,
    designTwoWayStrength: (stress * b0 * d) / 1e3,
  };
}

function evaluatePunchingSteel(inputs) {
  const {
    twoWayDirectStress: vuv,
    criticalPerimeter: b0,
    concreteStrength: fc,
    yieldStrength: fy,
    thickness: h,
  } = inputs;
  const bSlab = inputs.columnSize + 3 * h;
  const punchingArea = getPunchingSteelArea({ vuv, bSlab, b0, αs: 40, fc, fy, λs: 1 });
  return { minimumSteelArea: Math.max(punchingArea, getMinimumSteelArea({ b: bSlab, h })) };
}

function evaluateBearing(inputs) {
  const { footingConcreteStrength, columnConcreteStrength = footingConcreteStrength, thickness = Infinity } = inputs;
  const column = readPair(inputs, 'columnSize');
  const geometry = { column, size: readPair(inputs, 'smallerFootingSize'), thickness };
  const strengths = getBearingStrengths(geometry, columnConcreteStrength, footingConcreteStrength);
  return {
    designColumnBearingStrength: strengths.column / 1e3,
    designFootingBearingStrength: strengths.footing / 1e3,
    dowelForce: getDowelForce(inputs.factoredAxialLoad * 1e3, strengths.strength) / 1e3,
    minimumDowelArea: MINIMUM_DOWEL_RATIO * column.x * column.y,
  };
}

function evaluateDevelopment(inputs) {
  const {
    coverToBarCenter = Infinity,
    barSpacing = Infinity,
    hookConfinementFactor = 1,
    hookLocationFactor = 1,
  } = inputs;
  const bar = { db: inputs.barDiameter, fc: inputs.concreteStrength, fy: inputs.yieldStrength };
  return {
    simplifiedTensionLength: getSimplifiedTensionLength(bar),
    generalTensionLength: getGeneralTensionLength({ ...bar, cb: Math.min(coverToBarCenter, barSpacing / 2) }),
    compressionLength: getCompressionLength(bar),
    hookLength: getHookLength({ ...bar, ψr: hookConfinementFactor, ψo: hookLocationFactor }),
  };
}

export const ACI_CHECKS = {
  spreadFooting: evaluateSpreadFooting,
  footingArea: evaluateFootingArea,
  soilPressure: ({ axialLoad, momentAlongX = 0, momentAlongY = 0, ...inputs }) =>
    evaluatePressure(toMetres(readPair(inputs, 'footingSize')), axialLoad, momentAlongX, momentAlongY),
  oneWayStrength: evaluateOneWayStrength,
  twoWayStrength: evaluateTwoWayStrength,
  punchingMinimumSteel: evaluatePunchingSteel,
  bearing: evaluateBearing,
  developmentLength: evaluateDevelopment,
  pileCap: evaluatePileCap,
  pileReactions: ({ piles, axialLoad, momentAlongX = 0, momentAlongY = 0 }) => ({
    pileReactions: getPileReactions(createPileGroup(piles.map(toMetres)), axialLoad, {
      momentX: momentAlongX,
      momentY: momentAlongY,
    }),
  }),
  pileCapStrutAndTie: () => ({ skipReason: 'the app offers no strut-and-tie caps' }),
};
