import {
  getCornerPressure,
  integratePressure,
  solveSoilPressure,
} from '@saoek/engine/calculators/foundation/soilPressure.js';
import fc from 'fast-check';
import { expectRelativelyClose } from '../../support/assertions';

const SIZE = { x: 3, y: 2 };

/** Integrates the pressure from x = `left` to the edge by the midpoint rule. */
function sumPressure({ centre, slopeX, slopeY }, left) {
  const cellCount = 300;
  const [stepX, stepY] = [(SIZE.x / 2 - left) / cellCount, SIZE.y / cellCount];
  const sums = { force: 0, momentX: 0, momentY: 0 };
  for (let x = left + stepX / 2; x < SIZE.x / 2; x += stepX) {
    for (let y = stepY / 2 - SIZE.y / 2; y < SIZE.y / 2; y += stepY) {
      const force = Math.max(0, centre + slopeX * x + slopeY * y) * stepX * stepY;
      sums.force += force;
      sums.momentX += force * x;
      sums.momentY += force * y;
    }
  }
  return sums;
}

test('the pressure balances the load at any eccentricity inside the base', () => {
  const fraction = fc.integer({ min: 1, max: 44 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(fraction, fraction, (fractionX, fractionY) => {
      const [momentX, momentY] = [100 * fractionX * SIZE.x, 100 * fractionY * SIZE.y];
      const sums = sumPressure(solveSoilPressure(SIZE, 100, momentX, momentY), -SIZE.x / 2);
      expectRelativelyClose(sums.force, 100, 1e-3);
      expectRelativelyClose(sums.momentX, momentX, 1e-3);
      expectRelativelyClose(sums.momentY, momentY, 1e-3);
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('a resultant near a corner gives the tetrahedron of height 3N / (8ab)', () => {
  const [distanceX, distanceY] = [0.03, 0.02];
  const plane = solveSoilPressure(SIZE, 100, 100 * (1.5 - distanceX), 100 * (1 - distanceY));
  expectRelativelyClose(getCornerPressure(plane, SIZE, 1), 300 / (8 * distanceX * distanceY), 1e-6);
});

test('a strip in partial contact carries the integral of the pressure', () => {
  const plane = solveSoilPressure(SIZE, 100, 70, 55);
  const expected = sumPressure(plane, 0.2);
  const { force, moment } = integratePressure(plane, 0.2, 1.5, SIZE.y);
  expectRelativelyClose(force, expected.force, 1e-4);
  expectRelativelyClose(moment, expected.momentX - 0.2 * expected.force, 1e-4);
});

test.each([
  ['a resultant on the edge', 100, 150],
  ['no vertical force', 0, 0],
  ['net uplift', -10, 5],
])('%s has no equilibrium', (description, force, moment) => {
  expect(solveSoilPressure(SIZE, force, moment, 0)).toBeNull();
});
