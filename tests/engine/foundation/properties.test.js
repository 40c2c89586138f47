import { calculateProject, explainResult, findClause } from '@saoek/engine';
import { FOOTING_TYPES, PILE_TYPES } from '@saoek/engine/calculators/foundation/inputs.js';
import { CONCRETE_GRADES, REBAR_GRADES } from '@saoek/engine/calculators/foundation/materials.js';
import { getTypeLocks } from '@saoek/engine/calculators/foundation/schedule.js';
import fc from 'fast-check';
import { findInconsistentSteps, findNonFinitePaths } from '../../support/assertions';
import { createSingleFootingInputs } from '../../support/foundationInputs';

const SEED = 318;
const between = (min, max) => fc.integer({ min, max });
const optionalLoad = (limit) => fc.oneof(fc.constant(0), between(-limit, limit));

function createLoadArbitrary(axial, limit) {
  const lateral = optionalLoad(limit);
  return fc.record({ axial, shearX: lateral, shearY: lateral, momentX: lateral, momentY: lateral });
}

// The column sides always differ, so that a footing without moment still has a long axis.
const footingArbitrary = fc.record({
  type: fc.constantFrom(...FOOTING_TYPES),
  columnSizeX: fc.constantFrom(400, 500, 600),
  columnSizeY: fc.constantFrom(450, 550),
  loads: fc.record({
    dead: createLoadArbitrary(between(5, 1200), 10),
    live: createLoadArbitrary(between(0, 500), 5),
    wind: createLoadArbitrary(optionalLoad(80), 25),
  }),
});

const inputsArbitrary = fc
  .tuple(
    footingArbitrary,
    fc.record({
      soilCapacity: between(80, 400),
      depth: fc.constantFrom(0.6, 1, 1.5),
      pileType: fc.constantFrom(...PILE_TYPES),
      pileSize: fc.constantFrom(220, 300, 400),
      pileCompression: between(350, 800),
      pileTension: fc.constant(100),
      pileLateral: fc.constant(20),
      concreteGrade: fc.constantFrom(...Object.keys(CONCRETE_GRADES)),
      rebarGrade: fc.constantFrom(...Object.keys(REBAR_GRADES)),
      cover: fc.constantFrom(75, 100),
    }),
  )
  .map(([footing, overrides]) => createSingleFootingInputs(footing, overrides));

function assertProperty(numRuns, verify) {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => verify(calculateProject('foundation', inputs))),
    { seed: SEED, numRuns },
  );
}

function recalculate({ inputs }, changes) {
  return calculateProject('foundation', { ...inputs, footings: [{ ...inputs.footings[0], ...changes }] });
}

/** Exchanges every pair of keys that differ only in a final X and Y, at any depth. */
function swapAxes(value) {
  if (value === 'x' || value === 'y') return value === 'x' ? 'y' : 'x';
  if (value === null || typeof value !== 'object') return value;
  const swapKey = (key) => key.replace(/[XY]$/, (axis) => (axis === 'X' ? 'Y' : 'X'));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [swapKey(key), swapAxes(item)]));
}

test('an automatic design passes', () => {
  assertProperty(500, (result) => expect(result.checks.filter((check) => !check.pass)).toEqual([]));
});

test('an automatic design gives the same checks when it is locked and run again', () => {
  assertProperty(300, (result) => {
    const locked = recalculate(result, { locks: getTypeLocks(result.types[0]) });
    expect(locked.types).toEqual(result.types);
    expect(locked.checks).toEqual(result.checks);
  });
});

test('swapping X and Y swaps the design and keeps every ratio', () => {
  assertProperty(300, (result) => {
    const swapped = recalculate(result, swapAxes(result.inputs.footings[0]));
    const { x, y } = result.types[0].tieBeamMoments;
    expect(swapped.types[0]).toEqual({ ...swapAxes(result.types[0]), tieBeamMoments: { x: y, y: x } });
    expect(swapped.checks.map((check) => check.ratio)).toEqual(
      result.checks.map((check) => expect.closeTo(check.ratio, 6)),
    );
  });
});

test('every printed step evaluates to its value and cites a known clause', () => {
  assertProperty(25, (result) => {
    const steps = result.checks.flatMap(explainResult('foundation', result).getSteps);
    expect(findInconsistentSteps(steps)).toEqual([]);
    expect([...steps, ...result.checks].filter(({ clause }) => !findClause(clause))).toEqual([]);
  });
});

test('a result and its drawings hold only finite numbers', () => {
  assertProperty(50, (result) => {
    const drawings = explainResult('foundation', result)
      .getViews({})
      .map((view) => view.draw({ width: 328, height: 220 }));
    expect(findNonFinitePaths({ result, drawings })).toEqual([]);
  });
});
