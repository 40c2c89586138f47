import {
  createEllipse,
  createGroundRectangle,
  createLayer,
  createRectangle,
  divideRange,
  mixColors,
  projectLayer,
  projectPoint,
} from './geometry.js';

const LEAF_COLORS = ['#3F7D4E', '#559659', '#74AF68'];
const TRUNK_COLOR = '#7A5C43';

export const LIGHTINGS = {
  morning: { skyColors: ['#A9D3F2', '#FDF1DC'], glassColor: '#9CC9E3', lawnColor: '#A9CC84' },
  midday: { skyColors: ['#8EC5F0', '#EAF6FD'], glassColor: '#8FC1E0', lawnColor: '#9CC67B' },
  sunset: { skyColors: ['#8FA3D6', '#FFD3A1'], glassColor: '#FFD68A', lawnColor: '#8DB06E' },
};

// A cluster is a list of circles [x, y, radius], in multiples of its size.
const CLUSTERS = {
  cloud: [
    [-1, 0.1, 0.5],
    [-0.35, -0.25, 0.75],
    [0.5, -0.05, 0.62],
    [1.15, 0.17, 0.42],
  ],
  crown: [
    [-0.55, 0.2, 0.55],
    [0.55, 0.22, 0.55],
    [0, 0.2, 0.6],
    [-0.25, -0.35, 0.58],
    [0.3, -0.3, 0.52],
  ],
};

function createCluster(name, x, y, sizeX, sizeY = sizeX) {
  return CLUSTERS[name].map(([offsetX, offsetY, radius]) =>
    createEllipse(x + offsetX * sizeX, y + offsetY * sizeY, radius * sizeX, radius * sizeY),
  );
}

function drawCrown(x, y, size) {
  return LEAF_COLORS.map((color, index) =>
    createLayer(
      color,
      createCluster('crown', x - index * size * 0.13, y - index * size * 0.15, size * (1 - index * 0.26)),
    ),
  );
}

function drawBroadleaf(x, y, height) {
  const trunk = createRectangle(x - height * 0.025, y, x + height * 0.025, y - height * 0.5);
  return [createLayer(TRUNK_COLOR, [trunk]), ...drawCrown(x, y - height * 0.66, height * 0.34)];
}

function drawPine(x, y, height) {
  const listTiers = (side) =>
    [0.12, 0.36, 0.58].map((base) => [
      [x, y - height * base],
      [x + side * height * (0.26 - base * 0.2), y - height * base],
      [x, y - height * (base + 0.44)],
    ]);
  const trunk = createRectangle(x - 0.14, y, x + 0.14, y - height * 0.2);
  return [
    createLayer(TRUNK_COLOR, [trunk]),
    createLayer('#4C8A62', listTiers(-1)),
    createLayer('#356C4F', listTiers(1)),
  ];
}

function createFrond(x, y, angle, length) {
  const getPoint = (fraction, side) => [
    x + Math.cos(angle) * length * fraction + side * Math.sin(angle) * Math.sin(Math.PI * fraction) * length * 0.1,
    y -
      length * (Math.sin(angle) * fraction - 0.5 * fraction ** 2) +
      side * Math.cos(angle) * Math.sin(Math.PI * fraction) * length * 0.1,
  ];
  const fractions = divideRange(0, 1, 0.1);
  return [
    ...fractions.map((fraction) => getPoint(fraction, 1)),
    ...fractions.map((fraction) => getPoint(1 - fraction, -1)),
  ];
}

