import { calculateProject, getDefaultInputs, validateInputs } from '@saoek/engine';
import { formatLineLetter } from '@saoek/engine/calculators/foundation/grid.js';
import { createFooting, MAXIMUM_FOOTING_COUNT } from '@saoek/engine/calculators/foundation/inputs.js';
import { layOutPiles } from '@saoek/engine/calculators/foundation/pileGroup.js';
import { expectRelativelyClose } from '../../support/assertions';
import { calculateSingleFooting, createSingleFootingInputs, findCheck } from '../../support/foundationInputs';

const listKeys = (messages) => messages.map((message) => message.key);

// A 2 × 2 × 0.4 m footing, 1 m deep, under a 0.4 m column. Footing and fill weigh 0.4 × 24 + 0.6 × 18 = 20.4 kPa, and
// the pedestal adds 0.16 × 0.6 × (24 − 18) = 0.576 kN.
const SPREAD = {
  columnSizeX: 400,
  columnSizeY: 400,
  locks: { sizeX: 2000, sizeY: 2000, thickness: 400, barDiameter: 16, barCountX: 10, barCountY: 10 },
};
const SPREAD_WEIGHT = 4 * 20.4 + 0.576;

describe('the default foundation', () => {
  const result = calculateProject('foundation', getDefaultInputs('foundation'));

  test('passes', () => {
    expect(result.pass).toBe(true);
  });

  test('says that its soil capacity is assumed', () => {
    expect(result.notices).toContainEqual({ key: 'assumedSoil', values: { capacity: 20 } });
  });

  test('groups its identical footings into one type', () => {
    expect(result.types).toMatchObject([{ id: 'F1', count: 6 }]);
  });
});

describe('a spread footing', () => {
  test('bears with the moment of its shear at the underside', () => {
    const result = calculateSingleFooting({ ...SPREAD, loads: { dead: { axial: 300, shearX: 10, momentX: 20 } } });
    expectRelativelyClose(findCheck(result, 'soilBearing').demand, (300 + SPREAD_WEIGHT) / 4 + (6 * 30) / 8, 1e-9);
  });

  test.each([
    ['net', 150 + 18],
    ['gross', 150],
  ])('on a %s capacity of 150 kPa may bear %d kPa in total', (pressureBasis, expected) => {
    expect(findCheck(calculateSingleFooting(SPREAD, { pressureBasis }), 'soilBearing').capacity).toBe(expected);
  });

  test('ignores the typed capacity without a soil report', () => {
    expect(findCheck(calculateSingleFooting(SPREAD, { hasSoilReport: false }), 'soilBearing').capacity).toBe(20 + 18);
  });

  test('bends under 1.4D + 1.7L without its own weight', () => {
    const result = calculateSingleFooting({ ...SPREAD, loads: { dead: { axial: 300 }, live: { axial: 100 } } });
    const netPressure = (1.4 * 300.576 + 1.7 * 100) / 4;
    expectRelativelyClose(findCheck(result, 'footingFlexure').demand, (netPressure * 2 * 0.8 ** 2) / 2, 1e-9);
  });

  test('resists 1.6 times the wind uplift with 0.9 of its weight', () => {
    const result = calculateSingleFooting({ ...SPREAD, loads: { dead: { axial: 10 }, wind: { axial: -30 } } });
    const { demand, capacity } = findCheck(result, 'uplift');
    expectRelativelyClose(demand / capacity, (1.6 * 30) / (0.9 * (10 + SPREAD_WEIGHT)), 1e-9);
  });

  test('takes top bars under uplift', () => {
    const result = calculateSingleFooting({ loads: { dead: { axial: 10 }, wind: { axial: -30 } } });
    expect(findCheck(result, 'topFlexure')).toMatchObject({ pass: true, demand: expect.any(Number) });
  });

  test('takes no top bars under gravity alone', () => {
    expect(calculateSingleFooting().types[0].topBars).toBeNull();
  });

  test('overturns with a safety factor of 1.5 under dead load', () => {
    const result = calculateSingleFooting({ ...SPREAD, loads: { dead: { axial: 100, momentY: 60 } } });
    expectRelativelyClose(findCheck(result, 'overturning').ratio, (1.5 * 60) / (100 + SPREAD_WEIGHT), 1e-9);
  });

  test('slides against friction and passive pressure', () => {
    const result = calculateSingleFooting({ ...SPREAD, loads: { dead: { axial: 100, shearX: 12, shearY: 16 } } });
    const resistance = 0.35 * (100 + SPREAD_WEIGHT) + 18 * 0.8 * 0.4 * 2;
    expectRelativelyClose(findCheck(result, 'sliding').ratio, (1.5 * 20) / resistance, 1e-9);
  });

  test('that the wind lifts fails without a concrete check that could read as a pass', () => {
    const result = calculateSingleFooting({ ...SPREAD, loads: { dead: { axial: 10 }, wind: { axial: -300 } } });
    expect(findCheck(result, 'equilibrium')).toMatchObject({ pass: false, cause: 'noEquilibrium' });
    expect(findCheck(result, 'punchingShear')).toBeUndefined();
  });

  test('that is rectangular is long along its moment', () => {
    const [type] = calculateSingleFooting({ type: 'rectangular', loads: { dead: { axial: 400, momentY: 80 } } }).types;
    expect(type.sizeY).toBeGreaterThan(1.4 * type.sizeX);
  });

  test('fails when its locked thickness is too small', () => {
    const result = calculateSingleFooting({ loads: { dead: { axial: 900 } }, locks: { thickness: 250 } });
    expect(findCheck(result, 'punchingShear').pass).toBe(false);
  });

  test('fails when its locked bars are below the minimum steel', () => {
    const result = calculateSingleFooting({ locks: { ...SPREAD.locks, barDiameter: 12, barCountX: 8 } });
    expectRelativelyClose(findCheck(result, 'minimumSteel').ratio, (0.0018 * 2000 * 400) / (8 * Math.PI * 36), 1e-9);
  });

  test('has the top bars that are locked, although no load needs them', () => {
    const result = calculateSingleFooting({ locks: { ...SPREAD.locks, topBarDiameter: 16, topBarCountX: 11 } });
    expect(result.types[0].topBars).toMatchObject({ diameter: 16, countX: 11 });
  });

  test('fails when its locked top bars are below the minimum steel', () => {
    const result = calculateSingleFooting({ locks: { ...SPREAD.locks, topBarDiameter: 12, topBarCountY: 8 } });
    expect(findCheck(result, 'minimumSteel').pass).toBe(false);
  });

  test('fails when its locked dowels are below 0.005 of the column', () => {
    const result = calculateSingleFooting({ ...SPREAD, locks: { dowelDiameter: 12, dowelCount: 4 } });
    expectRelativelyClose(findCheck(result, 'dowelArea').ratio, (0.005 * 400 ** 2) / (4 * Math.PI * 36), 1e-9);
  });

  test('takes larger dowels when their count is locked', () => {
    const result = calculateSingleFooting({ ...SPREAD, locks: { dowelCount: 4 } });
    expect(result.types[0].dowels).toEqual({ diameter: 16, count: 4 });
  });

  test.each([0, 6, 16])('refuses %i dowels in a 400 mm column', (dowelCount) => {
    const inputs = createSingleFootingInputs({ ...SPREAD, locks: { dowelCount } });
    expect(validateInputs('foundation', inputs).issues).toEqual([
      { path: 'footings.0.locks.dowelCount', key: 'dowelCount', values: { maximum: 12 } },
    ]);
  });

  test('has net quantities that match a take-off by hand', () => {
    const { quantities } = calculateSingleFooting(SPREAD);
    const getQuantity = (id) => quantities.find((row) => row.id === id).quantity;
    expect(getQuantity('concrete')).toBeCloseTo(4 * 0.4 + 0.16 * 0.6, 9);
    expect(getQuantity('formwork')).toBeCloseTo(8 * 0.4 + 1.6 * 0.6, 9);
    expect(getQuantity('excavation')).toBeCloseTo(4 * 1.1, 9);
    expect(getQuantity('leanConcrete')).toBeCloseTo(4 * 0.05, 9);
    expectRelativelyClose(getQuantity('rebar-DB16'), 20 * 1.85 * 1.578, 1e-3);
  });
});

