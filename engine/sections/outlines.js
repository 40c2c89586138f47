// Cross-section outlines in mm. An outline is a list of rings of [x, y] points, with x across the width and y along
// the depth. A counterclockwise ring is steel and a clockwise ring is a void.

const ARC_SEGMENT_COUNT = 8;
const CIRCLE_SEGMENT_COUNT = 48;

/** Returns the points of a quarter circle, starting at `startQuadrant` × 90° and turning in `direction` (1 or -1). */
export function traceCorner(centerX, centerY, radius, startQuadrant, direction) {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = ((startQuadrant + (direction * index) / ARC_SEGMENT_COUNT) * Math.PI) / 2;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

export function mirrorAcrossY(points) {
  return points.map(([x, y]) => [-x, y]).reverse();
}

export function mirrorAcrossX(points) {
  return points.map(([x, y]) => [x, -y]).reverse();
}

/** Completes a doubly symmetric ring from its first quadrant. */
function completeRing(quadrant) {
  const upperHalf = [...quadrant, ...mirrorAcrossY(quadrant)];
  return [...upperHalf, ...mirrorAcrossX(upperHalf)];
}

export function traceIShape({ d, bf, tw, tf, rootRadius = 0 }) {
  const fillet = traceCorner(tw / 2 + rootRadius, d / 2 - tf - rootRadius, rootRadius, 2, -1);
  return [completeRing([...fillet, [bf / 2, d / 2 - tf], [bf / 2, d / 2]])];
}

export function traceChannel({ d, bf, tw, tf }) {
  const upperHalf = [
    [tw, d / 2 - tf],
    [bf, d / 2 - tf],
    [bf, d / 2],
    [0, d / 2],
  ];
  return [[...upperHalf, ...mirrorAcrossX(upperHalf)]];
}

/** The heel is at the origin and the long leg is vertical. */
export function traceAngle({ longLeg, shortLeg, t, rootRadius = 0, toeRadius = 0 }) {
  return [
    [
      [0, 0],
      [shortLeg, 0],
      ...traceCorner(shortLeg - toeRadius, t - toeRadius, toeRadius, 0, 1),
      ...traceCorner(t + rootRadius, t + rootRadius, rootRadius, 3, -1),
      ...traceCorner(t - toeRadius, longLeg - toeRadius, toeRadius, 0, 1),
      [0, longLeg],
    ],
  ];
}

/** The long legs are back to back, `gap` apart. */
export function traceDoubleAngle(angle, gap) {
  const ring = traceAngle(angle)[0].map(([x, y]) => [x + gap / 2, y]);
  return [ring, mirrorAcrossY(ring)];
}

/** The corner radii are 2t outside and t inside. */
export function traceRectangularTube({ depth, width, t }) {
  const traceRing = (radius) => completeRing(traceCorner(width / 2 - 2 * t, depth / 2 - 2 * t, radius, 0, 1));
  return [traceRing(2 * t), traceRing(t).reverse()];
}

export function tracePipe({ outsideDiameter, t }) {
  const traceRing = (radius) =>
    Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    });
  return [traceRing(outsideDiameter / 2), traceRing(outsideDiameter / 2 - t).reverse()];
}
