import { createBuildingWindCases } from '@saoek/engine/loads/buildingWind.js';
import { getCladdingPressures, getEdgeZoneWidth } from '@saoek/engine/loads/claddingWind.js';
import { listFreeRoofCoefficients } from '@saoek/engine/loads/freeRoofWind.js';
import { defaultWindInputs, getWindSite } from '@saoek/engine/loads/windSite.js';
import { readCsvFixture } from '../../support/fixtures';

const ZONES = { r: 'interior', s: 'edge', c: 'corner' };
const KGF_PER_KN = 1000 / 9.806;

const enclosedRoof = { isGable: true, openings: 'large', tributaryArea: 1 };

test.each(
  readCsvFixture('wind-roof-cladding-cpcg.csv').map((row) => [row.slope_max_deg, row.zone, row.tributary_area_m2, row]),
)('pressures up to %s° in zone %s on %s m² match DPT 1311-50 table C-7', (pitch, zone, area, row) => {
  const { pressure } = getWindSite(defaultWindInputs, 10);
  const pressures = getCladdingPressures(
    { ...enclosedRoof, pitch: Number(pitch), tributaryArea: Number(area) },
    pressure,
  );
  // The table is printed to 0.1 kgf/m², and its coefficients reproduce it within 0.2 kgf/m².
  expect(Math.abs(pressures.positive * KGF_PER_KN - row.expected_pressure_v25_case3_kgf_m2)).toBeLessThan(0.2);
  expect(Math.abs(pressures[ZONES[zone]] * KGF_PER_KN - row.expected_suction_v25_case3_kgf_m2)).toBeLessThan(0.2);
});

test('an area between two rows takes the coefficient of the smaller area', () => {
  expect(getCladdingPressures({ ...enclosedRoof, pitch: 15, tributaryArea: 4.9 }, 1).edge).toBeCloseTo(-3.75 - 1.4, 9);
});

test('a roof above 45° takes the wall pressure where it exceeds the steepest roof row', () => {
  expect(getCladdingPressures({ ...enclosedRoof, pitch: 55 }, 1).positive).toBeCloseTo(1.75 + 1.4, 9);
});

test('an overhang raises the corner suction', () => {
  expect(getCladdingPressures({ ...enclosedRoof, pitch: 15, hasOverhang: true }, 1).corner).toBe(-7);
});

test('purlins of an open roof take the free-roof coefficient times 2.5', () => {
  const roof = { ...enclosedRoof, pitch: 15, isGable: false, isOpen: true };
  expect(getCladdingPressures(roof, 1).positive).toBeCloseTo(1.8 * 2.5, 9);
});

test('the edge strip of a 12 m wide building is 1.2 m', () => {
  expect(getEdgeZoneWidth({ span: 12, buildingLength: 30, meanRoofHeight: 6.8 })).toBeCloseTo(1.2, 9);
});

test('free-roof coefficients are interpolated between the pitches of ASCE 7-16 figure 27.3-5', () => {
  const [clearCaseA] = listFreeRoofCoefficients({ pitch: 18.75, isGable: true }, 'left');
  expect(clearCaseA.leeward).toBeCloseTo((-0.4 + 0.1) / 2, 9);
});

describe('a carport in Chiang Mai', () => {
  const building = { span: 6, buildingLength: 6, eaveHeight: 2.5, meanRoofHeight: 2.76, pitch: 5, isOpen: true };
  const { cases } = createBuildingWindCases({ ...defaultWindInputs, province: 'chiang-mai' }, building);
  const basePressure = ((0.625 * 29 ** 2) / 1000) * 0.6 ** 0.2;
  const roofPressures = cases.flatMap((windCase) => [windCase.leftRoof, windCase.rightRoof]);

  test('is pressed down by the free-roof coefficient times the gust factor 2', () => {
    expect(Math.max(...roofPressures)).toBeCloseTo(1.2 * 2 * basePressure, 9);
  });

  test('is lifted by the end-zone suction with internal pressure case 3', () => {
    expect(Math.min(...roofPressures)).toBeCloseTo((-2 - 1.4) * basePressure, 9);
  });

  test('takes wind from all four sides', () => {
    expect(new Set(cases.map((windCase) => windCase.source))).toEqual(new Set(['left', 'right', 'front', 'back']));
  });
});
