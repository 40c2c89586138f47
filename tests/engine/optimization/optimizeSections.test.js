import { calculateProject, getDefaultInputs, optimizeSections, searchSections, validateInputs } from '@saoek/engine';
import { createBeam } from '@saoek/engine/calculators/cellular/layout.js';
import { createSectionRater } from '@saoek/engine/optimization/rateSections.js';
import { getSection } from '@saoek/engine/sections/library.js';

function optimizeDefaults(tool, overrides, options) {
  return optimizeSections(tool, { ...getDefaultInputs(tool), ...overrides }, options);
}

describe.each(['truss', 'peb', 'cellular', 'simple'])('%s', (tool) => {
  const { inputs, result } = optimizeDefaults(tool);

  test('the answer is the ordinary calculation of its inputs', () => {
    expect(result).toEqual({ ...calculateProject(tool, inputs), pass: true });
  });

  test('the answer is lighter than the default design', () => {
    expect(result.steelMass).toBeLessThan(calculateProject(tool, getDefaultInputs(tool)).steelMass);
  });

  test('a target ratio bounds every check', () => {
    expect(optimizeDefaults(tool, {}, { targetRatio: 0.8 }).result.maxRatio).toBeLessThanOrEqual(0.8);
  });
});

test('a locked group keeps its section', () => {
  const { inputs } = optimizeDefaults('truss', {}, { lockedGroupIds: ['topChord'] });
  expect(inputs.sections.topChord).toBe(getDefaultInputs('truss').sections.topChord);
});

test('a locked PEB column keeps its plates and its knee depth', () => {
  expect(optimizeDefaults('peb', {}, { lockedGroupIds: ['column1'] }).inputs.column).toEqual(
    getDefaultInputs('peb').column,
  );
});

test('locked openings keep their size', () => {
  expect(optimizeDefaults('cellular', {}, { lockedGroupIds: ['openings'] }).inputs).toMatchObject({
    openingDiameter: 400,
    openingSpacing: 580,
  });
});

test('a family applies to every truss group', () => {
  const { purlins: _purlins, ...sections } = optimizeDefaults('truss', {}, { family: 'pipe' }).inputs.sections;
  expect(Object.values(sections).map((sectionId) => getSection(sectionId).family)).toEqual([
    'pipe',
    'pipe',
    'pipe',
    'pipe',
  ]);
});

test('a depth limit bounds the truss sections', () => {
  const { inputs } = optimizeDefaults('truss', {}, { depthLimit: 80, lockedGroupIds: ['purlins'] });
  expect(
    Math.max(getSection(inputs.sections.topChord).depth, getSection(inputs.sections.bottomChord).depth),
  ).toBeLessThanOrEqual(80);
});

test('a depth limit bounds the expanded beam', () => {
  expect(createBeam(optimizeDefaults('cellular', {}, { depthLimit: 500 }).inputs).depth).toBeLessThanOrEqual(500);
});

test('a depth limit bounds the PEB knee', () => {
  expect(optimizeDefaults('peb', {}, { depthLimit: 700 }).inputs.rafter.startWebDepth).toBeLessThan(700);
});

test('another family is used when none in the present one passes', () => {
  const { result } = optimizeDefaults('truss', {
    span: 50,
    panelCount: 12,
    pitch: 5,
    heelDepth: 1.5,
    buildingLength: 60,
  });
  expect(result.pass).toBe(true);
});

test('the closest design is returned as failing when nothing passes', () => {
  expect(optimizeDefaults('truss', { span: 3, eaveHeight: 12 })).toMatchObject({
    meetsLimits: false,
    result: { pass: false },
  });
});

test('the search yields progress before it ends', () => {
  expect(searchSections('truss', getDefaultInputs('truss')).next()).toMatchObject({
    done: false,
    value: { isPassing: true },
  });
});

test('an optimized PEB frame has valid inputs with one depth at the knee', () => {
  const { inputs } = validateInputs('peb', optimizeDefaults('peb', { span: 36 }).inputs);
  expect(inputs.column.segments.at(-1).endWebDepth).toBe(inputs.rafter.startWebDepth);
});

test('a tool without sections is refused by name', () => {
  expect(() => optimizeDefaults('foundation')).toThrow('foundation');
});

test('the mass difference of a candidate is its group length times the change in mass', () => {
  // TIS 107 lists SHS 75×75×3.2 at 7.01 kg/m and SHS 75×75×4 at 8.59 kg/m; the bottom chord is 12 m long.
  const { massChange } = createSectionRater('truss', getDefaultInputs('truss'), 'bottomChord').rateSection(
    'SHS-75x75x3.2',
  );
  expect(massChange).toBeCloseTo(12 * (7.01 - 8.59), 0);
});

test('the picker ranks passing sections by mass, ahead of failing ones', () => {
  const { rankSections } = createSectionRater('truss', getDefaultInputs('truss'), 'bottomChord');
  expect(rankSections(['SHS-25x25x2', 'SHS-150x150x6', 'SHS-100x100x4'])).toEqual([
    'SHS-100x100x4',
    'SHS-150x150x6',
    'SHS-25x25x2',
  ]);
});
