import { createWeldedIShape } from '@saoek/engine/sections/shapes.js';
import { getCompressiveStrength } from '@saoek/engine/standards/aisc-360-16/compression.js';
import { getFlexuralStrength } from '@saoek/engine/standards/aisc-360-16/flexure.js';
import { getInPlaneBucklingLoad } from '@saoek/engine/standards/aisc-dg25/buckling.js';
import { getStressGradientFactor } from '@saoek/engine/standards/aisc-dg25/flexure.js';
import { checkTaperedMember } from '@saoek/engine/standards/aisc-dg25/memberChecks.js';
import { checkProportions } from '@saoek/engine/standards/aisc-dg25/proportions.js';
import { sliceSegments } from '@saoek/engine/standards/aisc-dg25/segments.js';
import { prepareTaperedMember } from '@saoek/engine/standards/aisc-dg25/stations.js';
import steelCases from '../../fixtures/steel-cases.json';
import { expectRelativelyClose } from '../../support/assertions';
import { testVerificationCases } from '../../support/verification';

const material = { E: 200000, G: 77200, Fy: 345, Fu: 450 };
const PLATES = { webThickness: 5, flangeWidth: 200, flangeThickness: 12 };

function createSegment(length, startHeight, endHeight, plates = {}) {
  const [start, end] = [startHeight, endHeight].map((webHeight) => ({ ...PLATES, ...plates, webHeight }));
  return { id: 'S1', groupId: 'member', start: 0, end: length, material, taperedSection: { start, end } };
}

function createSection(webHeight) {
  return createWeldedIShape({ d: webHeight + 24, bf: 200, tw: 5, tf: 12 });
}

/** Returns the rows of one segment by check name. `getMoment` takes a station. */
function checkSegment(segment, { getMoment = () => 0, compression = 0, outerBraces = [0, segment.end] }) {
  const member = prepareTaperedMember({
    segments: [segment],
    outerBraces,
    innerBraces: [0, segment.end],
    inPlaneSpans: [[segment]],
  });
  const { stations } = member;
  const demand = { combination: 'U', compression, tension: 0, shears: stations.map(() => 0) };
  const checks = checkTaperedMember(member, [{ ...demand, moments: stations.map(getMoment) }]);
  return Object.fromEntries(checks.map((check) => [check.checkName, check]));
}

describe('published cases', () => {
  testVerificationCases(steelCases.cases.filter(({ id }) => /^(dg25|aisc-benchmark)-/.test(id)));
});

describe('a taper of zero', () => {
  const webs = [
    ['compact', 400],
    ['noncompact', 600],
    ['slender', 900],
  ];
  const cases = webs.flatMap(([web, height]) => [1000, 3500, 9000].map((length) => [web, length, height]));

  test.each(cases)('gives the prismatic moment of a %s web over %d mm', (_, length, height) => {
    const { outerFlangeBending } = checkSegment(createSegment(length, height, height), { getMoment: () => 1e8 });
    const expected = getFlexuralStrength({ section: createSection(height), material, unbracedLength: length });
    expectRelativelyClose(outerFlangeBending.capacity * 1e6, expected.designMoment, 1e-9);
  });

  test.each(cases)('gives the prismatic compressive strength of a %s web over %d mm', (_, length, height) => {
    const { compression } = checkSegment(createSegment(length, height, height), { compression: 1e5 });
    const lengths = { lengthX: length, lengthY: length, lengthZ: length };
    const expected = getCompressiveStrength({ section: createSection(height), material, ...lengths });
    expectRelativelyClose(compression.capacity * 1e3, expected.designStrength, 1e-9);
  });

  test('multiplies the prismatic moment by Cb under a moment gradient', () => {
    const { outerFlangeBending } = checkSegment(createSegment(9000, 600, 600), {
      getMoment: ({ position }) => 1e4 * position,
    });
    const member = { section: createSection(600), material, unbracedLength: 9000, momentGradientFactor: 1.75 };
    expectRelativelyClose(outerFlangeBending.ratio, 9e7 / getFlexuralStrength(member).designMoment, 1e-9);
  });
});

