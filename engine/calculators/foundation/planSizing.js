// Chooses the plan of a footing at a given thickness. A `trial` is `{ inputs, footing, column, longAxis, profile,
// loads, extraEdge }`. A plan has its `size` in mm, its `pileLayout` if any, and the `checks` and `subject` that justify it.
import { clamp, createRange, findMaximumBy, MM_PER_M, roundUp } from '../../utils/numbers.js';
import { OTHER_AXIS } from './grid.js';
import { MAXIMUM_PILE_COUNT } from './inputs.js';
import { doChecksPass, evaluateChecks, getLargestRatio } from './outcomes.js';
import { getGroupExtent, MINIMUM_SPACING_RATIO, PILE_CHECKS } from './pileChecks.js';
import { createPileGroup, layOutPiles } from './pileGroup.js';
import { getGrossCapacity, getRequiredArea, SOIL_CHECKS } from './soilChecks.js';

const SIZE_STEP = 100;
const CAP_SIZE_STEP = 50;
const MAXIMUM_SIZE = 8000;
const RECTANGLE_RATIO = 1.5;
const SPACING_RATIOS = [MINIMUM_SPACING_RATIO, 4, 5];

// The projection beyond the column, in mm, that holds a hooked DB12 of any grade and its cover.
const HOOK_PROJECTION = 270;
const UNSTRESSED_PROJECTION = 100;

export function toMetres({ x, y }) {
  return { x: x / MM_PER_M, y: y / MM_PER_M };
}

/** Returns the first multiple of SIZE_STEP from `start` that passes, by doubling and then halving the stride. */
function findSmallestSide(start, doesPass) {
  let failing = start - SIZE_STEP;
  let passing = start;
  for (let stride = SIZE_STEP; !doesPass(passing); stride *= 2) {
    if (passing >= MAXIMUM_SIZE) return null;
    failing = passing;
    passing = Math.min(MAXIMUM_SIZE, passing + stride);
  }
  while (passing - failing > SIZE_STEP) {
    const middle = roundUp((passing + failing) / 2, SIZE_STEP);
    if (doesPass(middle)) passing = middle;
    else failing = middle;
  }
  return passing;
}

/** Returns the smallest spread footing that the soil accepts, or the largest one offered if it accepts none. */
export function sizeSpreadPlan({ inputs, footing, column, longAxis, profile, loads }, previousPlan) {
  const lockedSize = { x: footing.locks.sizeX, y: footing.locks.sizeY };
  const isSquare = footing.type === 'square' && !lockedSize.x && !lockedSize.y;
  const isRectangle = footing.type === 'rectangular' && !lockedSize.x && !lockedSize.y;

  function getLength(axis, side) {
    const columnSize = isSquare ? Math.max(column.x, column.y) : column[axis];
    const length = isRectangle && axis === longAxis ? RECTANGLE_RATIO * side : side;
    return lockedSize[axis] ?? roundUp(Math.max(length, columnSize + 2 * HOOK_PROJECTION), SIZE_STEP);
  }

  function createPlan(side) {
    const size = { x: getLength('x', side), y: getLength('y', side) };
    return { side, size, checks: SOIL_CHECKS, subject: { inputs, profile, loads, size: toMetres(size) } };
  }

  function estimateSide() {
    if (!isSquare) return SIZE_STEP;
    const { columnLoad, overburden } = findMaximumBy(loads.service, (load) => load.columnLoad);
    const { area } = getRequiredArea(Math.max(0, columnLoad), getGrossCapacity(inputs, profile.baseDepth), overburden);
    return Math.min(MAXIMUM_SIZE, roundUp(Math.sqrt(area) * MM_PER_M, SIZE_STEP));
  }

  if (lockedSize.x && lockedSize.y) return createPlan(0);
  const start = previousPlan?.side ?? estimateSide();
  return createPlan(
    findSmallestSide(start, (side) => doChecksPass(SOIL_CHECKS, createPlan(side).subject)) ?? MAXIMUM_SIZE,
  );
}

function createPilePlan({ inputs, footing, column, longAxis, loads, extraEdge }, count, spacing) {
  const centres = layOutPiles(count, spacing, longAxis);

  function getLength(axis) {
    const extent = getGroupExtent(centres, axis);
    const projection = extent > 0 ? HOOK_PROJECTION : UNSTRESSED_PROJECTION;
    return roundUp(
      Math.max(2 * (extent + inputs.pileSize), column[axis] + 2 * projection) + 2 * extraEdge,
      CAP_SIZE_STEP,
    );
  }

  const size = { x: footing.locks.sizeX ?? getLength('x'), y: footing.locks.sizeY ?? getLength('y') };
  const subject = { inputs, loads, spacing, size: toMetres(size), group: createPileGroup(centres.map(toMetres)) };
  return { size, pileLayout: { count, spacing, longAxis }, checks: PILE_CHECKS, subject };
}

/**
 * Lists the pile counts worth trying. An applied moment is never left to a tie beam, which is not checked, nor put on
 * three piles, which would give mirrored columns different caps. Only a locked count does either.
 */
function listPileCounts({ inputs, longAxis, loads }) {
  const hasMoment = (axis) => loads.service.some((load) => (axis === 'x' ? load.momentX : load.momentY) !== 0);
  const heaviestLoad = Math.max(...loads.service.map((load) => load.columnLoad));
  const leastCount = clamp(Math.ceil(heaviestLoad / inputs.pileCompression), 1, MAXIMUM_PILE_COUNT);
  const excludedCounts = [
    ...(hasMoment(longAxis) ? [1, 3] : []),
    ...(hasMoment(OTHER_AXIS[longAxis]) ? [1, 2, 3] : []),
  ];
  return createRange(MAXIMUM_PILE_COUNT + 1).filter((count) => count >= leastCount && !excludedCounts.includes(count));
}

/** Returns the cap with the fewest piles at the closest spacing that passes, or else the one closest to passing. */
export function sizePilePlan(trial) {
  const { pileCount, pileSpacing } = trial.footing.locks;
  const counts = pileCount ? [pileCount] : listPileCounts(trial);
  const spacings = pileSpacing
    ? [pileSpacing]
    : SPACING_RATIOS.map((ratio) => roundUp(ratio * trial.inputs.pileSize, CAP_SIZE_STEP));
  const failedPlans = [];
  for (const spacing of spacings) {
    for (const count of counts) {
      const plan = createPilePlan(trial, count, spacing);
      if (doChecksPass(PILE_CHECKS, plan.subject)) return plan;
      failedPlans.push(plan);
    }
  }
  return findMaximumBy(failedPlans, (plan) => -getLargestRatio(evaluateChecks(PILE_CHECKS, plan.subject)));
}
