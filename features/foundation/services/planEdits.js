// Edits of a foundation's draft `values`. Each returns the new values. A point is `{ xIndex, yIndex }`.
import { formatPointId } from '@saoek/engine/calculators/foundation/grid.js';
import { createFooting, MAXIMUM_BAY_COUNT, SPACING_LIMITS } from '@saoek/engine/calculators/foundation/inputs.js';
import { createRange } from '@saoek/engine/utils/numbers.js';

const DEFAULT_SPACING = 4;
const DEFAULT_COLUMN_SIZE = 250;

// Every grid point is drawn and can be tapped, so their number is limited.
const MAXIMUM_POINT_COUNT = 600;

export function listGridPoints({ spacingsX, spacingsY }) {
  return createRange(spacingsY.length + 1).flatMap((yIndex) =>
    createRange(spacingsX.length + 1).map((xIndex) => ({ xIndex, yIndex })),
  );
}

export function listEmptyPoints(values) {
  const occupiedIds = new Set(values.footings.map(formatPointId));
  return listGridPoints(values).filter((point) => !occupiedIds.has(formatPointId(point)));
}

/** Fills the empty `points`. New footings copy `template`, unless its loads are imported: those belong to its column. */
export function placeFootings(values, points, template) {
  const isCopyable = template && template.loadSetIndex === undefined;
  const occupiedIds = new Set(values.footings.map(formatPointId));
  const placed = points
    .filter((point) => !occupiedIds.has(formatPointId(point)))
    .map((point) =>
      isCopyable ? { ...template, ...point } : { ...createFooting(point), type: template?.type ?? 'square' },
    );
  const footings = [...values.footings, ...placed].sort(
    (first, second) => first.yIndex - second.yIndex || first.xIndex - second.xIndex,
  );
  return { ...values, footings };
}

export function removeFootings(values, pointIds) {
  return { ...values, footings: values.footings.filter((footing) => !pointIds.includes(formatPointId(footing))) };
}

/** Gives each footing of `pointIds` the locks `getLocks(pointId)`. */
export function setFootingLocks(values, pointIds, getLocks) {
  const footings = values.footings.map((footing) => {
    const pointId = formatPointId(footing);
    return pointIds.includes(pointId) ? { ...footing, locks: getLocks(pointId) } : footing;
  });
  return { ...values, footings };
}

/** `name` is `spacingsX` or `spacingsY`. */
export function canAddGridLine(values, name) {
  const crossingLineCount = values[name === 'spacingsX' ? 'spacingsY' : 'spacingsX'].length + 1;
  return (
    values[name].length < MAXIMUM_BAY_COUNT && (values[name].length + 2) * crossingLineCount <= MAXIMUM_POINT_COUNT
  );
}

export function addGridLine(values, name) {
  return { ...values, [name]: [...values[name], values[name].at(-1) ?? DEFAULT_SPACING] };
}

/** Removes the last line, and the footings on it. */
export function removeGridLine(values, name) {
  const indexName = name === 'spacingsX' ? 'xIndex' : 'yIndex';
  const footings = values.footings.filter((footing) => footing[indexName] < values[name].length);
  return { ...values, [name]: values[name].slice(0, -1), footings };
}

/** Returns the draft's grid and footings with a nominal size in place of each half-typed one. */
export function toDrawableLayout({ spacingsX, spacingsY, footings }) {
  const readSpacing = (value) =>
    value >= SPACING_LIMITS.minimum && value <= SPACING_LIMITS.maximum ? value : DEFAULT_SPACING;
  const readColumnSize = (value) => (value > 0 && value <= 2000 ? value : DEFAULT_COLUMN_SIZE);
  return {
    spacingsX: spacingsX.map(readSpacing),
    spacingsY: spacingsY.map(readSpacing),
    footings: footings.map(({ xIndex, yIndex, columnSizeX, columnSizeY }) => ({
      xIndex,
      yIndex,
      columnSizeX: readColumnSize(columnSizeX),
      columnSizeY: readColumnSize(columnSizeY),
    })),
  };
}
