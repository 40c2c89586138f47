import { analyzeFrame, calculateProject, explainResult, getDefaultInputs, validateInputs } from '@saoek/engine';
import { analyzeFirstOrder, analyzeSecondOrder, listPebReactions } from '@saoek/engine/calculators/peb/analysis.js';
import { createDesignMember, listDemands } from '@saoek/engine/calculators/peb/designMembers.js';
import { createPebGeometry } from '@saoek/engine/calculators/peb/geometry.js';
import { checkTaperedMember } from '@saoek/engine/standards/aisc-dg25/memberChecks.js';
import { getSection } from '@saoek/engine/sections/library.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import frameCases from '../../fixtures/frame-cases.json';
import { expectRelativelyClose } from '../../support/assertions';
import { findMemberCheck, listReactions } from '../../support/results';

const defaults = getDefaultInputs('peb');
const defaultResult = calculateProject('peb', defaults);

function calculatePeb(changes) {
  return calculateProject('peb', { ...defaults, ...changes });
}

function createTaper(startWebDepth, endWebDepth, flangeWidth, flangeThickness) {
  return { startWebDepth, segments: [{ startPercent: 0, endWebDepth, webThickness: 6, flangeWidth, flangeThickness }] };
}

test('the default frame passes', () => {
  expect(defaultResult.pass).toBe(true);
});

test('the frame mass is that of its plates', () => {
  const rafterLength = 12 / Math.cos(Math.PI / 30);
  const volume = 7 * (550 * 5 + 4000) + rafterLength * (0.4 * (625 * 5 + 4000) + 0.6 * (475 * 4.5 + 2880));
  expectRelativelyClose(defaultResult.steelMass, 2 * volume * 7.85e-3, 1e-9);
});

test('dead load reactions carry the frame, roofing, purlins and walls', () => {
  const roofing = (0.05 * 6 * 24) / Math.cos(Math.PI / 30);
  const steel = ((defaultResult.steelMass + 22 * 6 * getSection('C-200x75x20x3.2').mass) * 9.80665) / 1000;
  const total = sumBy(listReactions(defaultResult, 'dead'), (reaction) => reaction.forceY);
  expectRelativelyClose(total, roofing + steel + 0.08 * 6 * 14, 1e-9);
});

test('the regulation wind pushes the walls with its tabulated pressure', () => {
  const total = sumBy(listReactions(defaultResult, 'W17'), (reaction) => reaction.forceX);
  expectRelativelyClose(total, -0.98 * 6 * 7, 1e-9);
});

test('wind reactions balance the roof suction and internal pressure', () => {
  // Interior zone at 6°: CpCg is −1.3 and −0.713, and Cgi Cpi is 1.4. The mean roof height is 7.63 m.
  const pressure = 0.390625 * (7.6306 / 10) ** 0.2;
  const total = sumBy(listReactions(defaultResult, 'W1'), (reaction) => reaction.forceY);
  expectRelativelyClose(total, -pressure * 6 * 12 * (1.3 + 0.7133 + 2 * 1.4), 1e-4);
});

