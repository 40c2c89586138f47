import { getCalculator } from '../calculators/registry.js';
import { calculateProject } from '../project.js';
import { createEvaluator, isBetter } from './evaluation.js';
import { improveDesign, searchDesignList } from './search.js';

function getSizing(tool) {
  const { sizing } = getCalculator(tool);
  if (!sizing) throw new RangeError(`Tool ${tool} has no sections to optimize.`);
  return sizing;
}

function createProblem(tool, result, options) {
  const { targetRatio = 1 } = options;
  if (!(targetRatio > 0 && targetRatio <= 1))
    throw new RangeError(`targetRatio must be above 0 and at most 1; received ${targetRatio}.`);
  const description = getSizing(tool).describeProblem(result, options);
  return { ...description, targetRatio, evaluate: createEvaluator(getCalculator(tool), description, targetRatio) };
}

/** Passes on the yields of `generator` as progress, and returns its value. */
function* reportProgress(generator, progress) {
  let step = generator.next();
  for (; !step.done; step = generator.next()) yield progress;
  return step.value;
}

function* findLocalOptimum(problem, inputs, counter) {
  const describeProgress = ({ mass, violation }) => ({
    roundCount: counter.roundCount,
    mass,
    isPassing: violation === 0,
  });
  let design = problem.evaluate(inputs);
  if (problem.listDesigns) {
    design = yield* reportProgress(
      searchDesignList(problem, design, problem.listDesigns(inputs, design.violation === 0)),
      describeProgress(design),
    );
  }
  while (true) {
    counter.roundCount += 1;
    const improved = yield* reportProgress(improveDesign(problem, design), describeProgress(design));
    if (!improved) return design;
    design = improved;
  }
}

/** Opens every family to the groups that fail, and if that does not help, to all groups. Returns null if neither does. */
function* searchOtherFamilies(tool, initialResult, options, design, counter) {
  const groupIds = initialResult.groups.map((group) => group.groupId);
  const failingGroupIds = groupIds.filter((groupId) => design.groupRatios.get(groupId) > 1);
  for (const anyFamilyGroupIds of failingGroupIds.length > 0 ? [failingGroupIds, groupIds] : [groupIds]) {
    const problem = createProblem(tool, initialResult, { ...options, anyFamilyGroupIds });
    const widerDesign = yield* findLocalOptimum(problem, design.inputs, counter);
    if (isBetter(widerDesign, design)) return widerDesign;
  }
  return null;
}

/**
 * Searches for the lightest design that meets `options`: `{ targetRatio, family, depthLimit, lockedGroupIds }`. Without
 * a `family`, each group keeps its own unless nothing in it passes. Yields `{ roundCount, mass, isPassing }` after each
 * unit of work. Returns `{ inputs, result, meetsLimits }`; the design is the closest one if none meets the limits.
 */
export function* searchSections(tool, inputs, options = {}) {
  const initialResult = calculateProject(tool, inputs);
  const problem = createProblem(tool, initialResult, options);
  const counter = { roundCount: 0 };
  let design = yield* findLocalOptimum(problem, initialResult.inputs, counter);
  while (design.violation > 0 && !options.family) {
    const widerDesign = yield* searchOtherFamilies(tool, initialResult, options, design, counter);
    if (!widerDesign) break;
    design = yield* findLocalOptimum(problem, widerDesign.inputs, counter);
  }
  const result = calculateProject(tool, design.inputs);
  return { inputs: result.inputs, result, meetsLimits: design.violation === 0 };
}

/** Runs `searchSections` to its end. */
export function optimizeSections(tool, inputs, options) {
  const search = searchSections(tool, inputs, options);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}
