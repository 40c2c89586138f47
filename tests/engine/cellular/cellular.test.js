import { calculateProject, explainResult, getCalculator, getDefaultInputs, validateInputs } from '@saoek/engine';
import { OPENING_SHAPES, PARENT_SECTION_FAMILIES } from '@saoek/engine/calculators/cellular/inputs.js';
import { getTypicalOpenings } from '@saoek/engine/calculators/cellular/typicalOpenings.js';
import { listSectionIds } from '@saoek/engine/sections/library.js';
import { expectRelativelyClose } from '../../support/assertions';
import { findMemberCheck } from '../../support/results';

const defaults = getDefaultInputs('cellular');
const pointLoad = { position: 4, deadLoad: 10, liveLoad: 20 };

function calculateBeam(changes = {}) {
  return calculateProject('cellular', { ...defaults, ...changes });
}

function listCheckNames({ checks }, memberId) {
  return checks.filter((check) => check.memberId === memberId).map((check) => check.checkName);
}

test.each([{}, { method: 'p355' }, { openingShape: 'hexagonal' }])('the default beam passes with %j', (changes) => {
  expect(calculateBeam(changes).pass).toBe(true);
});

test('an overloaded beam fails', () => {
  expect(calculateBeam({ liveLoad: 15 }).pass).toBe(false);
});

describe('layout', () => {
  test('19 openings at 580 mm leave end posts of 580 mm on a 12 m span', () => {
    expect(calculateBeam().expansion).toMatchObject({ openingCount: 19, endPostWidth: 580 });
  });

  test('a web connection needs less solid web than a seat, so one more opening fits', () => {
    expect(calculateBeam({ endSupport: 'webConnection' }).expansion).toMatchObject({
      openingCount: 20,
      endPostWidth: 290,
    });
  });

  test('a castellated beam is deeper than its parent by half of the opening height', () => {
    expect(calculateBeam({ openingShape: 'hexagonal' }).expansion).toMatchObject({ depth: 600, depthRatio: 1.5 });
  });

  test('the mass is the solid beam less its openings', () => {
    // (8,412 + 178.6 × 8) × 12,000 − 19 × π × 200² × 8 mm³ at 7,850 kg/m³.
    expectRelativelyClose(calculateBeam().steelMass, 777.1, 1e-3);
  });
});

describe('checks', () => {
  const result = calculateBeam();

  test('every opening and post is checked', () => {
    const countMembers = (groupId) =>
      new Set(result.checks.filter((check) => check.groupId === groupId).map((check) => check.memberId)).size;
    expect([countMembers('openings'), countMembers('posts')]).toEqual([19, 20]);
  });

  test('the midspan moment is that of 1.4D + 1.7L with self-weight', () => {
    const check = findMemberCheck(result, 'span', 'flexure');
    expect(check.combination).toBe('1.4D + 1.7L');
    expectRelativelyClose(check.demand, ((1.4 * (4.5 + 0.635) + 1.7 * 5) * 12 ** 2) / 8, 1e-3);
  });

  test('live load on half of the span shears the middle opening', () => {
    expectRelativelyClose(findMemberCheck(result, 'O10', 'netShear').demand, (1.7 * 5 * 12) / 8, 1e-6);
  });

  test.each([
    ['dg31', '1.2D + 1.6L'],
    ['p355', '1.35D + 1.5L'],
  ])('%s alone is governed by %s', (method, combination) => {
    const check = findMemberCheck(calculateBeam({ method, includeRegulationFactors: false }), 'span', 'flexure');
    expect(check.combination).toBe(combination);
  });

  test('the P355 deflection adds the effect of the openings to that of the solid beam', () => {
    expectRelativelyClose(
      findMemberCheck(calculateBeam({ method: 'p355' }), 'span', 'liveDeflection').demand,
      14.668,
      1e-3,
    );
  });

  test.each(['dg31', 'p355'])('a beam that is braced only at its ends buckles laterally under %s', (method) => {
    expect(findMemberCheck(calculateBeam({ method, bracingSpacing: 12 }), 'span', 'lateralBuckling').pass).toBe(false);
  });

  test('a continuously braced beam has no lateral buckling check', () => {
    expect(listCheckNames(calculateBeam({ bracing: 'continuous' }), 'span')).not.toContain('lateralBuckling');
  });
});