describe('the tapered portal of the frame cases', () => {
  const frameCase = frameCases.cases.find(({ id }) => id === 'tapered-portal-gravity');
  const result = calculatePeb({
    pitch: (Math.atan(0.1) * 180) / Math.PI,
    baySpacing: 7,
    liveLoad: 1,
    column: createTaper(300, 800, 200, 12),
    rafter: createTaper(800, 400, 180, 10),
  });

  test('has the published thrust', () => {
    expectRelativelyClose(listReactions(result, 'live')[0].forceX, frameCase.expected.reactions[0].forceX, 1e-3);
  });

  test('deflects at nominal stiffness', () => {
    const ridgeDeflection = -1000 * frameCase.expected.displacements[2].displacementY;
    expectRelativelyClose(findMemberCheck(result, 'span', 'liveDeflection').demand, ridgeDeflection, 1e-3);
  });

  test('has the knee moment of a finely divided model with 0.8 E and the notional load', () => {
    const [dead, collateral] = ['dead', 'superimposedDead'].map((id) => listReactions(result, id)[0].forceY);
    const columnLoad = (550 * 6 + 4800) * 7.85e-3 * 9.80665e-3 + 0.08 * 7;
    const rafterLength = Math.hypot(12, 1.2);
    const rafterLoad = (1.4 * (dead + collateral - 7 * columnLoad) + 1.7 * 84) / rafterLength;
    const weightGradient = 1.4 * 200 * 6 * 7.85e-3 * 9.80665e-3;
    const intensities = [
      [1.4 * columnLoad, 1.4 * columnLoad],
      [rafterLoad + weightGradient, rafterLoad - weightGradient],
      [rafterLoad - weightGradient, rafterLoad + weightGradient],
      [1.4 * columnLoad, 1.4 * columnLoad],
    ];
    const { members } = analyzeFrame({
      ...frameCase,
      analysis: 'second-order',
      members: frameCase.members.map((member) => ({ ...member, elasticModulus: 0.8 * member.elasticModulus })),
      nodalLoads: ['B', 'D'].map((nodeId) => ({ nodeId, forceX: -0.003 * (1.4 * (dead + collateral) + 1.7 * 84) })),
      memberLoads: frameCase.members.map(({ id }, index) => ({
        ...frameCase.memberLoads[0],
        memberId: id,
        startIntensity: -intensities[index][0],
        endIntensity: -intensities[index][1],
      })),
    });
    const views = explainResult('peb', result).getViews({ memberId: 'C1', combinationId: '1.4D + 1.7L − N' });
    const { series } = views.find((view) => view.name === 'moment');
    expectRelativelyClose(-series.lower.at(-1), -members[0].bendingMoment[4], 1e-3);
  });
});

test.each([0, 1, 2, 3])('the right half has the ratios of the left half with %d interior columns', (count) => {
  const inputs = { ...defaults, span: 24 + 8 * count, interiorColumnCount: count };
  const geometry = createPebGeometry(inputs);
  const analysis = analyzeFirstOrder(inputs, geometry);
  const { combinations } = analyzeSecondOrder(analysis);
  const member = createDesignMember(geometry.rafter);
  const [left, right] = [false, true].map((isMirrored) =>
    checkTaperedMember(member, listDemands(analysis, member, combinations, isMirrored)).map((check) => check.ratio),
  );
  expect(right).toEqual(left.map((ratio) => expect.closeTo(ratio, 5)));
});

test('pinned bases have no moment reaction', () => {
  expect(defaultResult.reactions.filter((reaction) => reaction.momentZ !== 0)).toEqual([]);
});

test('fixed bases reduce the drift', () => {
  const getDrift = (result) => findMemberCheck(result, 'eaves', 'windDrift').demand;
  expect(getDrift(calculatePeb({ baseType: 'fixed' }))).toBeLessThan(getDrift(defaultResult));
});

test('interior columns add supports at equal spacing', () => {
  const supports = listReactions(calculatePeb({ span: 60, interiorColumnCount: 2 }), 'dead');
  expect(supports.map(({ supportId, x }) => [supportId, Math.round(x)])).toEqual([
    ['A', 0],
    ['B', 20],
    ['C', 40],
    ['D', 60],
  ]);
});

test('a rafter over an interior column deflects most with one span loaded', () => {
  // The outer columns are far stiffer than the nearly level rafter, so each 10 m span is fixed at its knee.
  const result = calculatePeb({
    span: 20,
    pitch: 1,
    eaveHeight: 5,
    baseType: 'fixed',
    interiorColumnCount: 1,
    column: createTaper(2500, 2500, 600, 38),
    rafter: createTaper(150, 150, 100, 6),
  });
  // Moment distribution gives end moments of 5/48 and 1/24 w L², and 0.00391 w L⁴ / EI at midspan. With both spans
  // loaded it is 0.00260.
  const momentOfInertia = (100 * 162 ** 3 - 94 * 150 ** 3) / 12;
  const expected = ((5 / 384 - (5 / 48 + 1 / 24) / 16) * 0.5 * 6 * 10000 ** 4) / (2e5 * momentOfInertia);
  expectRelativelyClose(findMemberCheck(result, 'span', 'liveDeflection').demand, expected, 0.01);
});

