import { calculateProject, getDefaultInputs, validateInputs } from '@saoek/engine';
import { analyzeSimple, checkSimpleGroup } from '@saoek/engine/calculators/simple/analysis.js';
import { createCuttingList } from '@saoek/engine/calculators/simple/pieces.js';
import { createTemplateInputs, getTemplateAnswers, TEMPLATE_IDS } from '@saoek/engine/calculators/simple/templates.js';
import { WIND_GROUPS } from '@saoek/engine/loads/windSite.js';
import { getSection } from '@saoek/engine/sections/library.js';
import { sumBy, toRadians, toWeight } from '@saoek/engine/utils/numbers.js';
import { expectRelativelyClose } from '../../support/assertions';
import { findMemberCheck } from '../../support/results';

const carport = getDefaultInputs('simple');

// One 6 × 4 m bay. Rafters are 2 m apart, and each 3 m slope has two purlin bays.
const gable = {
  ...carport,
  roofShape: 'gable',
  pitch: 20,
  widthBays: [6],
  lengthBays: [4],
  overhang: 0,
  endOverhang: 0,
  rafterSpacing: 2,
  purlinSpacing: 1.7,
  deadLoad: 0,
  enclosure: 'enclosed',
};

function getWeight(inputs, groupId) {
  return toWeight(getSection(inputs.sections[groupId]).mass);
}

test.each(TEMPLATE_IDS.flatMap((templateId) => Object.keys(WIND_GROUPS).map((windGroup) => [templateId, windGroup])))(
  'the %s template passes as opened in wind group %s',
  (templateId, windGroup) => {
    const inputs = createTemplateInputs({ ...getTemplateAnswers(templateId), province: `group-${windGroup}` });
    expect(calculateProject('simple', inputs).checks.filter((check) => !check.pass)).toEqual([]);
  },
);

describe('a gable under a heavy live load matches hand statics', () => {
  const inputs = { ...gable, liveLoad: 10, sagRodCount: 1 };
  const result = calculateProject('simple', inputs);
  const cos = Math.cos(toRadians(20));
  const purlinLoad = 1.4 * getWeight(inputs, 'purlins') + 1.7 * 10 * 1.5;
  const rafterWeight = (1.4 * getWeight(inputs, 'rafters') * 3) / cos;

  test('a purlin bends about its major axis over the rafter spacing', () => {
    expectRelativelyClose(findMemberCheck(result, 'P1', 'sagging').demand, (purlinLoad * cos * 2 ** 2) / 8, 1e-9);
  });

  test('a purlin bends about its minor axis between sag rods', () => {
    const expected = (purlinLoad * Math.sin(toRadians(20)) * 1 ** 2) / 8;
    expectRelativelyClose(findMemberCheck(result, 'P1', 'minorMoment').demand, expected, 1e-9);
  });

  test('a rafter carries its middle purlin as a point load', () => {
    const expected = (purlinLoad * 2 * 3) / 4 + (rafterWeight * 3) / 8;
    expectRelativelyClose(findMemberCheck(result, 'R1', 'sagging').demand, expected, 1e-9);
  });

  test('the ridge beam carries its middle rafters as a point load', () => {
    const pointLoad = 1.7 * 10 * 3 * 2 + 1.4 * getWeight(inputs, 'purlins') * 2 * 3 + rafterWeight;
    const expected = (pointLoad * 4) / 4 + (1.4 * getWeight(inputs, 'ridgeBeam') * 4 ** 2) / 8;
    expectRelativelyClose(findMemberCheck(result, 'K1-2', 'sagging').demand, expected, 1e-9);
  });

  test('a tie beam carries the king post at midspan', () => {
    const postLoad = findMemberCheck(result, 'K1', 'compression').demand;
    const expected = (postLoad * 6) / 4 + (1.4 * getWeight(inputs, 'tieBeams') * 6 ** 2) / 8;
    expectRelativelyClose(findMemberCheck(result, 'AB-1', 'sagging').demand, expected, 1e-9);
  });

  test.each([
    ['left', 'forceX', 'momentZ', 1],
    ['front', 'forceZ', 'momentX', -1],
  ])('the regulation pressure from the %s gives right-handed base moments', (source, force, moment, sign) => {
    const loadCase = source === 'left' ? 'W25' : 'W26';
    const rows = result.reactions.filter((reaction) => reaction.loadCase === loadCase);
    const wallForce = 0.98 * 2.5 * (source === 'left' ? 4 : 6);
    const gableForce = source === 'left' ? 0 : 0.98 * 3 * 3 * Math.tan(toRadians(20));
    expectRelativelyClose(-sumBy(rows, (row) => row[force]), wallForce + gableForce, 1e-9);
    expectRelativelyClose(sign * sumBy(rows, (row) => row[moment]), wallForce * 1.25 + gableForce * 2.5, 1e-9);
  });

  test('sway is checked against the buckling load of cantilevers with K = 2.1', () => {
    const bucklingLoad = (Math.PI ** 2 * 2e5 * getSection(inputs.sections.columns).Iy) / (2.1 * 2500) ** 2 / 1000;
    const expected = findMemberCheck(result, 'A1', 'compression').demand / bucklingLoad;
    expectRelativelyClose(findMemberCheck(result, 'A1', 'swayStability').demand, expected, 1e-3);
  });
});

