import { ROOF_COLORS, WALL_COLORS } from './parameters.js';
import { drawRoof } from './roof.js';
import { drawBackground, drawGarden, LIGHTINGS } from './scenery.js';
import { SKETCH_STYLES, STOREY_HEIGHT } from './styles.js';
import { drawBase, drawTerraces } from './terraces.js';
import { drawWalls } from './walls.js';

/** The width of a rendering over its height. */
export const PICTURE_ASPECT_RATIO = 1.5;

const MAIN_WIDTH = 7.6;
const MAIN_DEPTH = 8.4;
const FOREGROUND_HEIGHT = 2.9;

function createBlock(plan, storeyCount, { floorLevel }) {
  const floorLevels = Array.from({ length: storeyCount }, (_, index) => floorLevel + index * STOREY_HEIGHT);
  return { ...plan, floorLevels, bottom: floorLevel, top: floorLevel + storeyCount * STOREY_HEIGHT };
}

/** The house is a main block and a wing on its left, whose length follows the number of rooms. */
function layOutBlocks({ storeys, bedrooms, bathrooms }, sketchStyle) {
  const wingLength = 3.4 + (bedrooms * 1.5 + bathrooms * 0.5) / Math.sqrt(storeys) / 1.5;
  return {
    main: createBlock({ left: 0, right: MAIN_WIDTH, front: 0, back: MAIN_DEPTH }, storeys, sketchStyle),
    wing: createBlock(
      { left: -wingLength - 1, right: 0, front: 2, back: 7.6, isWing: true },
      Math.max(1, storeys - 1),
      sketchStyle,
    ),
  };
}

function drawBlock(block, design) {
  const roof = drawRoof(block, design);
  return [
    ...drawBase(block, design.sketchStyle),
    ...roof.behind,
    ...drawWalls(block, roof.gable, design),
    ...(block.isWing ? [] : drawTerraces(block, design.sketchStyle)),
    ...roof.inFront,
  ];
}

/** Returns the smallest frame of `aspectRatio` that holds `layers` with `margin` metres on each side. */
function fitFrame(layers, margin, aspectRatio) {
  const points = layers.flatMap((layer) => layer.polygons.flat());
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, right, top] = [Math.min(...xs) - margin, Math.max(...xs) + margin, Math.min(...ys) - margin / 2];
  const bottom = Math.min(FOREGROUND_HEIGHT, 1.4 + margin);
  const height = Math.max(bottom - top, (right - left) / aspectRatio);
  const width = height * aspectRatio;
  return { left: (left + right - width) / 2, top: bottom - height + (height - (bottom - top)) * 0.25, width, height };
}

/**
 * Returns an illustration of `house` as `{ frame, layers }`; geometry.js describes a layer. `lighting` is a key of
 * LIGHTINGS. An `isCloseUp` sketch has a narrow margin, for a thumbnail.
 */
export function drawHouseSketch(
  house,
  { lighting = 'midday', isCloseUp = false, aspectRatio = PICTURE_ASPECT_RATIO } = {},
) {
  const design = {
    roofType: house.roofType,
    wallColor: WALL_COLORS[house.wallColor],
    roofColor: ROOF_COLORS[house.roofColor],
    sketchStyle: SKETCH_STYLES[house.style],
    lighting: LIGHTINGS[lighting],
  };
  const blocks = layOutBlocks(house, design.sketchStyle);
  const building = [...drawBlock(blocks.wing, design), ...drawBlock(blocks.main, design)];
  const frame = fitFrame(building, isCloseUp ? 0.7 : 3, aspectRatio);
  const layers = [...drawBackground(frame, blocks, design), ...building, ...drawGarden(blocks, design)];
  return { frame, layers: layers.filter((layer) => layer.polygons.length > 0) };
}