test('an interior column takes most with the two spans beside it loaded', () => {
  // Stiff outer columns fix the ends of three 10 m spans. The pitch is below the input range, so that no span arches.
  const inputs = {
    ...defaults,
    span: 30,
    pitch: 0.001,
    eaveHeight: 5,
    baseType: 'fixed',
    interiorColumnCount: 2,
    column: createTaper(2500, 2500, 600, 38),
    rafter: createTaper(150, 150, 100, 6),
  };
  const reactions = listPebReactions(analyzeFirstOrder(inputs, createPebGeometry(inputs)));
  const liveReactions = reactions.filter((row) => row.supportId === 'B' && row.loadCase.startsWith('live'));
  // With the first two spans loaded, slope deflection gives moments of 14, 17 and 8 times w L² / 180 at A, B and C.
  const expected = (1 + (17 - 14) / 180 + (17 - 8) / 180) * 0.5 * 6 * 10;
  expectRelativelyClose(Math.max(...liveReactions.map((row) => row.forceY)), expected, 0.01);
});

test('a rafter without flange braces fails on its inner flange', () => {
  expect(findMemberCheck(calculatePeb({ rafterBraceSpacing: 80 }), 'R2', 'innerFlangeBending').pass).toBe(false);
});

test('a flange brace spacing is rounded down to whole purlin bays', () => {
  const { values } = calculatePeb({ rafterBraceSpacing: 3.5 }).assumptions.find(({ key }) => key === 'rafterBracing');
  expect(values.braceSpacing).toBeCloseTo(2 * values.spacing);
});

test('the peak of the ratio plot is the governing ratio of its segment', () => {
  const { series } = explainResult('peb', defaultResult)
    .getViews({ memberId: 'C1' })
    .find((view) => view.name === 'ratio');
  expect(Math.max(...series.upper)).toBeCloseTo(findMemberCheck(defaultResult, 'C1', 'tensionWithBending').ratio, 9);
});

describe('a frame that buckles', () => {
  const result = calculatePeb({ liveLoad: 10 });

  test('fails every segment with the cause', () => {
    const failures = result.checks.filter((check) => check.cause === 'frameBuckling' && !check.pass);
    expect(failures.map((check) => check.memberId)).toEqual(['C1', 'R1', 'R2']);
  });

  test('reports no force in a frame member', () => {
    const frameChecks = result.checks.filter((check) => check.groupId !== 'purlins');
    expect(frameChecks.filter((check) => check.unit.startsWith('kN'))).toEqual([]);
  });

  test('draws no force envelope', () => {
    const views = explainResult('peb', result).getViews({});
    expect(views.map((view) => view.name)).toEqual(['deflection']);
  });
});

test('members too deep for the frame fail the scope check', () => {
  expect(findMemberCheck(calculatePeb({ span: 3 }), 'structure', 'memberFit').pass).toBe(false);
});

test.each([
  ['a splice too near the one before', { startPercent: 5 }, 'rafter.segments.1.startPercent', 'spliceTooClose'],
  ['a thickness that is not stocked', { webThickness: 7 }, 'rafter.segments.1.webThickness', 'invalidValue'],
])('%s is refused', (_, changes, path, key) => {
  const [first, second] = defaults.rafter.segments;
  const rafter = { ...defaults.rafter, segments: [first, { ...second, ...changes }] };
  expect(validateInputs('peb', { ...defaults, rafter }).issues).toMatchObject([{ path, key }]);
});
