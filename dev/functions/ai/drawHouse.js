import { createLayer, createRectangle } from '@saoek/engine/house/geometry.js';
import { drawHouseSketch } from '@saoek/engine/house/sketch.js';
import { rasterizeLayers } from './rasterizeLayers.js';

const SIZE = { width: 1200, height: 800 };
const DOT_SIZE = 4;
const LABEL_DOTS = [
  '.### ##### .##. #..# ###. ... # #..#',
  '#... ..#.. #..# ##.# #..# ... # ##.#',
  '.##. ..#.. #### #.## #..# ### # #.##',
  '...# ..#.. #..# #..# #..# ... # #..#',
  '###. ..#.. #..# #..# ###. ... # #..#',
];

/** Writes "STAND-IN" in the top left corner. */
function drawLabel() {
  const createBlock = (column, row, columnCount, rowCount) =>
    createRectangle(...[column, row, column + columnCount, row + rowCount].map((dots) => 36 + dots * DOT_SIZE));
  const dots = LABEL_DOTS.flatMap((line, row) =>
    [...line].flatMap((character, column) => (character === '#' ? [createBlock(column, row, 1, 1)] : [])),
  );
  return [
    createLayer('#0F1B2D', [createBlock(-3, -3, LABEL_DOTS[0].length + 6, 11)], 0.55),
    createLayer('#FFFFFF', dots),
  ];
}

/** Returns a PNG of the house that the last line of `prompt` describes. It ignores the note. */
export function drawHouse(prompt) {
  const { lighting, viewpoint, ...house } = JSON.parse(prompt.split('\n').at(-1));
  const { frame, layers } = drawHouseSketch(house, { lighting });
  const scale = SIZE.width / frame.width;
  const toPixel = ([x, y]) => {
    const offset = (x - frame.left) * scale;
    return [viewpoint === 'frontLeft' ? SIZE.width - offset : offset, (y - frame.top) * scale];
  };
  const pixelLayers = layers.map((layer) => ({
    ...layer,
    polygons: layer.polygons.map((polygon) => polygon.map(toPixel)),
  }));
  return rasterizeLayers([...pixelLayers, ...drawLabel()], SIZE);
}
