import { createBuildingWindCases } from '@saoek/engine/loads/buildingWind.js';
import { defaultWindInputs } from '@saoek/engine/loads/windSite.js';

const GUST_FACTOR = 2;

// EN 1991-1-4 tables 7.6 and 7.7, which have no limit on height: the pitch, and the largest downward and upward overall
// force coefficients of a canopy at any blockage.
const CANOPY_ROWS = [
  ['mono-pitch', 5, 0.4, -1.4],
  ['mono-pitch', 10, 0.5, -1.4],
  ['mono-pitch', 20, 0.8, -1.4],
  ['mono-pitch', 30, 1.2, -1.8],
  ['gable', 5, 0.3, -1.3],
  ['gable', 15, 0.4, -1.3],
  ['gable', 25, 0.7, -1.3],
];

describe.each([
  ['a low, wide', 16, 2.2],
  ['a tall, narrow', 3, 6],
])('the wind cases of %s open roof', (_name, span, eaveHeight) => {
  test.each(CANOPY_ROWS)('bound the Eurocode force on a %s canopy at %d°', (shape, pitch, downward, upward) => {
    const building = { span, buildingLength: 30, eaveHeight, meanRoofHeight: eaveHeight, pitch };
    const { site, cases } = createBuildingWindCases(defaultWindInputs, {
      ...building,
      isGable: shape === 'gable',
      isOpen: true,
    });
    const coefficients = cases.map(
      ({ leftRoof, rightRoof, roofBoundary }) =>
        (leftRoof * roofBoundary + rightRoof * (span - roofBoundary)) / (span * GUST_FACTOR * site.pressure),
    );
    expect(Math.max(...coefficients)).toBeGreaterThanOrEqual(downward);
    expect(Math.min(...coefficients)).toBeLessThanOrEqual(upward);
  });
});
