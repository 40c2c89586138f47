// Converts the reactions of a truss, PEB or Simple Structure result to unfactored loads on footings.
import { countIntervals, createRange, roundTo } from '../../utils/numbers.js';
import { createColumnTransfer } from './trussColumns.js';

export const SOURCE_TOOLS = ['truss', 'peb', 'simple'];

// The input that holds the frame spacing of a tool whose result covers one frame.
const FRAME_SPACING_INPUTS = { truss: 'trussSpacing', peb: 'baySpacing' };

/**
 * A reaction acts on the structure, with Y up and right-handed moments about X and Z. The footing takes its opposite,
 * and the plan's Y axis is the frame's Z axis.
 */
function toFootingLoad({ forceX, forceY, forceZ, momentX, momentZ }) {
  return [forceY, -forceX, -forceZ, momentZ, -momentX];
}

/**
 * Returns the `loadCases` of a source result and its `supports`, each `{ x, y, loadSet }` with one row of
 * LOAD_COMPONENTS for each case. A single frame is repeated along the building. `columns` applies to a truss only.
 */
export function listSourceSupports(tool, result, columns) {
  const { inputs, patternedReactions = [] } = result;
  const reactions = [...result.reactions, ...patternedReactions];
  const transferToBase = tool === 'truss' ? createColumnTransfer(inputs, columns) : (load) => load;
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
    const load = transferToBase(toFootingLoad(reaction), reaction);
    supportsById.get(supportId).loadSet[loadCases.indexOf(loadCase)] = load.map((value) => roundTo(value, 2));
  }
  const supports = [...supportsById.values()];
  if (!(tool in FRAME_SPACING_INPUTS)) return { loadCases, supports };
  const bayCount = countIntervals(inputs.buildingLength, inputs[FRAME_SPACING_INPUTS[tool]]);
  const framePositions = createRange(bayCount + 1).map((index) =>
    roundTo((index * inputs.buildingLength) / bayCount, 3),
  );
  return { loadCases, supports: framePositions.flatMap((y) => supports.map((support) => ({ ...support, y }))) };
}
