// A point of the house is [x, y, z] in metres: to the right, up, and away from the street. A layer is
// `{ fill, opacity, polygons }`, whose points are projected [x, y] with y down. Later layers cover earlier ones.

const AZIMUTH = (28 * Math.PI) / 180;
const ELEVATION = (9 * Math.PI) / 180;
const VIEW_DIRECTION = [Math.sin(AZIMUTH), Math.tan(ELEVATION), -Math.cos(AZIMUTH)];

export function projectPoint([x, y, z]) {
  const depth = z * Math.cos(AZIMUTH) - x * Math.sin(AZIMUTH);
  return [x * Math.cos(AZIMUTH) + z * Math.sin(AZIMUTH), -y * Math.cos(ELEVATION) - depth * Math.sin(ELEVATION)];
}

export function createLayer(fill, polygons, opacity = 1) {
  return { fill, opacity, polygons };
}

export function projectLayer(fill, polygons, opacity) {
  return createLayer(
    fill,
    polygons.map((polygon) => polygon.map(projectPoint)),
    opacity,
  );
}

/** Returns whether the viewer sees the upper side of the plane through the first three points of `polygon`. */
export function isUpperSideVisible([origin, ...others]) {
  const [[ax, ay, az], [bx, by, bz]] = others.map((point) => point.map((value, axis) => value - origin[axis]));
  const normal = [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
  return normal[1] * normal.reduce((sum, value, axis) => sum + value * VIEW_DIRECTION[axis], 0) > 0;
}

export function interpolatePoint(start, end, fraction) {
  return start.map((value, axis) => value + (end[axis] - value) * fraction);
}

/** Returns the values that divide the range from `start` to `end` into parts of about `step`, with both ends. */
export function divideRange(start, end, step) {
  const partCount = Math.max(1, Math.round((end - start) / step));
  return Array.from({ length: partCount + 1 }, (_, index) => start + ((end - start) * index) / partCount);
}

export function parseColor(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

export function mixColors(start, end, fraction) {
  const channels = interpolatePoint(parseColor(start), parseColor(end), fraction);
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

export function shadeColor(color, fraction) {
  return mixColors(color, '#1B2A41', fraction);
}

export function createRectangle(left, bottom, right, top) {
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

export function createEllipse(x, y, radiusX, radiusY = radiusX) {
  return divideRange(0, 2 * Math.PI, Math.PI / 16)
    .slice(1)
    .map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]);
}

export function createGroundRectangle(left, front, right, back) {
  return createRectangle(left, front, right, back).map(([x, z]) => [x, 0, z]);
}

/** Returns the layers of the three visible faces of each box `{ left, right, bottom, top, front, back }`. */
export function drawBoxes(color, boxes) {
  const listSides = ({ right, bottom, top, front, back }) =>
    createRectangle(front, bottom, back, top).map(([z, y]) => [right, y, z]);
  const listTops = ({ left, right, top, front, back }) =>
    createRectangle(left, front, right, back).map(([x, z]) => [x, top, z]);
  const listFronts = ({ left, right, bottom, top, front }) =>
    createRectangle(left, bottom, right, top).map(([x, y]) => [x, y, front]);
  return [
    projectLayer(shadeColor(color, 0.22), boxes.map(listSides)),
    projectLayer(mixColors(color, '#FFFFFF', 0.18), boxes.map(listTops)),
    projectLayer(color, boxes.map(listFronts)),
  ];
}
