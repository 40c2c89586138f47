import { computeAngleAxes } from '@saoek/engine/sections/angleAxes.js';
import { getMaterial } from '@saoek/engine/sections/grades.js';
import { getSection } from '@saoek/engine/sections/library.js';
import { createDoubleAngle, createRectangularTube, createRolledIShape } from '@saoek/engine/sections/shapes.js';
import { expectRelativelyClose } from '../../support/assertions';
import { readCsvFixture } from '../../support/fixtures';

// The published tables agree with their own geometry within these fractions.
const AREA_TOLERANCE = 0.012;
const INERTIA_TOLERANCE = 0.025;

const rows = readCsvFixture('steel-sections.csv');

function findDeviatingSections(candidates, getActual, column, tolerance) {
  return candidates
    .map((row) => ({
      id: row.designation,
      actual: getActual(getSection(row.designation)),
      expected: Number(row[column]),
    }))
    .filter(({ actual, expected }) => !(Math.abs(actual / expected - 1) <= tolerance));
}

test.each([
  ['area_cm2', (section) => section.nominal.A / 1e2, AREA_TOLERANCE],
  ['mass_kg_m', (section) => section.mass, AREA_TOLERANCE],
  ['ix_cm4', (section) => section.nominal.Ix / 1e4, INERTIA_TOLERANCE],
  ['iy_cm4', (section) => section.nominal.Iy / 1e4, INERTIA_TOLERANCE],
])('computed properties match the TIS table column %s', (column, getActual, tolerance) => {
  expect(findDeviatingSections(rows, getActual, column, tolerance)).toEqual([]);
});

test('the minor principal radius of each angle matches the TIS table', () => {
  const angles = rows.filter((row) => row.rv_cm);
  expect(findDeviatingSections(angles, (section) => section.rz / 10, 'rv_cm', INERTIA_TOLERANCE)).toEqual([]);
});

// Expected values in inches are from the AISC Shapes Database v15.0 and Commentary Table C-F10.1.
test('the plastic modulus of W18x50 is 101 in³', () => {
  expectRelativelyClose(createRolledIShape({ d: 18, bf: 7.5, tw: 0.355, tf: 0.57, rootRadius: 0.4 }).Zx, 101, 0.01);
});

test('the torsion constant of HSS10x6x3/16 is 73.8 in⁴', () => {
  expectRelativelyClose(createRectangularTube({ depth: 10, width: 6, t: 0.174 }).J, 73.8, 0.01);
});

test('the polar radius of 2L5x3x1/4 at a 3/4 in gap is 2.59 in', () => {
  expectRelativelyClose(createDoubleAngle({ longLeg: 5, shortLeg: 3, t: 0.25 }, 0.75).ro, 2.59, 0.01);
});

test('the monosymmetry constant of L6x4 is 3.14 in', () => {
  expectRelativelyClose(computeAngleAxes({ longLeg: 6, shortLeg: 4, t: 0.375 }).monosymmetry, 3.14, 0.02);
});

test('a tube is designed with 0.93 of its nominal wall', () => {
  expect(getSection('SHS-100x100x4').t).toBeCloseTo(3.72, 9);
});

test.each([
  ['SS400', 'H-200x200x8x12', 245],
  ['SS400', 'H-400x400x13x21', 235],
  ['SS400', 'CHS-60.5x3.2', 235],
  ['SS540', 'SHS-50x50x2.3', 325],
])('grade %s gives section %s a yield stress of %d MPa', (grade, sectionId, expectedYieldStress) => {
  expect(getMaterial(grade, getSection(sectionId)).Fy).toBe(expectedYieldStress);
});