describe('a rafter takes the cladding pressure on its own small area', () => {
  // The area of a rafter is 6.4 m², so the coefficients are those of 5 m².
  const result = calculateProject('simple', { ...gable, liveLoad: 0, openings: 'normal' });
  const length = 3 / Math.cos(toRadians(20));
  const basePressure = 0.390625 * 0.6 ** 0.2;
  const getWindMoment = (netCoefficient) => (netCoefficient * basePressure * 2 * length ** 2) / 8;
  const deadMoment =
    (getWeight(result.inputs, 'purlins') * 2 * 3) / 4 + (getWeight(result.inputs, 'rafters') * length * 3) / 8;

  test('downwards', () => {
    const expected = 1.6 * getWindMoment(0.6 + 2 * 0.45) + 1.2 * deadMoment;
    expectRelativelyClose(findMemberCheck(result, 'R1', 'sagging').demand, expected, 1e-9);
  });

  test('upwards, in an edge strip', () => {
    const expected = 1.6 * getWindMoment(3.1 + 2 * 0.3) - 0.9 * deadMoment;
    expectRelativelyClose(findMemberCheck(result, 'R1', 'hogging').demand, expected, 1e-9);
  });
});

test('uplift reverses the moment in the carport purlins, rafters and beams, and pulls on its columns', () => {
  const result = calculateProject('simple', carport);
  const checks = [
    ...['P1', 'R2', 'A1-2'].map((id) => findMemberCheck(result, id, 'hogging')),
    findMemberCheck(result, 'A2', 'tension'),
  ];
  expect(checks.map((check) => check.combination.slice(0, 10))).toEqual(Array(4).fill('0.9D + 1.6'));
});

test('a rafter over two spans deflects most with one of them loaded', () => {
  const inputs = { ...carport, widthBays: [4, 4], pitch: 1, overhang: 0, endOverhang: 0, purlinSpacing: 0.25 };
  // 0.00915 w L⁴ / EI, against 0.0054 with both spans loaded. The rafters are 1.5 m apart.
  const expected = (0.00915 * 0.5 * 1.5 * 4000 ** 4) / (2e5 * getSection(inputs.sections.rafters).Ix);
  expectRelativelyClose(
    findMemberCheck(calculateProject('simple', inputs), 'R1', 'liveDeflection').demand,
    expected,
    0.015,
  );
});

test('sag rods raise the uplift strength of a long purlin', () => {
  const getCapacity = (sagRodCount) =>
    findMemberCheck(calculateProject('simple', { ...carport, rafterSpacing: 3, sagRodCount }), 'P1', 'hogging')
      .capacity;
  expect(getCapacity(1)).toBeGreaterThan(1.2 * getCapacity(0));
});

test('a rafter that is too small fails the project', () => {
  const result = calculateProject('simple', { ...carport, sections: { ...carport.sections, rafters: 'C-75x45x15x2' } });
  expect(result.pass).toBe(false);
});

test('columns that buckle sideways fail with that cause', () => {
  const result = calculateProject('simple', { ...carport, sections: { ...carport.sections, columns: 'SHS-25x25x2' } });
  expect(findMemberCheck(result, 'A1', 'swayStability')).toMatchObject({ pass: false, cause: 'buckling' });
});

test('a trial section is checked against the analysed forces within 3 % of a new analysis', () => {
  const getMaximumRatio = (checks) => Math.max(...checks.map((check) => check.ratio));
  const sectionId = 'RHS-150x100x4.5';
  const resized = analyzeSimple({ ...carport, sections: { ...carport.sections, rafters: sectionId } });
  expectRelativelyClose(
    getMaximumRatio(checkSimpleGroup(analyzeSimple(carport), 'rafters', sectionId)),
    getMaximumRatio(checkSimpleGroup(resized, 'rafters')),
    0.03,
  );
});

test('the carport prints the free-roof assumption and needs a licensed engineer', () => {
  const { assumptions, notices } = calculateProject('simple', carport);
  expect([...assumptions, ...notices].map((message) => message.key)).toEqual(
    expect.arrayContaining(['freeRoofWind', 'licensedEngineer']),
  );
});

test('a pair of channels is cut from single channels, with a long piece spliced', () => {
  expect(createCuttingList([{ groupId: 'rafters', sectionId: '2C-100x50x20x2.3', pieces: [7.5, 3] }])).toEqual([
    {
      sectionId: 'C-100x50x20x2.3',
      groupIds: ['rafters'],
      barCount: 4,
      patterns: [
        { cuts: [6], barCount: 2 },
        { cuts: [3, 3], barCount: 1 },
        { cuts: [1.5, 1.5], barCount: 1 },
      ],
    },
  ]);
});

test.each([
  [{ widthBays: [2] }, 'widthBays', 'minimumPlanSize'],
  [{ lengthBays: Array(11).fill(3) }, 'lengthBays', 'bayCount'],
  [{ lengthBays: [3, 0] }, 'lengthBays.1', 'outOfRange'],
  [{ pitch: 50 }, 'pitch', 'openRoofPitch'],
  [{ endOverhang: 1.6 }, 'endOverhang', 'endOverhangTooLong'],
])('%j is refused at %s as %s', (changes, path, key) => {
  expect(validateInputs('simple', { ...carport, ...changes }).issues).toContainEqual(
    expect.objectContaining({ path, key }),
  );
});