describe('flexure', () => {
  test('a slender taper under uniform flange stress follows equation 5.4-16', () => {
    // By hand, with rt = 50.4 mm from AISC 360-16 F4-11 at h = 900: Fe = 557 MPa. At h = 1000, Rpg = 0.928 and
    // Sx = 3.214e6 mm³, so Mn = 0.928 × 345 × 3.214e6 × [1 − 0.3 × (2.472 − 1.1) / (3.755 − 1.1)] = 869.8 kN·m.
    const { outerFlangeBending } = checkSegment(createSegment(3000, 800, 1000), {
      getMoment: ({ section }) => 200 * section.Sx,
    });
    expectRelativelyClose(outerFlangeBending.capacity, 0.9 * 869.8, 0.002);
  });

  test('the inner flange takes its own unbraced length', () => {
    const segment = createSegment(6000, 600, 600);
    const outerBraces = [0, 1500, 3000, 4500, 6000];
    const { innerFlangeBending } = checkSegment(segment, { getMoment: () => -1e8, outerBraces });
    const expected = getFlexuralStrength({ section: createSection(600), material, unbracedLength: 6000 });
    expectRelativelyClose(innerFlangeBending.capacity * 1e6, expected.designMoment, 1e-9);
  });

  test('a moment that is zero at both ends is found between them', () => {
    const { outerFlangeBending } = checkSegment(createSegment(6000, 500, 500), {
      getMoment: ({ position }) => 10 * position * (6000 - position),
    });
    expect(outerFlangeBending.demand).toBeCloseTo(90);
  });

  test.each([
    ['uniform stress', [100, 100, 100], 1],
    ['a peak in the middle', [50, 120, 100], 1],
    ['a linear fall to half', [50, 75, 100], 1.3],
    ['a linear fall to zero', [100, 50, 0], 1.75],
    ['a convex fall to zero', [0, 75, 100], 1.3],
    ['full reversal', [-100, 0, 100], 2.3],
  ])('Cb for %s', (_, stresses, expected) => {
    expect(getStressGradientFactor(...stresses)).toBeCloseTo(expected, 9);
  });
});

describe('compression', () => {
  test('successive approximations agree with the equivalent section of a single taper', () => {
    const segment = createSegment(8000, 300, 900);
    const halves = [...sliceSegments([segment], 0, 3000), ...sliceSegments([segment], 3000, 8000)];
    const expected = getInPlaneBucklingLoad([segment], material.E);
    expectRelativelyClose(getInPlaneBucklingLoad(halves, material.E), expected, 0.006);
  });

  test('a stepped column solves the closed-form buckling equation', () => {
    // Two prismatic halves buckle where tan(k1 L/2) / k1 + tan(k2 L/2) / k2 = 0, with k² = P / EI.
    const halves = [createSegment(4000, 300, 300), { ...createSegment(8000, 500, 500), start: 4000 }];
    const load = getInPlaneBucklingLoad(halves, material.E);
    const [first, second] = [300, 500].map((height) => {
      const k = Math.sqrt(load / (material.E * createSection(height).Ix));
      return Math.tan(k * 4000) / k;
    });
    expectRelativelyClose(-first, second, 0.005);
  });

  test('a column braced on its outer flange only twists about the girts', () => {
    // By hand, a = 312 + 100 mm: Pez = 1,041 kN, Fe = 133.5 MPa, Fcr = 117.06 MPa and the web keeps 354.6 mm.
    const outerBraces = [0, 1500, 3000, 4500, 6000];
    const { compression } = checkSegment(createSegment(6000, 600, 600), { compression: 1e5, outerBraces });
    expectRelativelyClose(compression.capacity, (0.9 * 117.06 * (4800 + 354.6 * 5)) / 1000, 0.001);
  });
});

test.each([
  ['webSlenderness', createSegment(6000, 600, 1200)],
  ['flangeSlenderness', createSegment(6000, 600, 600, { flangeWidth: 250, flangeThickness: 6 })],
  ['flangeWidthLimit', createSegment(6000, 600, 900, { flangeWidth: 120 })],
  ['flangeThicknessLimit', createSegment(6000, 600, 600, { webThickness: 16 })],
  ['taperLimit', createSegment(2000, 300, 900)],
])('a segment outside %s fails that limit alone', (checkName, segment) => {
  const failures = checkProportions(segment).filter((check) => !check.pass);
  expect(failures.map((check) => check.checkName)).toEqual([checkName]);
});
