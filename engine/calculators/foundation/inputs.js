import { z } from 'zod';
import { COMBINATION_SETS } from '../../loads/combinations.js';
import { addIssue, defineInteger, defineNumber } from '../../validation.js';
import { getMaximumDowelCount } from './dowels.js';
import { AXES, formatPointId } from './grid.js';
import { BAR_DIAMETERS, CONCRETE_GRADES, REBAR_GRADES } from './materials.js';

export const FOOTING_TYPES = ['square', 'rectangular', 'pile'];
export const PILE_TYPES = ['i', 'square', 'spun', 'bored'];
export const PRESSURE_BASES = ['net', 'gross'];
export const LOAD_COMPONENTS = ['axial', 'shearX', 'shearY', 'momentX', 'momentY'];
export const MAXIMUM_FOOTING_COUNT = 150;
export const MAXIMUM_BAY_COUNT = 75;
export const MAXIMUM_PILE_COUNT = 9;
export const SPACING_LIMITS = { minimum: 0.3, maximum: 100 };

/** The net allowable pressure without a soil report, in kPa. */
export const ASSUMED_SOIL_CAPACITY = 20;

// Forces on the footing at ground level, in kN and kN·m; an omitted component is zero. `axial` is positive in
// compression. `momentX` acts along X: like a positive `shearX`, it raises the pressure on the positive X side.
const loadComponent = defineNumber(-20000, 20000).optional();
const load = z.object(Object.fromEntries(LOAD_COMPONENTS.map((name) => [name, loadComponent])));
const footingSize = defineNumber(400, 10000).optional();
const barDiameter = z.literal(BAR_DIAMETERS).optional();
const barCount = defineInteger(2, 150).optional();

// Dimensions are in mm. The design chooses each value that `locks` omits.
const footingSchema = z.object({
  xIndex: defineInteger(0, MAXIMUM_BAY_COUNT),
  yIndex: defineInteger(0, MAXIMUM_BAY_COUNT),
  type: z.enum(FOOTING_TYPES),
  columnSizeX: defineNumber(200, 2000),
  columnSizeY: defineNumber(200, 2000),
  loads: z.object({ dead: load, live: load, wind: load }),
  loadSetIndex: z.number().int().nonnegative().optional(),
  locks: z.object({
    sizeX: footingSize,
    sizeY: footingSize,
    thickness: defineNumber(200, 2500).optional(),
    longAxis: z.enum(AXES).optional(),
    pileCount: defineInteger(1, MAXIMUM_PILE_COUNT).optional(),
    pileSpacing: defineNumber(300, 5000).optional(),
    barDiameter,
    barCountX: barCount,
    barCountY: barCount,
    topBarDiameter: barDiameter,
    topBarCountX: barCount,
    topBarCountY: barCount,
    dowelDiameter: barDiameter,
    dowelCount: z.number().optional(),
  }),
});

/** The columns under a truss, whose reactions act at the eaves. `size` is in mm and `weight` in kN/m. */
export const trussColumnsSchema = z.object({
  size: defineNumber(200, 2000),
  weight: defineNumber(0, 100),
  hasWalls: z.boolean(),
});

// Imported loads. `loadSets[footing.loadSetIndex][i]` lists the LOAD_COMPONENTS of the case `loadCases[i]`.
const link = z.object({
  projectId: z.string(),
  tool: z.string(),
  fingerprint: z.string(),
  columns: trussColumnsSchema.nullable(),
  loadCases: z.array(z.string()),
  loadSets: z.array(z.array(z.array(z.number()).length(LOAD_COMPONENTS.length))),
});

const spacings = z.array(defineNumber(SPACING_LIMITS.minimum, SPACING_LIMITS.maximum)).max(MAXIMUM_BAY_COUNT);

