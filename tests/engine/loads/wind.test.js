import { createWindCases, getNetRoofPressure } from '@saoek/engine/loads/windCases.js';
import { defaultWindInputs, getExposureFactor, getWindSite } from '@saoek/engine/loads/windSite.js';
import { readCsvFixture } from '../../support/fixtures';

const KGF_PER_KN = 1000 / 9.806;
const GROUP_BY_SPEED = { 25: 'group-1', 27: 'group-2', 29: 'group-3', 30: 'group-4A' };
const TABLE_BUILDING = { span: 30, buildingLength: 60, eaveHeight: 9, meanRoofHeight: 10, pitch: 15, isGable: true };

function listCases(inputs = {}, building = {}) {
  return createWindCases({ ...defaultWindInputs, ...inputs }, { ...TABLE_BUILDING, ...building }).cases;
}

function findAcrossCase(cases, zone, internalSign) {
  return cases.find(
    (windCase) =>
      windCase.direction === 'across' &&
      windCase.side === 'left' &&
      windCase.zone === zone &&
      Math.sign(windCase.internal) === internalSign,
  );
}

test.each(readCsvFixture('wind-main-frame-test-vectors.csv'))(
  'net pressures match DPT 1311-50 at $design_speed_m_s m/s, $roof_slope_deg° and Cpi $cpi',
  (row) => {
    const deviations = row.roof_slope_deg.split('-').flatMap((pitch) => {
      const cases = listCases({ province: GROUP_BY_SPEED[row.design_speed_m_s] }, { pitch: Number(pitch) });
      const [interior, end] = ['interior', 'end'].map((zone) => findAcrossCase(cases, zone, Math.sign(row.cpi)));
      return [
        [interior.leftWall - interior.rightWall, row.wall_1_minus_4_kgf_m2],
        [end.leftWall - end.rightWall, row.wall_1e_minus_4e_kgf_m2],
        [getNetRoofPressure(interior, 30, 0, 1), row.roof_2_kgf_m2],
        [getNetRoofPressure(end, 30, 0, 1), row.roof_2e_kgf_m2],
        [getNetRoofPressure(interior, 30, 29, 30), row.roof_3_kgf_m2],
        [getNetRoofPressure(end, 30, 29, 30), row.roof_3e_kgf_m2],
      ].map(([actual, expected]) => Math.abs(actual * KGF_PER_KN - expected));
    });
    expect(Math.max(...deviations)).toBeLessThanOrEqual(0.06);
  },
);

test.each([
  ['A', 4, 0.9],
  ['A', 8, 0.96],
  ['A', 23, 1.18],
  ['B', 10, 0.7],
  ['B', 20, 0.82],
])('exposure %s at %d m has the tabulated factor %d', (exposure, height, expected) => {
  expect(getExposureFactor(exposure, height)).toBeCloseTo(expected, 2);
});

test('serviceability drops the typhoon factor and uses an importance factor of 0.75', () => {
  const { pressure, serviceFactor } = getWindSite({ province: 'group-4A', exposure: 'A', importance: 'high' }, 10);
  expect(pressure * serviceFactor).toBeCloseTo(0.75 * 0.390625, 9);
});

test('windward suction stops 2.5 eave heights from the eave of a wide building', () => {
  const cases = listCases({}, { span: 60, eaveHeight: 6 });
  expect(findAcrossCase(cases, 'interior', 1).roofBoundary).toBe(15);
});

test('a building taller than its width also takes the plain coefficients with Cg', () => {
  const cases = listCases({}, { span: 8 });
  expect(findAcrossCase(cases, 'tall', 1).leftWall).toBeCloseTo(0.390625 * 2 * 0.8, 9);
});

test('a mono-pitch roof takes each slope coefficient over its whole width', () => {
  const endCases = listCases({}, { isGable: false, pitch: 20 }).filter(
    ({ zone, direction }) => zone === 'end' && direction === 'across',
  );
  const coefficients = endCases.flatMap(
    ({ leftRoof, rightRoof }) => `${(leftRoof / 0.390625).toFixed(2)} ${(rightRoof / 0.390625).toFixed(2)}`,
  );
  expect(new Set(coefficients)).toEqual(new Set(['-2.00 -2.00', '-1.30 -1.30']));
});

test('the regulation case puts 0.98 kPa across both walls', () => {
  const windCase = listCases().find(({ zone }) => zone === 'regulation');
  expect(windCase.leftWall - windCase.rightWall).toBeCloseTo(0.98, 9);
});

test('the regulation case can be turned off', () => {
  expect(listCases({ includeRegulationWind: false }).map(({ zone }) => zone)).not.toContain('regulation');
});
