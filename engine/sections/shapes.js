// Section properties from dimensions, in any consistent length unit. Property names are the AISC symbols: S is the
// elastic modulus and Z the plastic modulus, whereas Thai and Japanese tables print the elastic modulus as Z.
import { computeAngleAxes } from './angleAxes.js';
import { computeOutlineProperties } from './outlineProperties.js';
import { traceAngle, traceChannel, traceDoubleAngle, traceIShape, traceRectangularTube } from './outlines.js';

/** Returns the thin-wall torsion constant of a flanged section. Omitting the fillets is conservative. */
function computeFlangedTorsionConstant({ d, bf, tw, tf }) {
  return (2 * bf * tf ** 3 + (d - 2 * tf) * tw ** 3) / 3;
}

/** Returns ro and H of AISC 360-16 E4 for a shear centre at `offset` from the centroid. */
function computeShearCenterProperties({ A, Ix, Iy }, offset) {
  const ro = Math.sqrt(offset ** 2 + (Ix + Iy) / A);
  return { ro, flexuralConstantH: 1 - (offset / ro) ** 2 };
}

/** Replaces parallel-flange properties with the `tabulated` ones of a tapered-flange shape, scaling Z as S scales. */
function applyTabulatedProperties(computed, tabulated) {
  if (!tabulated) return computed;
  return {
    ...computed,
    ...tabulated,
    Zx: (computed.Zx * tabulated.Sx) / computed.Sx,
    Zy: (computed.Zy * tabulated.Sy) / computed.Sy,
    rx: Math.sqrt(tabulated.Ix / tabulated.A),
    ry: Math.sqrt(tabulated.Iy / tabulated.A),
  };
}

function completeIShape(shape, dimensions, properties) {
  const { d, bf, tw, tf, rootRadius = 0 } = dimensions;
  const ho = d - tf;
  const Cw = (properties.Iy * ho ** 2) / 4;
  return {
    shape,
    d,
    bf,
    tw,
    tf,
    rootRadius,
    ...properties,
    ho,
    Cw,
    J: computeFlangedTorsionConstant(dimensions),
    rts: Math.sqrt(Math.sqrt(properties.Iy * Cw) / properties.Sx),
    flangeSlenderness: bf / (2 * tf),
    webSlenderness: (d - 2 * (tf + rootRadius)) / tw,
  };
}

export function createRolledIShape(dimensions, tabulated) {
  const properties = applyTabulatedProperties(computeOutlineProperties(traceIShape(dimensions)), tabulated);
  return completeIShape('I', dimensions, properties);
}

export function createWeldedIShape(dimensions) {
  const { d, bf, tw, tf } = dimensions;
  const h = d - 2 * tf;
  const A = 2 * bf * tf + h * tw;
  const Ix = (bf * d ** 3 - (bf - tw) * h ** 3) / 12;
  const Iy = (2 * tf * bf ** 3 + h * tw ** 3) / 12;
  return completeIShape('weldedI', dimensions, {
    A,
    Ix,
    Iy,
    Sx: (2 * Ix) / d,
    Sy: (2 * Iy) / bf,
    Zx: bf * tf * (d - tf) + (tw * h ** 2) / 4,
    Zy: (tf * bf ** 2) / 2 + (h * tw ** 2) / 4,
    rx: Math.sqrt(Ix / A),
    ry: Math.sqrt(Iy / A),
    depth: d,
    width: bf,
    perimeter: 2 * d + 4 * bf - 2 * tw,
  });
}

export function createChannel(dimensions, tabulated) {
  const { d, bf, tw, tf } = dimensions;
  const computed = computeOutlineProperties(traceChannel(dimensions));
  const properties = applyTabulatedProperties(computed, tabulated);
  const ho = d - tf;
  const flangeWidth = bf - tw / 2;
  const flangeArea = flangeWidth * tf;
  const webArea = ho * tw;
  const shearCenterFromWeb = (3 * flangeWidth * flangeArea) / (6 * flangeArea + webArea);
  const parallelFlangeCw =
    (flangeArea * flangeWidth ** 2 * ho ** 2 * (3 * flangeArea + 2 * webArea)) / (12 * (6 * flangeArea + webArea));
  const Cw = (parallelFlangeCw * properties.Iy) / computed.Iy;
  return {
    shape: 'channel',
    ...dimensions,
    ...properties,
    ...computeShearCenterProperties(properties, shearCenterFromWeb + properties.centroidX - tw / 2),
    // Every rolled channel has a minor-axis shape factor above the 1.6 limit of AISC 360-16 F6-1.
    Zy: 1.6 * properties.Sy,
    ho,
    Cw,
    J: computeFlangedTorsionConstant(dimensions),
    rts: Math.sqrt(Math.sqrt(properties.Iy * Cw) / properties.Sx),
    flangeSlenderness: bf / tf,
    webSlenderness: (d - 2 * tf) / tw,
  };
}

export function createAngle(dimensions) {
  const { longLeg, shortLeg, t } = dimensions;
  const { Zx: _Zx, Zy: _Zy, ...properties } = computeOutlineProperties(traceAngle(dimensions));
  return {
    shape: 'angle',
    ...dimensions,
    ...properties,
    ...computeAngleAxes(dimensions),
    J: ((longLeg + shortLeg - t) * t ** 3) / 3,
  };
}

/** The long legs are back to back, `gap` apart. */
export function createDoubleAngle(dimensions, gap) {
  const angle = createAngle(dimensions);
  const properties = computeOutlineProperties(traceDoubleAngle(dimensions, gap));
  return {
    shape: 'doubleAngle',
    ...dimensions,
    ...properties,
    ...computeShearCenterProperties(properties, angle.centroidY - dimensions.t / 2),
    // Every rolled double angle has a shape factor above the 1.6 limit of AISC 360-16 F9-2.
    Zx: 1.6 * properties.Sx,
    J: 2 * angle.J,
    singleAngleRz: angle.rz,
    singleAngleCentroidX: angle.centroidX,
  };
}

export function createRectangularTube(dimensions) {
  const { depth, width, t } = dimensions;
  const cornerRadius = 1.5 * t;
  const enclosedArea = (depth - t) * (width - t) - (4 - Math.PI) * cornerRadius ** 2;
  const midlineLength = 2 * (depth + width - 2 * t) - 2 * (4 - Math.PI) * cornerRadius;
  return {
    shape: 'rectangularHss',
    ...computeOutlineProperties(traceRectangularTube(dimensions)),
    ...dimensions,
    J: (4 * enclosedArea ** 2 * t) / midlineLength,
    flangeSlenderness: (width - 3 * t) / t,
    webSlenderness: (depth - 3 * t) / t,
  };
}

export function createPipe({ outsideDiameter, t }) {
  const insideDiameter = outsideDiameter - 2 * t;
  const A = (Math.PI * (outsideDiameter ** 2 - insideDiameter ** 2)) / 4;
  const I = (Math.PI * (outsideDiameter ** 4 - insideDiameter ** 4)) / 64;
  const S = (2 * I) / outsideDiameter;
  const Z = (outsideDiameter ** 3 - insideDiameter ** 3) / 6;
  const r = Math.sqrt(I / A);
  return {
    shape: 'roundHss',
    outsideDiameter,
    t,
    A,
    Ix: I,
    Iy: I,
    Sx: S,
    Sy: S,
    Zx: Z,
    Zy: Z,
    rx: r,
    ry: r,
    J: 2 * I,
    depth: outsideDiameter,
    width: outsideDiameter,
    perimeter: Math.PI * outsideDiameter,
    diameterThicknessRatio: outsideDiameter / t,
  };
}
