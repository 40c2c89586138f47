// A wall is drawn in its own [x, y], along the wall and up. `drawOnWall(fill, polygons, opacity)` projects it.
import { createRectangle, divideRange, interpolatePoint, projectLayer, shadeColor } from './geometry.js';
import { STOREY_HEIGHT, TIMBER } from './styles.js';

const BAY_WIDTH = 3.7;
const HEAD_HEIGHT = 2.45;
const FRAME_WIDTH = 0.08;
const JOINT_WIDTH = 0.04;
const SIDE_SHADE = 0.22;

export const ENTRANCE_WIDTH = 2.7;

function listPanes([left, bottom, right, top], { paneWidth, paneHeight }) {
  const columns = divideRange(left + FRAME_WIDTH, right, paneWidth);
  const rows = divideRange(bottom + FRAME_WIDTH, top, paneHeight);
  return columns
    .slice(1)
    .flatMap((x, column) =>
      rows.slice(1).map((y, row) => createRectangle(columns[column], rows[row], x - FRAME_WIDTH, y - FRAME_WIDTH)),
    );
}

/** Each window is [left, bottom, right, top]. */
function drawWindows(drawOnWall, windows, { sketchStyle, lighting }) {
  const createFrame = (window) => createRectangle(...window);
  const createReflection = ([left, bottom, right, top]) => [
    [left, bottom],
    [left + (right - left) * 0.25, bottom],
    [left + (right - left) * 0.7, top],
    [left, top],
  ];
  const panes = windows.flatMap((window) => listPanes(window, sketchStyle));
  return [
    drawOnWall(sketchStyle.frameColor, windows.map(createFrame)),
    drawOnWall(lighting.glassColor, panes),
    drawOnWall('#FFFFFF', windows.map(createReflection), 0.16),
  ];
}

function listWindows(start, end, floorLevels, { windowWidth, sillHeight }) {
  const edges = divideRange(start, end, BAY_WIDTH);
  const halfWidth = (windowWidth * (edges[1] - edges[0])) / BAY_WIDTH / 2;
  return edges.slice(1).flatMap((edge, index) => {
    const center = (edges[index] + edge) / 2;
    return floorLevels.map((level) => [
      center - halfWidth,
      level + sillHeight,
      center + halfWidth,
      level + HEAD_HEIGHT,
    ]);
  });
}

function drawCladding(drawOnWall, [left, bottom, right, top], { color, boardSpacing, courseSpacing }) {
  const boards = boardSpacing ? divideRange(left, right, boardSpacing).slice(1, -1) : [];
  const courses = courseSpacing ? divideRange(bottom, top, courseSpacing).slice(1, -1) : [];
  const joints = [
    ...boards.map((x) => createRectangle(x, bottom, x + JOINT_WIDTH, top)),
    ...courses.map((y) => createRectangle(left, y, right, y + JOINT_WIDTH)),
  ];
  return [drawOnWall(color, [createRectangle(left, bottom, right, top)]), drawOnWall('#000000', joints, 0.13)];
}

