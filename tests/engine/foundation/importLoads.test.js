import { calculateProject, getDefaultInputs } from '@saoek/engine';
import { createUniformLoad } from '@saoek/engine/analysis/frameModel.js';
import { solveFrame } from '@saoek/engine/analysis/frameSolver.js';
import {
  getSourceFingerprint,
  importLoads,
  selectFootingType,
} from '@saoek/engine/calculators/foundation/importLoads.js';
import { getDefaultTrussColumns } from '@saoek/engine/calculators/foundation/trussColumns.js';
import { createTemplateInputs, getTemplateAnswers } from '@saoek/engine/calculators/simple/templates.js';
import { createTrussGeometry } from '@saoek/engine/calculators/truss/geometry.js';
import { createWindCases } from '@saoek/engine/loads/windCases.js';
import { findCheck } from '../../support/foundationInputs';

const COLUMNS = { size: 400, weight: 4, hasWalls: true };

function createSource(tool, overrides = {}) {
  return { id: 'source', tool, result: calculateProject(tool, { ...getDefaultInputs(tool), ...overrides }) };
}

function createReactionSource(reactions) {
  const zero = {
    supportId: 'C1',
    x: 0,
    z: 0,
    loadCase: 'dead',
    forceX: 0,
    forceY: 0,
    forceZ: 0,
    momentX: 0,
    momentZ: 0,
  };
  const result = {
    engineVersion: 1,
    inputs: { combinationSet: 'envelope' },
    reactions: reactions.map((reaction) => ({ ...zero, ...reaction })),
  };
  return { id: 'source', tool: 'simple', result };
}

function importIntoDefaults(source, columns) {
  return importLoads(getDefaultInputs('foundation'), source, columns);
}

function getFirstLoad({ link }, loadCase) {
  return link.loadSets[0][link.loadCases.indexOf(loadCase)];
}

describe('reactions', () => {
  // A force of 2 kN at 3 m above the base: the support pushes back and resists the moment r × F.
  test('of a column pushed along X load the footing along X', () => {
    const inputs = importIntoDefaults(createReactionSource([{ forceX: -2, forceY: 10, momentZ: 6 }]));
    expect(getFirstLoad(inputs, 'dead')).toEqual([10, 2, 0, 6, 0]);
  });

  test('of a column pushed along Z load the footing along Y', () => {
    const inputs = importIntoDefaults(createReactionSource([{ forceZ: -2, forceY: 10, momentX: -6 }]));
    expect(getFirstLoad(inputs, 'dead')).toEqual([10, 0, 2, 0, 6]);
  });

  test('are factored once', () => {
    const inputs = importIntoDefaults(createReactionSource([{ forceY: 50 }, { loadCase: 'live', forceY: 30 }]));
    const pedestalWeight = 0.25 ** 2 * 0.65 * (24 - 18);
    expect(findCheck(calculateProject('foundation', inputs), 'columnBearing').demand).toBeCloseTo(
      1.4 * (50 + pedestalWeight) + 1.7 * 30,
      9,
    );
  });

  test('of superimposed dead load never resist uplift', () => {
    const getUplift = (forceY) => {
      const source = createReactionSource([
        { forceY: 5 },
        { loadCase: 'superimposedDead', forceY },
        { loadCase: 'W1', forceY: -20 },
      ]);
      const inputs = importIntoDefaults(source);
      inputs.footings[0].locks = { sizeX: 2000, sizeY: 2000, thickness: 400 };
      return findCheck(calculateProject('foundation', inputs), 'uplift').ratio;
    };
    expect(getUplift(15)).toBe(getUplift(0));
  });

  test('of more columns than the limit are refused', () => {
    const reactions = Array.from({ length: 160 }, (_, index) => ({
      supportId: `C${index}`,
      x: index % 16,
      z: Math.floor(index / 16),
    }));
    expect(() => importIntoDefaults(createReactionSource(reactions))).toThrow('tooManyFootings');
  });
});

