import { clamp } from '../utils/numbers.js';

function getSegmentDistance(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return Math.hypot(point.x - start.x - fraction * deltaX, point.y - start.y - fraction * deltaY);
}

function isInsidePolygon({ x, y }, points) {
  const crossings = points.filter((start, index) => {
    const end = points[(index + 1) % points.length];
    return start.y > y !== end.y > y && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
  });
  return crossings.length % 2 === 1;
}

function getDistance(point, primitive) {
  if (primitive.type === 'circle')
    return Math.max(0, Math.hypot(point.x - primitive.x, point.y - primitive.y) - primitive.radius);
  const { points } = primitive;
  if (primitive.type === 'polygon' && isInsidePolygon(point, points)) return 0;
  return Math.min(...points.slice(1).map((end, index) => getSegmentDistance(point, points[index], end)));
}

/** Returns the `memberId` of the primitive nearest to `point` within `radius` pixels, or null. The topmost wins a tie. */
export function findMemberAt(diagram, point, radius) {
  let nearest = { memberId: null, distance: radius };
  for (const primitive of diagram.primitives.filter(({ memberId }) => memberId)) {
    const distance = getDistance(point, primitive);
    if (distance <= nearest.distance) nearest = { memberId: primitive.memberId, distance };
  }
  return nearest.memberId;
}
