import { doBoxesOverlap, getLabelBox } from '@saoek/engine/diagrams/canvas.js';
import { evaluate } from 'mathjs/number';

export function expectRelativelyClose(actual, expected, tolerance) {
  const margin = tolerance * Math.abs(expected);
  expect(actual).toBeGreaterThanOrEqual(expected - margin);
  expect(actual).toBeLessThanOrEqual(expected + margin);
}

/** Returns the paths of the numbers in `value` that are NaN or infinite. */
export function findNonFinitePaths(value, path = '') {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [path];
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, item]) => findNonFinitePaths(item, `${path}.${key}`));
}

/** Returns the steps whose printed expression, evaluated by mathjs, differs from the recorded value. */
export function findInconsistentSteps(steps) {
  // mathjs reads a prime as the transpose operator.
  const removePrimes = (text) => text.replaceAll("'", 'Prime');
  return steps.filter(({ expression, values, value }) => {
    if (expression === null) return false;
    const scope = Object.fromEntries(Object.entries(values).map(([name, number]) => [removePrimes(name), number]));
    const evaluated = evaluate(removePrimes(expression), scope);
    return evaluated !== value && !(Math.abs(evaluated - value) <= 1e-9 * Math.abs(value) + 1e-12);
  });
}

/** Returns the box of each label of `diagram` that overlaps an earlier label. */
export function findOverlappingLabels({ primitives }) {
  const boxes = primitives.filter((primitive) => primitive.type === 'text').map(getLabelBox);
  return boxes.filter((box, index) => boxes.slice(0, index).some((other) => doBoxesOverlap(box, other)));
}