describe('point loads', () => {
  const result = calculateBeam({ pointLoads: [pointLoad] });

  test('the openings beside the load are filled and named in a notice', () => {
    expect(result.notices).toContainEqual({ key: 'filledOpenings', values: { openingIds: 'O6, O7', thickness: 8 } });
  });

  test('the web under the load is checked for yielding, crippling and sidesway', () => {
    expect(listCheckNames(result, 'P1')).toEqual(['webYielding', 'webCrippling', 'webSidesway']);
  });

  test('bracing both flanges at the load removes the sidesway check', () => {
    const braced = calculateBeam({ pointLoads: [pointLoad], isBracedAtPointLoads: true });
    expect(listCheckNames(braced, 'P1')).toEqual(['webYielding', 'webCrippling']);
  });

  test('loads less than a beam depth apart bear on the web together', () => {
    const paired = calculateBeam({ pointLoads: [pointLoad, { ...pointLoad, position: 4.3 }] });
    expectRelativelyClose(findMemberCheck(paired, 'P1', 'webYielding').demand, 2 * (1.4 * 10 + 1.7 * 20), 1e-9);
  });

  test('a point load at midspan deflects the beam 1.6 times as much as the same load spread evenly', () => {
    const centered = calculateBeam({ liveLoad: 0, pointLoads: [{ position: 6, deadLoad: 0, liveLoad: 60 }] });
    const getDeflection = (beam) => findMemberCheck(beam, 'span', 'liveDeflection').demand;
    expectRelativelyClose(getDeflection(centered), 1.6 * getDeflection(calculateBeam()), 1e-9);
  });
});

describe('geometry outside the range of the method is refused', () => {
  const hexagonal = { openingShape: 'hexagonal' };
  const p355 = { method: 'p355' };

  test.each([
    ['spacingRatio', 'openingSpacing', { openingSpacing: 600 }],
    ['spacingRatio', 'openingSpacing', { openingSpacing: 420 }],
    ['depthRatio', 'openingDiameter', { openingDiameter: 250, openingSpacing: 350 }],
    ['uncuttableSpacing', 'openingSpacing', { openingSpacing: 400 }],
    ['uncuttableSpacing', 'openingSpacing', { ...p355, openingSpacing: 800 }],
    ['cutAngle', 'cutAngle', { ...hexagonal, cutAngle: 52 }],
    ['postSlenderness', 'postWidth', { ...hexagonal, postWidth: 70 }],
    ['postAspectRatio', 'postWidth', { ...hexagonal, postWidth: 220 }],
    ['cutEntersFillet', 'openingHeight', { ...hexagonal, openingHeight: 720 }],
    ['circularOpeningsOnly', 'method', { ...hexagonal, ...p355 }],
    ['highShearPostWidth', 'openingSpacing', { ...p355, openingSpacing: 550 }],
    ['openingDepthRatio', 'openingDiameter', { ...p355, openingDiameter: 520, openingSpacing: 750 }],
    [
      'minimumTeeDepth',
      'openingDiameter',
      { ...p355, parentSection: 'H-150x75x5x7', openingDiameter: 160, openingSpacing: 230 },
    ],
    ['flangeClass', 'parentSection', { ...p355, parentSection: 'H-338x351x13x13', steelGrade: 'SS540' }],
    ['openingCount', 'span', { span: 3, parentSection: 'H-800x300x14x26', openingDiameter: 850, openingSpacing: 1200 }],
    ['pointLoadPosition', 'pointLoads.0.position', { pointLoads: [{ ...pointLoad, position: 11.8 }] }],
  ])('%s at %s', (key, path, changes) => {
    expect(validateInputs('cellular', { ...defaults, ...changes }).issues).toMatchObject([{ key, path }]);
  });

  test('the issue gives the value and the limits', () => {
    const [{ values }] = validateInputs('cellular', { ...defaults, openingSpacing: 640 }).issues;
    expect(values).toEqual({ value: 1.6, minimum: 1.08, maximum: 1.5 });
  });
});

describe('drawings', () => {
  const viewport = { width: 358, height: 220 };
  const result = calculateBeam({ liveLoad: 7 });
  const { primitives } = getCalculator('cellular').drawRatios(result, viewport);

  test('the elevation draws each opening and post once, to be selected', () => {
    const memberIds = primitives.flatMap(({ memberId }) => memberId ?? []);
    const checkedIds = result.checks.filter(({ groupId }) => ['openings', 'posts'].includes(groupId));
    expect(memberIds.sort()).toEqual([...new Set(checkedIds.map((check) => check.memberId))].sort());
  });

  test('a failed opening has a fail role', () => {
    expect(primitives.find(({ memberId }) => memberId === 'O5').role).toMatch(/^fail/);
  });

  test('the cutting pattern labels the parent and expanded depths', () => {
    const view = explainResult('cellular', result)
      .getViews({})
      .find(({ name }) => name === 'cuttingPattern');
    expect(view.draw(viewport).primitives.map(({ text }) => text)).toEqual(expect.arrayContaining(['400', '579']));
  });
});

test.each(OPENING_SHAPES)(
  'the typical %s openings of every parent section are within Design Guide 31',
  (openingShape) => {
    const refusedSections = listSectionIds(PARENT_SECTION_FAMILIES).filter((parentSection) => {
      const inputs = { ...defaults, parentSection, openingShape };
      return validateInputs('cellular', { ...inputs, ...getTypicalOpenings(inputs) }).issues.length > 0;
    });
    expect(refusedSections).toEqual([]);
  },
);
