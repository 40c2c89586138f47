// Converts the reactions of a truss, PEB or Simple Structure result to unfactored loads on footings.
import { MEMBER_DRAG_COEFFICIENT } from '../../loads/buildingWind.js';
import { createWindCases } from '../../loads/windCases.js';
import { GUST_FACTOR } from '../../loads/windSite.js';
import {
  clamp,
  countIntervals,
  createRange,
  findMaximumBy,
  MM_PER_M,
  roundTo,
  roundUp,
  toRadians,
} from '../../utils/numbers.js';
import { createTrussGeometry } from '../truss/geometry.js';
import { CONCRETE_UNIT_WEIGHT } from './materials.js';

export const SOURCE_TOOLS = ['truss', 'peb', 'simple'];

// The input that holds the frame spacing of a tool whose result covers one frame.
const FRAME_SPACING_INPUTS = { truss: 'trussSpacing', peb: 'baySpacing' };

// CpCg of a column that stands in the open.
const OPEN_COLUMN_COEFFICIENT = MEMBER_DRAG_COEFFICIENT * GUST_FACTOR;

/** Returns the weight in kN/m of a square concrete column whose side is `size` mm. */
export function getConcreteColumnWeight(size) {
  return roundTo(CONCRETE_UNIT_WEIGHT * (size / MM_PER_M) ** 2, 2);
}

/** Returns the heights in m of the left and the right column. The supports of a parallel-chord truss follow its slope. */
function listColumnHeights({ eaveHeight, roofShape, span, pitch }) {
  return [eaveHeight, eaveHeight + (roofShape === 'parallelChord' ? span * Math.tan(toRadians(pitch)) : 0)];
}

/** Returns square concrete columns with a side of a twelfth of the taller one's height. */
export function getDefaultTrussColumns(inputs) {
  const size = clamp(roundUp((Math.max(...listColumnHeights(inputs)) * MM_PER_M) / 12, 50), 250, 2000);
  return { size, weight: getConcreteColumnWeight(size), hasWalls: true };
}

/**
 * A reaction acts on the structure, with Y up and right-handed moments about X and Z. The footing takes its opposite,
 * and the plan's Y axis is the frame's Z axis.
 */
function toFootingLoad({ forceX, forceY, forceZ, momentX, momentZ }) {
  return [forceY, -forceX, -forceZ, momentZ, -momentX];
}

/**
 * Returns the horizontal force with which the truss makes the top of `column` sway as far as that of `other`. Both are
 * cantilevers `{ height, windIntensity }` of one section, and each takes `topShear` before they are linked.
 */
function getLinkForce(column, other, topShear) {
  const getSway = ({ height, windIntensity }) => (topShear * height ** 3) / 3 + (windIntensity * height ** 4) / 8;
  return (3 * (getSway(other) - getSway(column))) / (column.height ** 3 + other.height ** 3);
}

/** Returns a function from a truss reaction to the load at the base of its column, which stands as a cantilever. */
function createColumnTransfer(inputs, { size, weight, hasWalls }) {
  const heights = listColumnHeights(inputs);
  const supportSlope = (heights[1] - heights[0]) / inputs.span;
  const wind = createWindCases(inputs, createTrussGeometry(inputs).building);

  function getWindIntensity(isLeft, loadCase) {
    const windCase = wind.cases.find(({ id }) => id === loadCase);
    if (!windCase) return 0;
    if (hasWalls) {
      const pressure = isLeft ? windCase.leftWall - windCase.internal : windCase.internal - windCase.rightWall;
      return pressure * inputs.trussSpacing;
    }
    const drag = windCase.direction === 'across' ? (OPEN_COLUMN_COEFFICIENT * wind.site.pressure * size) / MM_PER_M : 0;
    return windCase.side === 'left' ? drag : -drag;
  }

  return (reaction) => {
    const [column, other] = [reaction.x === 0, reaction.x !== 0].map((isLeft) => ({
      height: heights[isLeft ? 0 : 1],
      windIntensity: getWindIntensity(isLeft, reaction.loadCase),
    }));
    const { height, windIntensity } = column;
    const [axial, topShear] = toFootingLoad(reaction);
    const windForce = windIntensity * height;
    const columnWeight = reaction.loadCase === 'dead' ? weight * height : 0;
    const getBaseLoad = (linkForce) => {
      const topForce = topShear + linkForce;
      const axialLoad = axial + columnWeight - supportSlope * linkForce;
      return [axialLoad, topForce + windForce, 0, (topForce + windForce / 2) * height, 0];
    };
    // Linking columns of one height only evens out their moments, but a short column draws load from a tall one.
    const linkForces = supportSlope === 0 ? [0] : [0, getLinkForce(column, other, topShear)];
    return findMaximumBy(linkForces.map(getBaseLoad), ([, , , moment]) => Math.abs(moment));
  };
}

/**
 * Returns the `loadCases` of a source result and its `supports`, each `{ x, y, loadSet }` with one row of
 * LOAD_COMPONENTS for each case. A single frame is repeated along the building. `columns` applies to a truss only.
 */
export function listSourceSupports(tool, result, columns) {
  const { inputs, patternedReactions = [] } = result;
  const reactions = [...result.reactions, ...patternedReactions];
  const getLoad = tool === 'truss' ? createColumnTransfer(inputs, columns) : toFootingLoad;
  const loadCases = [...new Set(reactions.map((reaction) => reaction.loadCase))];
  const supportsById = new Map();
  for (const reaction of reactions) {
    const { supportId, x, z, loadCase } = reaction;
    if (!supportsById.has(supportId)) {
      supportsById.set(supportId, {
        x: roundTo(x, 3),
        y: roundTo(z, 3),
        loadSet: loadCases.map(() => [0, 0, 0, 0, 0]),
      });
    }
    supportsById.get(supportId).loadSet[loadCases.indexOf(loadCase)] = getLoad(reaction).map((value) =>
      roundTo(value, 2),
    );
  }
  const supports = [...supportsById.values()];
  if (!(tool in FRAME_SPACING_INPUTS)) return { loadCases, supports };
  const bayCount = countIntervals(inputs.buildingLength, inputs[FRAME_SPACING_INPUTS[tool]]);
  const framePositions = createRange(bayCount + 1).map((index) =>
    roundTo((index * inputs.buildingLength) / bayCount, 3),
  );
  return { loadCases, supports: framePositions.flatMap((y) => supports.map((support) => ({ ...support, y }))) };
}
