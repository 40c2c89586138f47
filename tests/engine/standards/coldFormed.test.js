import { getColdFormedMaterial } from '@saoek/engine/sections/grades.js';
import { COLD_FORMED_FAMILIES, getSection, listSectionIds } from '@saoek/engine/sections/library.js';
import { createLippedChannel, getCenterlineLengths } from '@saoek/engine/sections/lippedChannels.js';
import { selectSection } from '@saoek/engine/sections/selection.js';
import {
  getBearingStrength,
  getMajorMomentStrength,
  getSectionMomentStrength,
  getShearStrength,
} from '@saoek/engine/standards/as-nzs-4600/strengths.js';
import { checkMember } from '@saoek/engine/standards/memberChecks.js';
import { cases } from '../../fixtures/steel-cases.json';
import { expectRelativelyClose } from '../../support/assertions';
import { testVerificationCases } from '../../support/verification';

const GRADES = { steelGrade: 'SS400', coldFormedGrade: 'SSC400' };
const channel = selectSection(GRADES, 'C-100x50x20x2.3');

describe('verification cases', () => {
  testVerificationCases(cases.filter(({ id }) => /^(dsm|as4600)-/.test(id)));
});

describe('section properties of 9CS2.5x059 match the AISI Direct Strength Method Design Guide', () => {
  const section = createLippedChannel({ depth: 9, width: 2.5, lip: 0.773, t: 0.059 });

  test.each([
    ['xo', 1.66, 0.02],
    ['J', 0.00102, 0.02],
    ['Cw', 11.9, 0.01],
  ])('%s is %d', (property, expected, tolerance) => {
    expectRelativelyClose(section[property], expected, tolerance);
  });
});

test('the monosymmetry constant matches a numerical integration over the centreline', () => {
  const { bw, bf, dl } = getCenterlineLengths(channel.section.channel);
  const plates = [
    { length: bw / 2, toPoint: (s) => [0, s] },
    { length: bf, toPoint: (s) => [s, bw / 2] },
    { length: dl, toPoint: (s) => [bf, bw / 2 - s] },
  ];
  const integrateValue = (getValue) =>
    plates
      .flatMap(({ length, toPoint }) =>
        Array.from(
          { length: 500 },
          (_, index) => (getValue(...toPoint(((index + 0.5) * length) / 500)) * length) / 500,
        ),
      )
      .reduce((total, value) => total + value);
  const centroid = integrateValue((x) => x) / integrateValue(() => 1);
  const cubicMoment = integrateValue((x, y) => (x - centroid) * ((x - centroid) ** 2 + y * y));
  const expected = cubicMoment / (2 * integrateValue((x) => (x - centroid) ** 2)) + channel.section.xo;
  expectRelativelyClose(channel.section.j, expected, 1e-4);
});

test('a pair has the minor-axis inertia of two channels with their webs together', () => {
  // TIS 1228: A = 5.172 cm², Iy = 19.0 cm⁴, and the centroid is 1.86 cm from the web.
  expectRelativelyClose(getSection('2C-100x50x20x2.3').Iy / 1e4, 2 * (19 + 5.172 * 1.86 ** 2), 0.01);
});

test('every library channel is inside the range of the local buckling formulas', () => {
  const lipRatios = listSectionIds(COLD_FORMED_FAMILIES)
    .map((sectionId) => getCenterlineLengths(getSection(sectionId).channel))
    .map(({ dl, bf }) => dl / bf);
  expect(Math.max(...lipRatios)).toBeLessThan(0.6);
});

test.each([
  [0.95, 550],
  [0.75, 495],
  [0.55, 410],
])('G550 steel of %d mm is designed for %d MPa', (t, expectedStrength) => {
  expect(getColdFormedMaterial('SSC400', { t })).toMatchObject({
    name: 'G550',
    Fy: expectedStrength,
    Fu: expectedStrength,
  });
});

test('a stocky braced channel reaches 0.9 of its yield moment', () => {
  // TIS 1228 gives Ix = 80.7 cm⁴.
  expectRelativelyClose(getSectionMomentStrength(channel).designStrength, (0.9 * 245 * 80.7e4) / 50, 0.005);
});

test('lateral buckling governs a 6 m channel without bridging', () => {
  // Mo = π / L √(E Iy (G J + π² E Iw / L²)), with Iy = 19.0e4 mm⁴, J = 912 mm⁴ and Iw = 4.8e8 mm⁶.
  const Mo = (Math.PI / 6000) * Math.sqrt(2e5 * 19e4 * (8e4 * 912 + (Math.PI ** 2 * 2e5 * 4.8e8) / 6000 ** 2));
  expectRelativelyClose(getMajorMomentStrength(channel, 6000).designStrength, 0.9 * Mo, 0.02);
});

test('a stocky web yields in shear', () => {
  expectRelativelyClose(getShearStrength(channel).designStrength, 0.9 * 0.6 * 245 * 90.8 * 2.3, 1e-9);
});

test('a thin web buckles in shear', () => {
  // Vcr = 0.905 E kv t³ / d1, the elastic branch of clause 3.3.4.1.
  const { designStrength } = getShearStrength(selectSection(GRADES, 'C-89x38x9x0.75'));
  expectRelativelyClose(designStrength, (0.9 * 0.905 * 2e5 * 5.34 * 0.75 ** 3) / 86, 0.002);
});

test('the end web crippling strength on a 50 mm bearing is 8.72 kN', () => {
  // 0.85 × 4 × 2.3² × 245 × 0.86 × 2.632 × 0.8743, by hand.
  expectRelativelyClose(getBearingStrength({ ...channel, bearingLength: 50 }, 'end').designStrength, 8720, 0.002);
});

describe('member checks', () => {
  const lengths = { lengthX: 3000, lengthY: 3000, lengthZ: 3000, saggingLength: 3000, hoggingLength: 3000 };
  const noDemand = { combination: 'U', tension: 0, compression: 0, sagging: 0, hogging: 0, shear: 0 };
  const checkSection = (sectionId, demand) =>
    checkMember({ id: 'M', groupId: 'g', ...selectSection(GRADES, sectionId), ...lengths }, [
      { ...noDemand, ...demand },
    ]);

  test.each(['C-100x50x20x2.3', 'RHS-100x50x3.2'])('the moment ratios of %s about both axes add', (sectionId) => {
    const checks = checkSection(sectionId, { sagging: 1e6, minorMoment: 2e5 });
    const getRatio = (checkName) => checks.find((row) => row.checkName === checkName).ratio;
    expect(getRatio('biaxialBending')).toBeCloseTo(getRatio('sagging') + getRatio('minorMoment'), 9);
  });

  test('compression above the Euler load fails as buckling', () => {
    expect(checkSection('C-100x50x20x2.3', { compression: 5e5, sagging: 1e5 })).toContainEqual(
      expect.objectContaining({ checkName: 'compressionWithBending', pass: false, cause: 'buckling' }),
    );
  });

  test('a moment that is not a number fails', () => {
    expect(checkSection('C-100x50x20x2.3', { sagging: NaN })).toContainEqual(
      expect.objectContaining({ checkName: 'sagging', pass: false, cause: 'notComputable' }),
    );
  });
});
