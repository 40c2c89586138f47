import { calculateProject, explainResult, getDefaultInputs, validateInputs } from '@saoek/engine';
import { expectRelativelyClose } from '../../support/assertions';
import { findMemberCheck } from '../../support/results';

function createInputs(overrides = {}) {
  const defaults = getDefaultInputs('truss');
  return { ...defaults, ...overrides, sections: { ...defaults.sections, ...overrides.sections } };
}

function calculateTruss(overrides) {
  return calculateProject('truss', createInputs(overrides));
}

function getSeries(result, memberId, combinationId, name) {
  return explainResult('truss', result)
    .getViews({ memberId, combinationId })
    .find((view) => view.name === name).series;
}

// Purlins fall on every joint and the chords are too slender to carry shear, so the truss acts as pin-jointed.
const JOINT_LOADED = {
  sections: { topChord: 'SHS-25x25x2', bottomChord: 'SHS-25x25x2' },
  pitch: 30,
  heelDepth: 0,
  overhang: 0,
  purlinSpacing: 1.5 / Math.cos(Math.PI / 6),
  liveLoad: 1,
};

test('the default truss passes', () => {
  expect(calculateTruss().pass).toBe(true);
});

test('a section that is too small fails the project', () => {
  expect(calculateTruss({ sections: { topChord: 'SHS-38x38x2.3' } }).pass).toBe(false);
});

test('the heel force matches the method of joints', () => {
  // The reaction is 1 kPa × 5 m × 6 m = 30 kN, of which the heel purlin takes 3.75 kN directly.
  const expected = -(30 - 3.75) / Math.sin(Math.PI / 6);
  expectRelativelyClose(getSeries(calculateTruss(JOINT_LOADED), 'T1', 'L', 'axial').upper[0], expected, 0.01);
});

test.each([
  ['pratt', 1],
  ['howe', -1],
])('%s diagonals carry force of sign %d under gravity', (trussType, expectedSign) => {
  const { upper } = getSeries(calculateTruss({ ...JOINT_LOADED, trussType }), 'D1', 'L', 'axial');
  expect(Math.sign(upper[0])).toBe(expectedSign);
});

test('a purlin between joints makes the shear jump by its load', () => {
  const result = calculateTruss({ ...JOINT_LOADED, purlinSpacing: JOINT_LOADED.purlinSpacing / 2 });
  const { upper } = getSeries(result, 'T2', 'L', 'shear');
  expect(upper[0] - upper.at(-1)).toBeCloseTo(1 * 5 * 0.75 * Math.cos(Math.PI / 6), 9);
});

test('uplift puts the bottom chord in compression', () => {
  expect(findMemberCheck(calculateTruss(), 'B3', 'compression').combination).toMatch(/^0\.9D \+ 1\.6W/);
});

test('the bottom chord buckles over its bracing spacing', () => {
  // SHS 75×75×4 at t = 3.72 mm has r = 28.8 mm.
  expectRelativelyClose(
    findMemberCheck(calculateTruss({ bottomBracingSpacing: 6 }), 'B3', 'slenderness').demand,
    6000 / 28.8,
    0.005,
  );
});

test('the wind reaction balances the pressures of the worked example', () => {
  // Net pressures of -687 Pa and -518 Pa act on the two 6 m halves, at a spacing of 5 m.
  const result = calculateTruss({ eaveHeight: 6, heelDepth: 0, overhang: 0, openings: 'normal' });
  const [left, right] = result.reactions.filter((reaction) => reaction.loadCase === 'W1');
  expectRelativelyClose(left.forceY + right.forceY, -(0.687 + 0.518) * 6 * 5, 0.002);
});

test('a building outside the wind method fails', () => {
  expect(findMemberCheck(calculateTruss({ span: 3, eaveHeight: 12 }), 'structure', 'windMethodRange').pass).toBe(false);
});

test('chords deeper than the truss fail', () => {
  expect(findMemberCheck(calculateTruss({ span: 3, pitch: 1, heelDepth: 0 }), 'structure', 'chordClearance').pass).toBe(
    false,
  );
});

test('a seismic province is named on the result', () => {
  expect(calculateTruss({ province: 'chiang-mai' }).notices.map((notice) => notice.key)).toContain('seismicProvince');
});

test('the largest result is under half of the 1 MiB document limit', () => {
  expect(JSON.stringify(calculateTruss({ span: 80, panelCount: 60, eaveHeight: 40 })).length).toBeLessThan(2 ** 19);
});

test.each([
  [{ span: 2.99 }, 'span', 'outOfRange'],
  [{ span: 80.01 }, 'span', 'outOfRange'],
  [{ span: NaN }, 'span', 'invalidValue'],
  [{ pitch: 61 }, 'pitch', 'outOfRange'],
  [{ trussSpacing: 0 }, 'trussSpacing', 'outOfRange'],
  [{ panelCount: 1e6 }, 'panelCount', 'integerOutOfRange'],
  [{ panelCount: 7 }, 'panelCount', 'evenPanelCount'],
  [{ exposure: 'B' }, 'exposure', 'exposureNotAllowed'],
  [{ roofShape: 'parallelChord', heelDepth: 0 }, 'heelDepth', 'minimumTrussDepth'],
  [{ sections: { topChord: 'SHS-1x1x1' } }, 'sections.topChord', 'invalidValue'],
])('%j is reported at %s as %s', (overrides, path, key) => {
  expect(validateInputs('truss', createInputs(overrides)).issues).toMatchObject([{ path, key }]);
});

test('calculating invalid inputs throws an error that names the field', () => {
  expect(() => calculateTruss({ span: 0 })).toThrow('span');
});
