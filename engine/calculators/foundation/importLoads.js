// Lays out a foundation under a source project, which is `{ id, tool, result }`.
import { roundTo, roundUp } from '../../utils/numbers.js';
import { InvalidInputsError } from '../../validation.js';
import { calculateFoundation } from './calculate.js';
import { designDowels } from './dowels.js';
import { createFooting, MAXIMUM_BAY_COUNT, MAXIMUM_FOOTING_COUNT, SPACING_LIMITS } from './inputs.js';
import { createLoadCombiner, getProfile, transferLoad } from './loads.js';
import { getMaterials } from './materials.js';
import { listSourceSupports } from './sourceLoads.js';

const MINIMUM_PEDESTAL_SIZE = 250;
const MAXIMUM_PEDESTAL_SIZE = 2000;
const PEDESTAL_STEP = 50;
const BASE_PLATE_MARGIN = 100;

// A pedestal grows until its dowels are no larger than this, in mm, since larger ones need a thick footing.
const PREFERRED_DOWEL_DIAMETER = 16;

// A spread footing with a longer side than this, in mm, is replaced by piles.
const MAXIMUM_PRACTICAL_SIZE = 2500;

/** Returns a short text that changes whenever the source's inputs or the engine's version do. */
export function getSourceFingerprint({ engineVersion, inputs }) {
  const text = JSON.stringify(inputs);
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return `${engineVersion}-${text.length}-${(hash >>> 0).toString(36)}`;
}

function listLinePositions(supports, axis) {
  return [...new Set(supports.map((support) => support[axis]))].sort((first, second) => first - second);
}

function toSpacings(positions) {
  return positions.slice(1).map((position, index) => roundTo(position - positions[index], 3));
}

function assertImportable(supports, spacingsX, spacingsY) {
  const throwIssue = (key, values) => {
    throw new InvalidInputsError([{ path: 'footings', key, values }]);
  };
  if (supports.length === 0) throwIssue('noReactions', {});
  if (supports.length > MAXIMUM_FOOTING_COUNT) throwIssue('tooManyFootings', { maximum: MAXIMUM_FOOTING_COUNT });
  if (Math.max(spacingsX.length, spacingsY.length) > MAXIMUM_BAY_COUNT)
    throwIssue('tooManyBays', { maximum: MAXIMUM_BAY_COUNT });
  if (Math.min(...spacingsX, ...spacingsY) < SPACING_LIMITS.minimum) throwIssue('columnsTooClose', SPACING_LIMITS);
}

/** Returns the pedestal side, in mm, that the column itself needs. */
function getMinimumPedestalSize({ tool, result }, columns) {
  if (tool === 'truss') return columns.size;
  if (tool !== 'peb') return MINIMUM_PEDESTAL_SIZE;
  const { startWebDepth, segments } = result.inputs.column;
  const columnSize = Math.max(startWebDepth + 2 * segments[0].flangeThickness, segments[0].flangeWidth);
  return Math.min(MAXIMUM_PEDESTAL_SIZE, roundUp(columnSize + BASE_PLATE_MARGIN, PEDESTAL_STEP));
}

/** Returns the smallest square pedestal from `minimumSize` that transfers the loads of `footing` with ordinary dowels. */
function selectPedestalSize(inputs, footing, minimumSize) {
  const loads = createLoadCombiner(inputs)(footing);
  let size = minimumSize;
  while (size + PEDESTAL_STEP <= MAXIMUM_PEDESTAL_SIZE && !doesPedestalSuffice(inputs, size, loads))
    size += PEDESTAL_STEP;
  return size;
}

function doesPedestalSuffice(inputs, size, { strength }) {
  const column = { x: size, y: size };
  // The thinnest footing has the tallest pedestal, and so the largest moment.
  const profile = getProfile(inputs, column, 0);
  const loads = strength.map((load) => transferLoad(load, profile));
  const slab = { column, size: column, thickness: 0, loads, materials: getMaterials(inputs) };
  return designDowels(slab).diameter <= PREFERRED_DOWEL_DIAMETER;
}

/**
 * Returns `inputs` with the grid, footings and unfactored loads of `source`. When `inputs` is already linked to that
 * project, each footing that remains keeps its type, locks and typed loads, and its pedestal never shrinks. `columns`
 * describes the columns under a truss. Throws InvalidInputsError for a source that the grid cannot hold.
 */
export function importLoads(inputs, source, columns = null) {
  const { loadCases, supports } = listSourceSupports(source.tool, source.result, columns);
  const [xs, ys] = [listLinePositions(supports, 'x'), listLinePositions(supports, 'y')];
  const [spacingsX, spacingsY] = [toSpacings(xs), toSpacings(ys)];
  assertImportable(supports, spacingsX, spacingsY);

  const loadSetKeys = supports.map(({ loadSet }) => JSON.stringify(loadSet));
  const distinctKeys = [...new Set(loadSetKeys)];
  const link = {
    projectId: source.id,
    tool: source.tool,
    fingerprint: getSourceFingerprint(source.result),
    columns,
    loadCases,
    loadSets: distinctKeys.map((key) => JSON.parse(key)),
  };
  const loads = { dead: {}, live: {}, wind: {} };
  const minimumSize = getMinimumPedestalSize(source, columns);
  const pedestalSizes = distinctKeys.map((_, loadSetIndex) =>
    selectPedestalSize({ ...inputs, link }, { loads, loadSetIndex }, minimumSize),
  );

  const previousFootings = inputs.link?.projectId === source.id ? inputs.footings : [];
  const footings = supports.map(({ x, y }, index) => {
    const point = { xIndex: xs.indexOf(x), yIndex: ys.indexOf(y) };
    const loadSetIndex = distinctKeys.indexOf(loadSetKeys[index]);
    const previous = previousFootings.find(({ xIndex, yIndex }) => xIndex === point.xIndex && yIndex === point.yIndex);
    const footing = previous ?? { ...createFooting(point), type: previousFootings[0]?.type ?? 'square', loads };
    const columnSizeX = Math.max(footing.columnSizeX, pedestalSizes[loadSetIndex]);
    const columnSizeY = Math.max(footing.columnSizeY, pedestalSizes[loadSetIndex]);
    return { ...footing, columnSizeX, columnSizeY, loadSetIndex };
  });
  const addedFootings = previousFootings.filter(
    ({ xIndex, yIndex, loadSetIndex }) =>
      loadSetIndex === undefined &&
      xIndex < xs.length &&
      yIndex < ys.length &&
      !footings.some((footing) => footing.xIndex === xIndex && footing.yIndex === yIndex),
  );
  const { combinationSet } = source.result.inputs;
  return { ...inputs, spacingsX, spacingsY, footings: [...footings, ...addedFootings], link, combinationSet };
}

/** Returns `inputs` on spread footings when those pass at a practical size or when only they pass; else on piles. */
export function selectFootingType(inputs) {
  const withType = (type) => ({ ...inputs, footings: inputs.footings.map((footing) => ({ ...footing, type })) });
  const doesPass = ({ checks }) => checks.every((check) => check.pass);
  const spread = calculateFoundation(withType('square'));
  if (!doesPass(spread)) return withType('pile');
  const isPractical = spread.types.every(({ sizeX }) => sizeX <= MAXIMUM_PRACTICAL_SIZE);
  return withType(isPractical || !doesPass(calculateFoundation(withType('pile'))) ? 'square' : 'pile');
}
