import { analyzeFrame } from '@saoek/engine';
import { expectRelativelyClose } from '../../support/assertions';

const LENGTH = 6;
const SECTION = { elasticModulus: 2e8, area: 0.01, momentOfInertia: 1e-4 };
const RIGIDITY = SECTION.elasticModulus * SECTION.momentOfInertia;
const EULER_LOAD = (Math.PI ** 2 * RIGIDITY) / LENGTH ** 2;

/** A simple span under end `tension`, whose member releases both of its ends. */
function analyzeBeamColumn(tension, memberLoad) {
  return analyzeFrame({
    analysis: 'second-order',
    nodes: [
      { id: 'A', x: 0, y: 0 },
      { id: 'B', x: LENGTH, y: 0 },
    ],
    members: [{ id: 'AB', startNodeId: 'A', endNodeId: 'B', ...SECTION, startRelease: true, endRelease: true }],
    supports: [
      { nodeId: 'A', fixedX: true, fixedY: true },
      { nodeId: 'B', fixedY: true },
    ],
    nodalLoads: [{ nodeId: 'B', forceX: tension }],
    memberLoads: [{ memberId: 'AB', direction: 'globalY', ...memberLoad }],
  });
}

/** A cantilever AB with a 10 kN tip load, which a link ties to a pin-ended column that carries `leaningLoad`. */
function analyzeLeaningFrame(leaningLoad, baseIsFixed = true) {
  const pinEnded = { ...SECTION, area: 10, startRelease: true, endRelease: true };
  return analyzeFrame({
    analysis: 'second-order',
    nodes: [
      { id: 'A', x: 0, y: 0 },
      { id: 'B', x: 0, y: LENGTH },
      { id: 'C', x: 4, y: LENGTH },
      { id: 'D', x: 4, y: 0 },
    ],
    members: [
      { id: 'AB', startNodeId: 'A', endNodeId: 'B', ...SECTION },
      { id: 'BC', startNodeId: 'B', endNodeId: 'C', ...pinEnded },
      { id: 'DC', startNodeId: 'D', endNodeId: 'C', ...pinEnded },
    ],
    supports: [
      { nodeId: 'A', fixedX: true, fixedY: true, fixedRotation: baseIsFixed },
      { nodeId: 'D', fixedX: true, fixedY: true },
    ],
    nodalLoads: [
      { nodeId: 'B', forceX: 10 },
      { nodeId: 'C', forceY: -leaningLoad },
    ],
  });
}

const MIDDLE_LOAD = { type: 'point', force: -10, positionFraction: 0.5 };

test('compression amplifies the moment under a point load by tan(u) / u', () => {
  const u = (Math.PI / 2) * Math.sqrt(0.6);
  const [member] = analyzeBeamColumn(-0.6 * EULER_LOAD, MIDDLE_LOAD).members;
  expectRelativelyClose(member.maximumMoment, (((10 * LENGTH) / 4) * Math.tan(u)) / u, 1e-4);
});

test('tension reduces the moment under a point load by tanh(u) / u', () => {
  const u = (Math.PI / 2) * Math.sqrt(0.6);
  const [member] = analyzeBeamColumn(0.6 * EULER_LOAD, MIDDLE_LOAD).members;
  expectRelativelyClose(member.maximumMoment, (((10 * LENGTH) / 4) * Math.tanh(u)) / u, 1e-4);
});

test('a partial triangular load keeps its resultant on a subdivided member', () => {
  const load = { type: 'distributed', startIntensity: 0, endIntensity: -8, startFraction: 0.1, endFraction: 0.7 };
  const { reactions } = analyzeBeamColumn(0, load);
  expect(reactions.map((reaction) => reaction.forceY)).toEqual([expect.closeTo(7.2, 6), expect.closeTo(7.2, 6)]);
});

test('a member just below its Euler load is stable', () => {
  expect(() => analyzeBeamColumn(-0.995 * EULER_LOAD, MIDDLE_LOAD)).not.toThrow();
});

test('a member just above its Euler load buckles', () => {
  expect(() => analyzeBeamColumn(-1.005 * EULER_LOAD, MIDDLE_LOAD)).toThrow('buckling');
});

test('a leaning column at half of the sway buckling load doubles the base moment', () => {
  const swayBucklingLoad = (3 * RIGIDITY) / LENGTH ** 2;
  expectRelativelyClose(analyzeLeaningFrame(swayBucklingLoad / 2).reactions[0].moment, 2 * 10 * LENGTH, 1e-4);
});

test('a mechanism is not reported as buckling', () => {
  expect(() => analyzeLeaningFrame(100, false)).toThrow('mechanism');
});