describe('a pile cap', () => {
  const calculateCap = (loads, locks = {}, overrides = {}) =>
    calculateSingleFooting({ type: 'pile', columnSizeX: 400, columnSizeY: 400, loads, locks }, overrides);
  const FOUR_PILES = { pileCount: 4, pileSpacing: 1000, sizeX: 1600, sizeY: 1600, thickness: 1000 };
  const CAP_WEIGHT = 1.6 * 1.6 * 24;

  test.each([2, 3, 4, 5, 6, 7, 8, 9])('of %d piles keeps them the full spacing apart', (count) => {
    const piles = layOutPiles(count, 1000, 'x');
    const distances = piles.flatMap((pile, index) =>
      piles.slice(0, index).map(({ x, y }) => Math.hypot(x - pile.x, y - pile.y)),
    );
    expect(piles).toHaveLength(count);
    expect(Math.min(...distances)).toBeCloseTo(1000, 6);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('of %d piles passes under a load that suits it', (pileCount) => {
    expect(
      calculateCap({ dead: { axial: 120 * pileCount }, live: { axial: 50 * pileCount } }, { pileCount }).pass,
    ).toBe(true);
  });

  test('shares its load, weight and moment between the piles', () => {
    const result = calculateCap({ dead: { axial: 600, momentX: 50 } }, FOUR_PILES);
    expectRelativelyClose(findCheck(result, 'pileCompression').demand, (600 + CAP_WEIGHT) / 4 + 50 / 2, 1e-9);
  });

  test('allows 110 % of the safe load with the piles 75 mm out along the diagonal', () => {
    const { demand, capacity } = findCheck(calculateCap({ dead: { axial: 600 } }, FOUR_PILES), 'pilePosition');
    expectRelativelyClose(demand, (600 + CAP_WEIGHT) / 4 + (600 * 0.075) / Math.SQRT2, 1e-9);
    expect(capacity).toBeCloseTo(330, 9);
  });

  test('bends with its piles 75 mm further from the column', () => {
    const result = calculateCap({ dead: { axial: 600 } }, FOUR_PILES);
    const expected = 1.4 * (((600 + CAP_WEIGHT) / 2) * 0.375 - (24 * 1.6 * 0.6 ** 2) / 2);
    expectRelativelyClose(findCheck(result, 'footingFlexure').demand, expected, 1e-9);
  });

  test('limits the shear at the column face when the piles are within d', () => {
    const { demand } = findCheck(calculateCap({ dead: { axial: 600 } }, FOUR_PILES), 'faceShear');
    expectRelativelyClose(demand, 1.4 * ((600 + CAP_WEIGHT) / 2 - 24 * 1.6 * 0.6), 1e-9);
  });

  test('punches a corner pile on the two sides that reach the edges', () => {
    const result = calculateCap(
      { dead: { axial: 600 } },
      { ...FOUR_PILES, thickness: 500, barDiameter: 20 },
      { depth: 0.5 },
    );
    const reaction = 1.4 * ((600 + CAP_WEIGHT / 2) / 4 + (600 * 0.075) / Math.SQRT2);
    const perimeter = 2 * (300 + 130 + 190);
    expectRelativelyClose(findCheck(result, 'pilePunching').demand, (1000 * reaction) / (perimeter * 380), 1e-9);
  });

  test('fails in tension on piles that have no safe tension', () => {
    const result = calculateCap({ dead: { axial: 20 }, wind: { axial: -200 } }, FOUR_PILES, { pileTension: 0 });
    expect(findCheck(result, 'pileTension')).toMatchObject({ pass: false, cause: 'noCapacity' });
  });

  test('adds piles for a lateral load', () => {
    expect(calculateCap({ dead: { axial: 50, shearX: 70 } }).types[0].piles.count).toBe(5);
  });

  test('on one pile reports the moment for the tie beams', () => {
    const result = calculateCap({ dead: { axial: 100, momentX: 10 } }, { pileCount: 1, thickness: 1000 });
    expect(result.types[0].tieBeamMoments.x).toBeCloseTo(1.4 * (10 + 7.5), 9);
    expect(result.types[0].tieBeamMoments.y).toBeCloseTo(1.4 * 7.5, 9);
    expect(listKeys(result.notices)).toContain('tieBeam');
  });

  test('is never given one row of piles across an applied moment', () => {
    const result = calculateCap({ dead: { axial: 100, momentX: 4, momentY: 2 } });
    expect(result.types[0].tieBeamMoments).toEqual({ x: 0, y: 0 });
  });

  test.each([
    ['pileSpacing', { pileCount: 4, pileSpacing: 600 }],
    ['edgeDistance', { ...FOUR_PILES, sizeY: 1400 }],
    ['minimumDepth', { ...FOUR_PILES, thickness: 400 }],
  ])('fails %s when a lock violates it', (checkName, locks) => {
    expect(findCheck(calculateCap({ dead: { axial: 100 } }, locks), checkName).pass).toBe(false);
  });

  test('fails under a load that nine piles cannot carry', () => {
    expect(findCheck(calculateCap({ dead: { axial: 4000 } }), 'pileCompression').pass).toBe(false);
  });
});

describe('the layout', () => {
  function calculatePair(spacing) {
    const footings = [0, 1].map((xIndex) => ({ ...createFooting({ xIndex, yIndex: 0 }), ...SPREAD }));
    return calculateProject('foundation', createSingleFootingInputs({}, { footings, spacingsX: [spacing] }));
  }

  test('fails overlapping footings and asks for a combined footing', () => {
    const result = calculatePair(1.9);
    expect(result.checks.filter((check) => !check.pass).map((check) => check.memberId)).toEqual(['A-1', 'A-2']);
    expect(listKeys(result.notices)).toContain('combinedFooting');
  });

  test('accepts footings that only touch', () => {
    expect(calculatePair(2).pass).toBe(true);
  });

  test('letters its lines without I and O', () => {
    expect([0, 8, 23, 24, 25].map(formatLineLetter)).toEqual(['A', 'J', 'Z', 'AA', 'AB']);
  });

  test('needs a footing', () => {
    expect(listKeys(validateInputs('foundation', createSingleFootingInputs({}, { footings: [] })).issues)).toEqual([
      'noFootings',
    ]);
  });

  test('gives a result well under 1 MiB with the most footings, all different', () => {
    const footings = Array.from({ length: MAXIMUM_FOOTING_COUNT }, (_, index) => ({
      ...createFooting({ xIndex: index % 15, yIndex: Math.floor(index / 15) }),
      loads: { dead: { axial: 50 + index }, live: { axial: 20 }, wind: { axial: -40, shearX: 5, momentY: 9 } },
    }));
    const spacings = Array(14).fill(6);
    const result = calculateProject(
      'foundation',
      createSingleFootingInputs({}, { footings, spacingsX: spacings, spacingsY: spacings }),
    );
    expect(JSON.stringify(result).length).toBeLessThan(600 * 1024);
  });
});