function drawPalm(x, y, height) {
  const getTrunkPoint = (fraction, side) => [
    x + 0.7 * fraction ** 2 + side * (0.19 - 0.08 * fraction),
    y - height * 0.85 * fraction,
  ];
  const fractions = divideRange(0, 1, 0.125);
  const trunk = [
    ...fractions.map((fraction) => getTrunkPoint(fraction, 1)),
    ...fractions.map((fraction) => getTrunkPoint(1 - fraction, -1)),
  ];
  const listFronds = (angles) => angles.map((angle) => createFrond(...getTrunkPoint(1, 0), angle, height * 0.36));
  return [
    createLayer('#9A7B5A', [trunk]),
    createLayer(LEAF_COLORS[0], listFronds([-0.35, 0.55, 1.3, 2.2, 3.05])),
    createLayer(LEAF_COLORS[1], listFronds([0.1, 0.95, 1.8, 2.6, 3.5])),
  ];
}

const TREES = { broadleaf: drawBroadleaf, pine: drawPine, palm: drawPalm };

function drawSky({ left, top, width, height }, horizon, [upperColor, lowerColor]) {
  const bands = divideRange(0, 1, 1 / 20).map((fraction) =>
    createLayer(mixColors(upperColor, lowerColor, fraction), [
      createRectangle(left, top + (horizon - top) * fraction * 0.85, left + width, top + height),
    ]),
  );
  const clouds = [
    ...createCluster('cloud', left + width * 0.17, top + height * 0.2, width * 0.06, width * 0.032),
    ...createCluster('cloud', left + width * 0.86, top + height * 0.12, width * 0.045, width * 0.024),
  ];
  return [...bands, createLayer('#FFFFFF', clouds, 0.8)];
}

/** Returns the sky, the ground and the trees behind the house. `frame` is the projected area of the picture. */
export function drawBackground(frame, { main, wing }, { sketchStyle, lighting }) {
  const { left, top, width, height } = frame;
  const horizon = -2.6;
  const treeLine = divideRange(0, 1, 1 / 9).flatMap((fraction, index) =>
    createCluster('crown', left + width * fraction, horizon - 0.3, width * (0.055 + 0.014 * (index % 3))),
  );
  const pavers = divideRange(2.6, 20, 1.25).map((z) => createGroundRectangle(0.3, -z - 0.95, 2.4, -z));
  const shadows = [main, wing].map((block) =>
    createGroundRectangle(block.left, block.front - 0.5, block.right + 2.6, block.back + 1),
  );
  const drawTree = TREES[sketchStyle.treeType];
  return [
    ...drawSky(frame, horizon, lighting.skyColors),
    createLayer(mixColors(lighting.skyColors[1], LEAF_COLORS[1], 0.42), treeLine),
    createLayer(lighting.lawnColor, [createRectangle(left, horizon, left + width, top + height)]),
    createLayer(
      '#2F6B3C',
      [createEllipse(left + width * 0.85, top + height * 1.04, width * 0.55, height * 0.12)],
      0.12,
    ),
    projectLayer('#1B3A2A', shadows, 0.2),
    projectLayer('#ECE6DA', pavers),
    ...drawTree(...projectPoint([wing.left - 3.2, 0, 5]), 8),
    ...drawTree(...projectPoint([main.right + 2.6, 0, main.back + 1]), 8.6),
  ];
}

/** Returns the pool and the plants in front of the house. */
export function drawGarden({ main, wing }, { sketchStyle }) {
  const createPool = (margin) => createGroundRectangle(4 - margin, -7 - margin, main.right + 3 + margin, -3.4 + margin);
  const pool = [
    projectLayer('#F3EEE3', [createPool(0.55)]),
    projectLayer('#55BBD8', [createPool(0)]),
    projectLayer('#8AD6E8', [createPool(-0.7)]),
  ];
  const shrubs = [
    [wing.left - 0.2, wing.front - 1, 0.85],
    [wing.left + 1.3, wing.front - 1.6, 0.55],
    [main.left - 1, main.front - 1.6, 0.65],
    [main.right + 1.2, main.front + 4.5, 0.8],
    [main.right + 1.1, main.front + 1.6, 0.6],
  ];
  return [
    ...(sketchStyle.hasPool ? pool : []),
    ...shrubs.flatMap(([x, z, size]) => drawCrown(...projectPoint([x, size * 0.7, z]), size)),
  ];
}
