import { getMemberDisplacement, solveFrame } from '@saoek/engine/analysis/frameSolver.js';
import { findForceExtremes } from '@saoek/engine/analysis/memberForces.js';

const LENGTH = 6;
const FLEXURAL_RIGIDITY = 2000;

function solveSimpleBeam(loadCase, memberSettings = {}) {
  const model = {
    nodes: [
      { x: 0, y: 0 },
      { x: LENGTH, y: 0 },
    ],
    members: [{ startNode: 0, endNode: 1, elasticModulus: 2e8, area: 1e-3, momentOfInertia: 1e-5, ...memberSettings }],
    supports: [
      { node: 0, fixedX: true, fixedY: true },
      { node: 1, fixedY: true },
    ],
  };
  const { elements, breakpoints, solutions } = solveFrame(model, [{ nodalLoads: [], memberLoads: [], ...loadCase }]);
  return { element: elements[0], breakpoints: breakpoints[0], forces: solutions[0].memberForces[0], ...solutions[0] };
}

function createLineLoad(startIntensity, endIntensity) {
  return {
    memberLoads: [
      {
        member: 0,
        type: 'distributed',
        direction: 'globalY',
        startIntensity,
        endIntensity,
        startFraction: 0,
        endFraction: 1,
      },
    ],
  };
}

test('the peak moment under a triangular load is wL²/(9√3)', () => {
  const { breakpoints, forces } = solveSimpleBeam(createLineLoad(0, -10));
  expect(findForceExtremes(breakpoints, forces).maximumMoment).toBeCloseTo((10 * LENGTH ** 2) / (9 * Math.sqrt(3)), 9);
});

test('the midspan deflection under a uniform load is 5wL⁴/(384EI)', () => {
  const { element, breakpoints, forces, displacements } = solveSimpleBeam(createLineLoad(-10, -10));
  const { y } = getMemberDisplacement(element, breakpoints, forces, displacements, 0.5);
  expect(y).toBeCloseTo((-5 * 10 * LENGTH ** 4) / (384 * FLEXURAL_RIGIDITY), 12);
});

test('a moment on a node where every member is released is a mechanism', () => {
  expect(() => solveSimpleBeam({ nodalLoads: [{ node: 1, moment: 1 }] }, { endRelease: true })).toThrow('mechanism');
});

test('a member with zero area is rejected by parameter name', () => {
  expect(() => solveSimpleBeam({}, { area: 0 })).toThrow('area (0)');
});

test('a NaN force is reported as the extreme', () => {
  expect(findForceExtremes([0, 1], [1, 1, 1, NaN, 0, 0, 0]).minimumAxial).toBeNaN();
});
