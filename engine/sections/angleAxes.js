import { computeOutlineProperties } from './outlineProperties.js';
import { traceAngle } from './outlines.js';

const SIMPSON_POINTS = [
  { fraction: 0, weight: 1 / 6 },
  { fraction: 0.5, weight: 4 / 6 },
  { fraction: 1, weight: 1 / 6 },
];

/**
 * Returns the principal-axis properties of an angle with its long leg vertical. The major axis w lies `rotation`
 * radians from x. `wo` and `zo` locate the shear centre along w and along the minor axis z, `Sw` and `Sz` are the
 * least elastic moduli, and `monosymmetry` is the magnitude of βw in AISC 360-16 Commentary F10.
 */
export function computeAngleAxes(dimensions) {
  const { longLeg, shortLeg, t } = dimensions;
  const outline = traceAngle(dimensions);
  const { A, centroidX, centroidY, Ix, Iy, Ixy } = computeOutlineProperties(outline);
  const rotation = Math.atan2(-2 * Ixy, Ix - Iy) / 2;
  const radius = Math.hypot((Ix - Iy) / 2, Ixy);
  const Iw = (Ix + Iy) / 2 + radius;
  const Iz = (Ix + Iy) / 2 - radius;
  const toPrincipal = ([x, y]) => ({
    w: (x - centroidX) * Math.cos(rotation) + (y - centroidY) * Math.sin(rotation),
    z: (y - centroidY) * Math.cos(rotation) - (x - centroidX) * Math.sin(rotation),
  });

  // Simpson's rule along each leg's centre line is exact for the cubic integrand z (w² + z²).
  let thirdMoment = 0;
  for (const { fraction, weight } of SIMPSON_POINTS) {
    const legPoints = [
      { length: longLeg - t / 2, ...toPrincipal([t / 2, t / 2 + fraction * (longLeg - t / 2)]) },
      { length: shortLeg - t / 2, ...toPrincipal([t / 2 + fraction * (shortLeg - t / 2), t / 2]) },
    ];
    for (const { length, w, z } of legPoints) thirdMoment += weight * length * t * z * (w * w + z * z);
  }

  const shearCenter = toPrincipal([t / 2, t / 2]);
  const corners = outline[0].map(toPrincipal);
  return {
    rotation,
    rw: Math.sqrt(Iw / A),
    rz: Math.sqrt(Iz / A),
    wo: shearCenter.w,
    zo: shearCenter.z,
    Sw: Iw / Math.max(...corners.map(({ z }) => Math.abs(z))),
    Sz: Iz / Math.max(...corners.map(({ w }) => Math.abs(w))),
    monosymmetry: Math.abs(thirdMoment / Iw - 2 * shearCenter.z),
  };
}
