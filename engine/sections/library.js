import {
  ANGLES,
  CHANNELS,
  H_SHAPES,
  I_SHAPES,
  LIGHT_GAUGE_CHANNELS,
  LIPPED_CHANNELS,
  PIPES,
  TUBES,
} from './catalog.js';
import {
  createLippedChannel,
  createPairedLippedChannels,
  traceLippedChannel,
  tracePairedLippedChannels,
} from './lippedChannels.js';
import {
  traceAngle,
  traceChannel,
  traceDoubleAngle,
  traceIShape,
  tracePipe,
  traceRectangularTube,
} from './outlines.js';
import {
  createAngle,
  createChannel,
  createDoubleAngle,
  createPipe,
  createRectangularTube,
  createRolledIShape,
} from './shapes.js';

/** In kg/m³. */
export const STEEL_DENSITY = 7850;

/** The length in m in which sections are sold. */
export const STOCK_LENGTH = 6;

/** The gusset thickness in mm, which is also the gap of a double angle. */
export const GUSSET_THICKNESS = 10;

// AISC 360-16 B4.2: the design wall thickness of a welded hollow section is 0.93 of the nominal thickness.
const DESIGN_WALL_FACTOR = 0.93;

function toFlangedDimensions([d, bf, tw, tf]) {
  return { d, bf, tw, tf };
}

/** Converts the tabulated columns of a catalogue row from cm to mm. */
function toTabulatedProperties(row) {
  const [A, Ix, Iy, Sx, Sy, centroidX = 0] = row.slice(4);
  return { A: A * 1e2, Ix: Ix * 1e4, Iy: Iy * 1e4, Sx: Sx * 1e3, Sy: Sy * 1e3, centroidX: centroidX * 10 };
}

function toAngleDimensions([longLeg, shortLeg, t, rootRadius, toeRadius]) {
  return { longLeg, shortLeg, t, rootRadius, toeRadius };
}

const LIPPED_CHANNEL_FAMILY = {
  rows: LIPPED_CHANNELS,
  getPrefix: () => 'C',
  sizeCount: 4,
  toDimensions: ([depth, width, lip, t]) => ({ depth, width, lip, t }),
  create: createLippedChannel,
  trace: traceLippedChannel,
};

export const COLD_FORMED_FAMILIES = ['lippedChannel', 'pairedLippedChannel', 'lightGauge'];

// `sizeCount` leading numbers of a row form the designation. `create` and `trace` take `toDimensions(row)`.
const FAMILIES = {
  tube: {
    rows: TUBES,
    getPrefix: ([depth, width]) => (depth === width ? 'SHS' : 'RHS'),
    sizeCount: 3,
    isHollow: true,
    toDimensions: ([depth, width, t]) => ({ depth, width, t }),
    create: createRectangularTube,
    trace: traceRectangularTube,
  },
  pipe: {
    rows: PIPES,
    getPrefix: () => 'CHS',
    sizeCount: 2,
    isHollow: true,
    toDimensions: ([outsideDiameter, t]) => ({ outsideDiameter, t }),
    create: createPipe,
    trace: tracePipe,
  },
  angle: {
    rows: ANGLES,
    getPrefix: () => 'L',
    sizeCount: 3,
    toDimensions: toAngleDimensions,
    create: createAngle,
    trace: traceAngle,
  },
  doubleAngle: {
    rows: ANGLES,
    getPrefix: () => '2L',
    sizeCount: 3,
    toDimensions: toAngleDimensions,
    create: (dimensions) => createDoubleAngle(dimensions, GUSSET_THICKNESS),
    trace: (dimensions) => traceDoubleAngle(dimensions, GUSSET_THICKNESS),
  },
  channel: {
    rows: CHANNELS,
    getPrefix: () => 'CH',
    sizeCount: 4,
    toDimensions: toFlangedDimensions,
    create: (dimensions, row) => createChannel(dimensions, toTabulatedProperties(row)),
    trace: traceChannel,
  },
  h: {
    rows: H_SHAPES,
    getPrefix: () => 'H',
    sizeCount: 4,
    toDimensions: (row) => ({ ...toFlangedDimensions(row), rootRadius: row[4] }),
    create: (dimensions) => createRolledIShape(dimensions),
    trace: traceIShape,
  },
  i: {
    rows: I_SHAPES,
    getPrefix: () => 'I',
    sizeCount: 4,
    toDimensions: toFlangedDimensions,
    create: (dimensions, row) => createRolledIShape(dimensions, toTabulatedProperties(row)),
    trace: traceIShape,
  },
  lippedChannel: LIPPED_CHANNEL_FAMILY,
  pairedLippedChannel: {
    ...LIPPED_CHANNEL_FAMILY,
    getPrefix: () => '2C',
    create: createPairedLippedChannels,
    trace: tracePairedLippedChannels,
  },
  lightGauge: { ...LIPPED_CHANNEL_FAMILY, rows: LIGHT_GAUGE_CHANNELS },
};

const ENTRIES = new Map(
  Object.entries(FAMILIES).flatMap(([family, { rows, getPrefix, sizeCount }]) =>
    rows.map((row) => [`${getPrefix(row)}-${row.slice(0, sizeCount).join('x')}`, { family, row }]),
  ),
);
const sectionCache = new Map();

function getEntry(sectionId) {
  const entry = ENTRIES.get(sectionId);
  if (!entry) throw new RangeError(`The section library has no sectionId ${sectionId}.`);
  return entry;
}

/** Returns the ids of the sections in `families`, in catalogue order. */
export function listSectionIds(families) {
  return [...ENTRIES].filter(([, entry]) => families.includes(entry.family)).map(([sectionId]) => sectionId);
}

/** Converts an id such as `SHS-75x75x2.3` to its display name. */
export function formatSectionName(sectionId) {
  return sectionId.replace('-', ' ').replaceAll('x', '×');
}

/**
 * Returns the design properties of a section in mm, with `mass` in kg/m. `nominal` holds the properties at the nominal
 * wall thickness, which differ from the design properties for hollow sections only.
 */
export function getSection(sectionId) {
  if (!sectionCache.has(sectionId)) {
    const { family, row } = getEntry(sectionId);
    const { toDimensions, create, isHollow } = FAMILIES[family];
    const dimensions = toDimensions(row);
    const nominal = create(dimensions, row);
    const design = isHollow ? create({ ...dimensions, t: DESIGN_WALL_FACTOR * dimensions.t }) : nominal;
    const mass = (nominal.A * STEEL_DENSITY) / 1e6;
    sectionCache.set(sectionId, { ...design, id: sectionId, family, mass, nominal });
  }
  return sectionCache.get(sectionId);
}

export function getSectionOutline(sectionId) {
  const { family, row } = getEntry(sectionId);
  return FAMILIES[family].trace(FAMILIES[family].toDimensions(row));
}
