// Chooses a candidate for every variable at once, from the estimates at the forces of one analysis.
import { applyCandidates } from './evaluation.js';

// The search for a combination that fits gives up after this many, and leaves the rest to single moves.
const MAXIMUM_COMBINATION_COUNT = 300;

function listCandidates({ lighter, current, heavier }) {
  return [...[...lighter].reverse(), ...(current ? [current] : []), ...heavier];
}

function findClosestCandidate(variable) {
  let closest = { ratio: Infinity };
  for (const candidate of listCandidates(variable).reverse()) {
    const ratio = variable.estimateRatio(candidate, closest.ratio);
    if (ratio < closest.ratio) closest = { ratio, candidate };
  }
  return closest.candidate;
}

/** Returns `getCandidate(rank)`: the passing candidates in order of mass, or the closest one alone if none passes. */
function rankCandidates(variable, targetRatio) {
  const untested = listCandidates(variable);
  const ranked = [];
  return function getCandidate(rank) {
    while (ranked.length <= rank && untested.length > 0) {
      const candidate = untested.shift();
      if (variable.estimateRatio(candidate, targetRatio) <= targetRatio) ranked.push(candidate);
    }
    if (ranked.length === 0) ranked.push(findClosestCandidate(variable) ?? { changes: {} });
    return ranked[rank];
  };
}

/** Returns the lightest inputs whose estimates all pass and whose members fit together. Yields between combinations. */
export function* resizeByEstimates({ targetRatio, getMass, listFitRatios }, inputs, variables) {
  const rankings = variables
    .filter(({ estimateRatio }) => estimateRatio)
    .map((variable) => rankCandidates(variable, targetRatio));
  for (const getCandidate of rankings) {
    getCandidate(0);
    yield;
  }

  // A combination raises only the ranks from its `lastRaised` variable on, so each is reached once.
  function createCombination(ranks, lastRaised) {
    const candidates = ranks.map((rank, index) => rankings[index](rank));
    if (candidates.includes(undefined)) return [];
    const combined = applyCandidates(inputs, candidates);
    return [{ ranks, lastRaised, inputs: combined, mass: getMass(combined) }];
  }

  const queue = createCombination(
    rankings.map(() => 0),
    0,
  );
  const [lightest] = queue;
  for (let count = 0; count < MAXIMUM_COMBINATION_COUNT && queue.length > 0; count += 1) {
    const { ranks, lastRaised, inputs: combined } = queue.pop();
    if (Object.values(listFitRatios(combined)).every((ratio) => ratio <= 1)) return combined;
    for (let index = lastRaised; index < ranks.length; index += 1) {
      queue.push(
        ...createCombination(
          ranks.map((rank, other) => (other === index ? rank + 1 : rank)),
          index,
        ),
      );
    }
    queue.sort((first, second) => second.mass - first.mass);
    yield;
  }
  return lightest.inputs;
}
