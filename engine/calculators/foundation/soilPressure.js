// Contact pressure under a rigid rectangular base on soil that takes no tension. Any consistent units apply.
//
// A plane `{ centre, slopeX, slopeY }` gives the pressure max(0, centre + slopeX·x + slopeY·y), with the origin at the
// centre of the base. The base is symmetric, so moments are taken as magnitudes and both slopes are at least zero.

const MAXIMUM_ITERATION_COUNT = 100;
const RELATIVE_TOLERANCE = 1e-9;

/** Returns the vertices of the part of the rectangle from (`left`, −`top`) to (`right`, `top`) that is in contact. */
function clipToContact({ centre, slopeX, slopeY }, left, right, top) {
  const xs = [left, right, right, left, left];
  const ys = [-top, -top, top, top, -top];
  const vertices = [];
  for (let index = 0; index < 4; index += 1) {
    const x = xs[index];
    const y = ys[index];
    const start = centre + slopeX * x + slopeY * y;
    const end = centre + slopeX * xs[index + 1] + slopeY * ys[index + 1];
    if (start > 0) vertices.push({ x, y });
    if (start > 0 !== end > 0) {
      const fraction = start / (start - end);
      vertices.push({ x: x + fraction * (xs[index + 1] - x), y: y + fraction * (ys[index + 1] - y) });
    }
  }
  return vertices;
}

/** Returns the integrals of 1, x, y, x², y² and xy over a counterclockwise polygon. */
function integratePolygon(vertices) {
  const sums = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (let index = 0; index < vertices.length; index += 1) {
    const { x: x1, y: y1 } = vertices[index];
    const { x: x2, y: y2 } = vertices[(index + 1) % vertices.length];
    const cross = x1 * y2 - x2 * y1;
    sums.area += cross / 2;
    sums.x += ((x1 + x2) * cross) / 6;
    sums.y += ((y1 + y2) * cross) / 6;
    sums.xx += ((x1 * x1 + x1 * x2 + x2 * x2) * cross) / 12;
    sums.yy += ((y1 * y1 + y1 * y2 + y2 * y2) * cross) / 12;
    sums.xy += ((x1 * y2 + 2 * x1 * y1 + 2 * x2 * y2 + x2 * y1) * cross) / 24;
  }
  return sums;
}

/** Returns the plane that is in equilibrium with the load when the polygon with the integrals `sums` is in contact. */
function fitPlane(sums, force, momentX, momentY) {
  const centroidX = sums.x / sums.area;
  const centroidY = sums.y / sums.area;
  const xx = sums.xx - sums.x * centroidX;
  const yy = sums.yy - sums.y * centroidY;
  const xy = sums.xy - sums.x * centroidY;
  const centroidMomentX = momentX - force * centroidX;
  const centroidMomentY = momentY - force * centroidY;
  const determinant = xx * yy - xy * xy;
  const slopeX = (centroidMomentX * yy - centroidMomentY * xy) / determinant;
  const slopeY = (centroidMomentY * xx - centroidMomentX * xy) / determinant;
  return { centre: force / sums.area - slopeX * centroidX - slopeY * centroidY, slopeX, slopeY };
}

function solveTriangularPressure(force, moment, length, width) {
  const contactLength = 3 * (length / 2 - moment / force);
  const slope = (2 * force) / (width * contactLength ** 2);
  return { centre: slope * (contactLength - length / 2), slope };
}

/** Returns the pressure plane under a base of `size` `{ x, y }`, or null when no pressure can balance the load. */
export function solveSoilPressure(size, force, signedMomentX, signedMomentY) {
  const momentX = Math.abs(signedMomentX);
  const momentY = Math.abs(signedMomentY);
  if (2 * momentX >= force * size.x || 2 * momentY >= force * size.y) return null;
  const area = size.x * size.y;
  let plane = {
    centre: force / area,
    slopeX: (12 * momentX) / (area * size.x * size.x),
    slopeY: (12 * momentY) / (area * size.y * size.y),
  };
  if (getCornerPressure(plane, size, -1) >= 0) return plane;
  if (momentY === 0) {
    const { centre, slope } = solveTriangularPressure(force, momentX, size.x, size.y);
    return { centre, slopeX: slope, slopeY: 0 };
  }
  if (momentX === 0) {
    const { centre, slope } = solveTriangularPressure(force, momentY, size.y, size.x);
    return { centre, slopeX: 0, slopeY: slope };
  }
  // Newton's method: refit the plane to the area that the previous plane left in contact.
  let previousArea = area;
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration += 1) {
    const sums = integratePolygon(clipToContact(plane, -size.x / 2, size.x / 2, size.y / 2));
    plane = fitPlane(sums, force, momentX, momentY);
    if (Math.abs(previousArea - sums.area) <= RELATIVE_TOLERANCE * sums.area) return plane;
    previousArea = sums.area;
  }
  return null;
}

/** Returns the plane's value at the most (`sign` 1) or least (`sign` −1) loaded corner. Below zero, it has lifted. */
export function getCornerPressure({ centre, slopeX, slopeY }, size, sign) {
  return centre + (sign * (slopeX * size.x + slopeY * size.y)) / 2;
}

export function getContactArea(plane, size) {
  return integratePolygon(clipToContact(plane, -size.x / 2, size.x / 2, size.y / 2)).area;
}

/** Returns the soil `force` on the strip from x = `left` to `right` of `width`, and its `moment` about x = `left`. */
export function integratePressure(plane, left, right, width) {
  const { centre, slopeX, slopeY } = plane;
  if (centre + slopeX * left - (slopeY * width) / 2 >= 0) {
    const length = right - left;
    const pressure = centre + slopeX * left;
    return {
      force: width * length * (pressure + (slopeX * length) / 2),
      moment: width * length * length * (pressure / 2 + (slopeX * length) / 3),
    };
  }
  const sums = integratePolygon(clipToContact(plane, left, right, width / 2));
  const force = centre * sums.area + slopeX * sums.x + slopeY * sums.y;
  return { force, moment: centre * sums.x + slopeX * sums.xx + slopeY * sums.xy - force * left };
}