/** Fills the gable with a window, or with the sun rays of a Thai house. A mono-pitch roof has no apex. */
function drawGable(drawOnWall, gable, { wallColor, sketchStyle, lighting }) {
  const wall = drawOnWall(wallColor, [gable]);
  if (gable.length < 5) return [wall];
  const [leftFoot, rightFoot, , apex] = gable;
  const origin = [apex[0], leftFoot[1] + 0.45];
  const scaleOutline = (scale) =>
    [[leftFoot[0], origin[1]], apex, [rightFoot[0], origin[1]]].map((point) => interpolatePoint(origin, point, scale));
  if (sketchStyle.hasGableWindow) {
    const [left, top, right] = scaleOutline(0.66);
    const offsetPoint = ([x, y], offset) => [x + offset, y];
    const panes = [left, right].map((corner, side) =>
      [corner, origin, top].map((point) => offsetPoint(point, side * 0.1 - 0.05)),
    );
    const frame = scaleOutline(0.74).map(([x, y]) => [x, y - FRAME_WIDTH]);
    return [wall, drawOnWall(sketchStyle.frameColor, [frame]), drawOnWall(lighting.glassColor, panes)];
  }
  const [left, top, right] = scaleOutline(sketchStyle.hasThaiGable ? 0.8 : 0.5);
  const rays = [left, right].flatMap((corner) =>
    [0.1, 0.4, 0.7].map((fraction) => [
      origin,
      interpolatePoint(corner, top, fraction),
      interpolatePoint(corner, top, fraction + 0.16),
    ]),
  );
  return [
    wall,
    drawOnWall(sketchStyle.frameColor, [[left, top, right]]),
    drawOnWall(sketchStyle.trimColor ?? TIMBER, sketchStyle.hasThaiGable ? rays : []),
  ];
}

function drawEntrance(drawOnWall, { left, bottom, top, floorLevels }, design) {
  const { accent, frameColor } = design.sketchStyle;
  const center = left + ENTRANCE_WIDTH / 2;
  const createDoor = (inset) =>
    createRectangle(center - 0.75 + inset, bottom, center + 0.75 - inset, bottom + HEAD_HEIGHT - inset);
  const stairWindows = floorLevels
    .slice(1)
    .map((level) => [center - 0.45, level + 0.7, center + 0.45, level + HEAD_HEIGHT]);
  return [
    ...(accent ? drawCladding(drawOnWall, [left, bottom, left + ENTRANCE_WIDTH, top], accent) : []),
    drawOnWall(frameColor, [createDoor(0)]),
    drawOnWall('#7C4A28', [createDoor(0.1)]),
    drawOnWall('#F0DDB4', [createRectangle(center + 0.38, bottom + 0.8, center + 0.45, bottom + 1.5)]),
    ...drawWindows(drawOnWall, stairWindows, design),
  ];
}

/** Returns the layers of the front and right walls of `block`. `gable` is the outline that `drawRoof` returns. */
export function drawWalls(block, gable, design) {
  const { left, right, front, back, bottom, top, floorLevels, isWing } = block;
  const { wallColor, sketchStyle } = design;
  const createPainter = (toPoint, shade) => (fill, polygons, opacity) =>
    projectLayer(
      shadeColor(fill, shade),
      polygons.map((polygon) => polygon.map(toPoint)),
      opacity,
    );
  const drawOnFront = createPainter(([x, y]) => [x, y, front], isWing ? 0.06 : 0);
  const drawOnSide = createPainter(([z, y]) => [right, y, z], SIDE_SHADE);

  function drawWall(drawOnWall, start, end, windowStart) {
    const bands = floorLevels.slice(1).map((level) => createRectangle(start, level - 0.22, end, level));
    return [
      ...drawCladding(drawOnWall, [start, bottom, end, top + 0.1], { ...sketchStyle, color: wallColor }),
      drawOnWall('#000000', bands, 0.08),
      ...drawWindows(drawOnWall, listWindows(windowStart, end, floorLevels, sketchStyle), design),
    ];
  }
  const drawEaveShadow = (drawOnWall, start, end) =>
    drawOnWall('#1B2A41', [createRectangle(start, top - STOREY_HEIGHT / 6, end, top + 0.1)], 0.2);

  if (isWing) return [...drawWall(drawOnFront, left, right, left), drawEaveShadow(drawOnFront, left, right)];
  return [
    ...drawWall(drawOnSide, front, back, front),
    drawEaveShadow(drawOnSide, front, back),
    ...drawWall(drawOnFront, left, right, left + ENTRANCE_WIDTH),
    ...drawEntrance(drawOnFront, block, design),
    ...(gable.length > 0 ? drawGable(drawOnFront, gable, design) : [drawEaveShadow(drawOnFront, left, right)]),
  ];
}