function refineFootings({ footings, spacingsX, spacingsY, link: loadLink }, context) {
  if (footings.length === 0) addIssue(context, 'footings', 'noFootings');
  if (footings.length > MAXIMUM_FOOTING_COUNT) {
    addIssue(context, 'footings', 'tooManyFootings', { maximum: MAXIMUM_FOOTING_COUNT });
  }
  const pointIds = new Set();
  footings.forEach((footing, index) => {
    const { xIndex, yIndex, loads, loadSetIndex, locks } = footing;
    const pointId = formatPointId(footing);
    const isOnGrid = xIndex <= spacingsX.length && yIndex <= spacingsY.length;
    const hasLoadSet = loadSetIndex === undefined || loadLink?.loadSets[loadSetIndex] !== undefined;
    if (!isOnGrid || !hasLoadSet || pointIds.has(pointId)) addIssue(context, `footings.${index}`, 'invalidValue');
    pointIds.add(pointId);
    // Without this limit, a footing whose loads were left blank would pass under its own weight.
    if (loadSetIndex === undefined && !loads.dead.axial)
      addIssue(context, `footings.${index}.loads.dead.axial`, 'noDeadLoad');
    if (locks.sizeX < footing.columnSizeX) addIssue(context, `footings.${index}.locks.sizeX`, 'smallerThanColumn');
    if (locks.sizeY < footing.columnSizeY) addIssue(context, `footings.${index}.locks.sizeY`, 'smallerThanColumn');
    const { dowelCount } = locks;
    const maximum = getMaximumDowelCount({ x: footing.columnSizeX, y: footing.columnSizeY });
    if (dowelCount !== undefined && !(dowelCount % 4 === 0 && dowelCount >= 4 && dowelCount <= maximum)) {
      addIssue(context, `footings.${index}.locks.dowelCount`, 'dowelCount', { maximum });
    }
  });
}

export const foundationSchema = z
  .object({
    spacingsX: spacings,
    spacingsY: spacings,
    footings: z.array(footingSchema),
    link: link.nullable(),
    hasSoilReport: z.boolean(),
    soilCapacity: defineNumber(5, 2000),
    pressureBasis: z.enum(PRESSURE_BASES),
    depth: defineNumber(0.3, 5),
    soilUnitWeight: defineNumber(8, 24),
    frictionCoefficient: defineNumber(0.1, 0.7),
    passiveCoefficient: defineNumber(0, 4),
    pileType: z.enum(PILE_TYPES),
    pileSize: defineNumber(150, 1000),
    pileLength: defineNumber(2, 70),
    pileCompression: defineNumber(5, 10000),
    pileTension: defineNumber(0, 5000),
    pileLateral: defineNumber(0, 1000),
    concreteGrade: z.enum(Object.keys(CONCRETE_GRADES)),
    rebarGrade: z.enum(Object.keys(REBAR_GRADES)),
    cover: defineNumber(75, 100),
    combinationSet: z.enum(COMBINATION_SETS),
  })
  .superRefine(refineFootings);

/** Returns the footing of a light single-storey column at the grid point `{ xIndex, yIndex }`. */
export function createFooting({ xIndex, yIndex }) {
  return {
    xIndex,
    yIndex,
    type: 'square',
    columnSizeX: 250,
    columnSizeY: 250,
    loads: { dead: { axial: 25 }, live: { axial: 10 }, wind: {} },
    locks: {},
  };
}

export const defaultFoundationInputs = {
  spacingsX: [4, 4],
  spacingsY: [5],
  footings: [0, 1].flatMap((yIndex) => [0, 1, 2].map((xIndex) => createFooting({ xIndex, yIndex }))),
  link: null,
  hasSoilReport: false,
  soilCapacity: ASSUMED_SOIL_CAPACITY,
  pressureBasis: 'net',
  depth: 1,
  soilUnitWeight: 18,
  frictionCoefficient: 0.35,
  passiveCoefficient: 1,
  pileType: 'i',
  pileSize: 260,
  pileLength: 21,
  pileCompression: 300,
  pileTension: 50,
  pileLateral: 15,
  concreteGrade: 'cylinder240',
  rebarGrade: 'SD40',
  cover: 75,
  combinationSet: 'envelope',
};