describe('a truss import', () => {
  const source = createSource('truss');
  const inputs = importIntoDefaults(source, COLUMNS);
  const findReaction = (loadCase) =>
    source.result.reactions.find((reaction) => reaction.x === 0 && reaction.loadCase === loadCase);

  test('lays out two footings under each truss', () => {
    expect(inputs).toMatchObject({ spacingsX: [12], spacingsY: [5, 5, 5, 5, 5, 5], footings: { length: 14 } });
  });

  test('carries every load case', () => {
    expect(2 * inputs.link.loadCases.length).toBe(source.result.reactions.length);
  });

  test('adds the weight of the column', () => {
    expect(getFirstLoad(inputs, 'dead')[0]).toBeCloseTo(findReaction('dead').forceY + 4 * 5, 2);
  });

  test('adds the wall wind and the moment of a cantilever', () => {
    const [windCase] = createWindCases(source.result.inputs, createTrussGeometry(source.result.inputs).building).cases;
    const wallForce = (windCase.leftWall - windCase.internal) * 5 * 5;
    const eavesForce = -findReaction('W1').forceX;
    const [, shear, , moment] = getFirstLoad(inputs, 'W1');
    expect(shear).toBeCloseTo(eavesForce + wallForce, 2);
    expect(moment).toBeCloseTo(5 * eavesForce + 2.5 * wallForce, 2);
  });

  test('keeps locks and typed loads when it is refreshed', () => {
    const edits = { locks: { thickness: 600 }, loads: { dead: { axial: 12 }, live: {}, wind: {} } };
    const edited = { ...inputs, footings: inputs.footings.map((footing) => ({ ...footing, ...edits })) };
    expect(importLoads(edited, createSource('truss', { span: 14 }), COLUMNS)).toMatchObject({
      spacingsX: [14],
      footings: { 0: edits },
    });
  });

  test('has another fingerprint after the source changes', () => {
    expect(getSourceFingerprint(createSource('truss', { liveLoad: 0.6 }).result)).not.toBe(inputs.link.fingerprint);
  });

  test('passes with the default columns and soil', () => {
    const imported = importIntoDefaults(source, getDefaultTrussColumns(source.result.inputs));
    expect(calculateProject('foundation', selectFootingType(imported)).pass).toBe(true);
  });
});

describe('a parallel-chord truss import', () => {
  const source = createSource('truss', { roofShape: 'parallelChord', heelDepth: 1 });
  const { link } = importIntoDefaults(source, COLUMNS);
  const tallHeight = 5 + 12 * Math.tan(Math.PI / 12);
  const getLoad = (supportIndex, loadCase) => link.loadSets[supportIndex][link.loadCases.indexOf(loadCase)];

  // The last case is the regulation's 0.98 kPa from the right: 8/13 on the tall wall and 5/13 on the short one.
  const loadCase = link.loadCases.at(-1);
  const [shortIntensity, tallIntensity] = [5 / 13, 8 / 13].map((share) => -0.98 * share * 5);
  const eavesForce = -source.result.reactions.at(-1).forceX;

  test('gives the high side a column of its own height', () => {
    const expected = eavesForce * tallHeight + (tallIntensity * tallHeight ** 2) / 2;
    expect(getLoad(1, loadCase)[3]).toBeCloseTo(expected, 2);
  });

  test('loads the short column as a plane frame analysis of the linked columns does', () => {
    const stiffness = { elasticModulus: 1e4, area: 1e5, momentOfInertia: 1 };
    const model = {
      nodes: [
        { x: 0, y: 0 },
        { x: 0, y: 5 },
        { x: 12, y: 0 },
        { x: 12, y: tallHeight },
      ],
      members: [
        { startNode: 0, endNode: 1, ...stiffness },
        { startNode: 2, endNode: 3, ...stiffness },
        { startNode: 1, endNode: 3, startRelease: true, endRelease: true, ...stiffness },
      ],
      supports: [0, 2].map((node) => ({ node, fixedX: true, fixedY: true, fixedRotation: true })),
    };
    const loads = {
      nodalLoads: [1, 3].map((node) => ({ node, forceX: eavesForce })),
      memberLoads: [shortIntensity, tallIntensity].map((value, member) => createUniformLoad(member, 'globalX', value)),
    };
    const [{ forceX, forceY, moment }] = solveFrame(model, [loads]).solutions[0].reactions;
    const expected = [source.result.reactions.at(-2).forceY + forceY, -forceX, 0, moment, 0];
    expect(getLoad(0, loadCase)).toEqual(expected.map((value) => expect.closeTo(value, 2)));
  });
});

describe('on the default soil', () => {
  const designUnder = (source) => calculateProject('foundation', selectFootingType(importIntoDefaults(source)));

  test('a carport stands on spread footings of at most 1.7 m', () => {
    const { pass, types } = designUnder(createSource('simple', createTemplateInputs(getTemplateAnswers('carport'))));
    expect(pass).toBe(true);
    expect(types.filter((type) => type.piles || type.sizeX > 1700)).toEqual([]);
  });

  test('a 20 × 40 m portal frame warehouse stands on one type of pile cap', () => {
    const { pass, types } = designUnder(createSource('peb', { span: 20, buildingLength: 40, baySpacing: 5 }));
    expect(pass).toBe(true);
    expect(types).toMatchObject([{ count: 18, piles: { count: expect.any(Number) }, tieBeamMoments: { x: 0, y: 0 } }]);
  });
});
