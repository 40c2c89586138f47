// Converts the reactions of a truss, PEB or Simple Structure result to unfactored loads on footings.
import { createWindCases } from '../../loads/windCases.js';
import { clamp, countIntervals, createRange, MM_PER_M } from '../../utils/numbers.js';
import { createTrussGeometry } from '../truss/geometry.js';
import { CONCRETE_UNIT_WEIGHT } from './materials.js';
import { roundUp } from './planSizing.js';

export const SOURCE_TOOLS = ['truss', 'peb', 'simple'];

// The input that holds the frame spacing of a tool whose result covers one frame.
const FRAME_SPACING_INPUTS = { truss: 'trussSpacing', peb: 'baySpacing' };

// CpCg of a column that stands in the open: a drag coefficient of 2 and a gust factor of 2.
const OPEN_COLUMN_COEFFICIENT = 4;

/** Returns the weight in kN/m of a square concrete column whose side is `size` mm. */
export function getConcreteColumnWeight(size) {
  return roundTo(CONCRETE_UNIT_WEIGHT * (size / MM_PER_M) ** 2, 2);
}

/** Returns square concrete columns with a side of a twelfth of their height. */
export function getDefaultTrussColumns({ eaveHeight }) {
  const size = clamp(roundUp((eaveHeight * MM_PER_M) / 12, 50), 250, 2000);
  return { size, weight: getConcreteColumnWeight(size), hasWalls: true };
}

/**
 * A reaction acts on the structure, with Y up and right-handed moments about X and Z. The footing takes its opposite,
 * and the plan's Y axis is the frame's Z axis.
 */
function toFootingLoad({ forceX, forceY, forceZ, momentX, momentZ }) {
  return [forceY, -forceX, -forceZ, momentZ, -momentX];
}

/** Returns a function from a truss reaction to the load at the base of its column, which stands as a cantilever. */
function createColumnTransfer(inputs, { size, weight, hasWalls }) {
  const height = inputs.eaveHeight;
  const wind = createWindCases(inputs, createTrussGeometry(inputs).building);

  function getWindIntensity({ x, loadCase }) {
    const windCase = wind.cases.find(({ id }) => id === loadCase);
    if (!windCase) return 0;
    if (hasWalls) {
      const pressure = x === 0 ? windCase.leftWall - windCase.internal : windCase.internal - windCase.rightWall;
      return pressure * inputs.trussSpacing;
    }
    const drag = windCase.direction === 'across' ? (OPEN_COLUMN_COEFFICIENT * wind.site.pressure * size) / MM_PER_M : 0;
    return windCase.side === 'left' ? drag : -drag;
  }

  return (reaction) => {
    const [axial, topShear] = toFootingLoad(reaction);
    const windForce = getWindIntensity(reaction) * height;
    const columnWeight = reaction.loadCase === 'dead' ? weight * height : 0;
    return [axial + columnWeight, topShear + windForce, 0, (topShear + windForce / 2) * height, 0];
  };
}

/** Adding zero turns −0 into 0, which JSON would do on saving. */
export function roundTo(value, decimalCount) {
  return Number(value.toFixed(decimalCount)) + 0;
}

/**
 * Returns the `loadCases` of a source result and its `supports`, each `{ x, y, loadSet }` with one row of
 * LOAD_COMPONENTS for each case. A single frame is repeated along the building. `columns` applies to a truss only.
 */
export function listSourceSupports(tool, { inputs, reactions }, columns) {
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
