// Cold-formed lipped channels. `dimensions` is `{ depth, width, lip, t }`, out to out, in any length unit.
import { computeOutlineProperties } from './outlineProperties.js';
import { mirrorAcrossX, mirrorAcrossY, traceCorner } from './outlines.js';

/** The back of the web is on the y axis. The corner radii are 2t outside and t inside. */
export function traceLippedChannel({ depth, width, lip, t }) {
  const cornerY = depth / 2 - 2 * t;
  const lipTipY = depth / 2 - lip;
  const upperHalf = [
    ...traceCorner(2 * t, cornerY, t, 2, -1),
    ...traceCorner(width - 2 * t, cornerY, t, 1, -1),
    [width - t, lipTipY],
    [width, lipTipY],
    ...traceCorner(width - 2 * t, cornerY, 2 * t, 0, 1),
    ...traceCorner(2 * t, cornerY, 2 * t, 1, 1),
  ];
  return [[...upperHalf, ...mirrorAcrossX(upperHalf)]];
}

/** The webs are back to back. */
export function tracePairedLippedChannels(dimensions) {
  const [ring] = traceLippedChannel(dimensions);
  return [ring, mirrorAcrossY(ring)];
}

/** Returns the centreline lengths of the web, flange and lip with square corners. */
export function getCenterlineLengths({ depth, width, lip, t }) {
  return { bw: depth - t, bf: width - t, dl: lip - t / 2 };
}

/** Returns the shear centre offset `xo`, the warping constant `Cw` and half the monosymmetry constant, `j`. */
function computeWarpingProperties(dimensions) {
  const { t } = dimensions;
  const { bw: a, bf: b, dl: c } = getCenterlineLengths(dimensions);
  const webToCentroid = (b * (b + 2 * c)) / (a + 2 * b + 2 * c);
  const centroidToLip = b - webToCentroid;
  const denominator = 6 * a * a * b + (a + 2 * c) ** 3 - 24 * a * c * c;
  const xo = webToCentroid + (b * (3 * a * a * b + 6 * a * a * c - 8 * c ** 3)) / denominator;
  const lipTerms =
    48 * c ** 4 + (112 * b + 8 * a) * c ** 3 + (48 * b + 12 * a) * a * c * c + (12 * b + 6 * a) * a * a * c;
  const Cw = (a * a * b * b * t * (2 * a ** 3 * b + 3 * a * a * b * b + lipTerms)) / (12 * denominator);

  // The integral of x (x² + y²) over each plate, and Iy, both per unit thickness.
  const web = -webToCentroid * (a ** 3 / 12 + webToCentroid ** 2 * a);
  const flanges =
    (centroidToLip ** 4 - webToCentroid ** 4) / 2 + (a * a * (centroidToLip ** 2 - webToCentroid ** 2)) / 4;
  const lips = 2 * c * centroidToLip ** 3 + (2 * centroidToLip * ((a / 2) ** 3 - (a / 2 - c) ** 3)) / 3;
  const Iy = a * webToCentroid ** 2 + (2 * (webToCentroid ** 3 + centroidToLip ** 3)) / 3 + 2 * c * centroidToLip ** 2;
  return { xo, Cw, j: (web + flanges + lips) / (2 * Iy) + xo };
}

export function createLippedChannel(dimensions) {
  const { Zx: _Zx, Zy: _Zy, ...properties } = computeOutlineProperties(traceLippedChannel(dimensions));
  return {
    shape: 'lippedChannel',
    isColdFormed: true,
    channel: dimensions,
    channelCount: 1,
    t: dimensions.t,
    ...properties,
    ...computeWarpingProperties(dimensions),
    J: (properties.A * dimensions.t ** 2) / 3,
  };
}

/** The channels are joined only at intervals, so the pair has the torsion constants of two separate channels. */
export function createPairedLippedChannels(dimensions) {
  const single = createLippedChannel(dimensions);
  const { Zx: _Zx, Zy: _Zy, ...properties } = computeOutlineProperties(tracePairedLippedChannels(dimensions));
  return {
    ...single,
    ...properties,
    shape: 'pairedLippedChannel',
    channelCount: 2,
    singleChannelRy: single.ry,
    xo: 0,
    j: 0,
    Cw: 2 * single.Cw,
    J: 2 * single.J,
  };
}
