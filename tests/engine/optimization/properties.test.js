import { calculateProject, getDefaultInputs, optimizeSections, validateInputs } from '@saoek/engine';
import { FLANGE_THICKNESSES, WEB_THICKNESSES } from '@saoek/engine/calculators/peb/inputs.js';
import { createTemplateInputs } from '@saoek/engine/calculators/simple/templates.js';
import { applyCandidates } from '@saoek/engine/optimization/evaluation.js';
import { getSection, listSectionIds } from '@saoek/engine/sections/library.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import { generateDecimal } from '../../support/arbitraries';

const MASS_TOLERANCE = 1e-6;

function sampleProjects(tool, fields, count, toInputs = (overrides) => ({ ...getDefaultInputs(tool), ...overrides })) {
  return fc
    .sample(fc.record(fields), { seed: 360, numRuns: count })
    .map((values) => ({ tool, ...optimizeSections(tool, toInputs(values)) }));
}

const trusses = sampleProjects(
  'truss',
  {
    span: generateDecimal(4, 16),
    pitch: generateDecimal(5, 35),
    panelCount: fc.constantFrom(4, 6),
    trussType: fc.constantFrom('pratt', 'howe', 'warren', 'fink'),
    roofShape: fc.constantFrom('gable', 'monoPitch'),
    trussSpacing: generateDecimal(2, 5),
    deadLoad: generateDecimal(0, 0.6),
  },
  4,
);
const buildings = sampleProjects(
  'simple',
  {
    templateId: fc.constant('carport'),
    width: generateDecimal(3, 7),
    length: generateDecimal(3, 7),
    eaveHeight: generateDecimal(2.2, 3.5),
    roofing: fc.constantFrom('metalSheet', 'concreteTile'),
    province: fc.constantFrom('bangkok', 'songkhla'),
  },
  2,
  createTemplateInputs,
);
const frames = sampleProjects('peb', { span: generateDecimal(12, 36), eaveHeight: generateDecimal(4, 9) }, 2);
const beams = sampleProjects('cellular', { span: generateDecimal(6, 18), liveLoad: generateDecimal(2, 15) }, 2);
const projects = [...trusses, ...buildings, ...frames, ...beams];

function getMass({ result }, inputs) {
  return sumBy(result.groups, ({ groupId, length }) => length * getSection(inputs.sections[groupId]).mass);
}

function isBuildable({ tool, result }, { sections }) {
  if (tool !== 'truss') return true;
  const getWidth = (groupId) => getSection(sections[groupId]).width;
  const webWidths = result.groups
    .filter(({ groupId }) => ['diagonals', 'verticals'].includes(groupId))
    .map(({ groupId }) => getWidth(groupId));
  const chords = [sections.topChord, sections.bottomChord].map(getSection);
  return chords.every(
    ({ width, nominal }) =>
      width / nominal.t <= 35 && webWidths.every((webWidth) => webWidth <= width && webWidth >= 0.35 * width),
  );
}

/** Lists every design that differs from `inputs` in the sections of `groupIds`, within each group's family. */
function listVariations(inputs, [groupId, ...otherGroupIds]) {
  if (!groupId) return [inputs];
  return listSectionIds([getSection(inputs.sections[groupId]).family]).flatMap((sectionId) =>
    listVariations({ ...inputs, sections: { ...inputs.sections, [groupId]: sectionId } }, otherGroupIds),
  );
}

function findPassingDesigns(project, designs, massLimit) {
  return designs
    .filter((inputs) => getMass(project, inputs) < massLimit && isBuildable(project, inputs))
    .filter((inputs) => calculateProject(project.tool, inputs).pass)
    .map((inputs) => inputs.sections);
}

test('every answer passes', () => {
  expect(projects.filter(({ result }) => !result.pass)).toEqual([]);
});

test('a second search changes nothing', () => {
  expect(projects.map(({ tool, inputs }) => optimizeSections(tool, inputs).inputs)).toEqual(
    projects.map(({ inputs }) => inputs),
  );
});

test('tube joints keep to their width and wall limits', () => {
  expect(trusses.filter((project) => !isBuildable(project, project.inputs))).toEqual([]);
});

test('no group can take a lighter section and pass', () => {
  const lighterDesigns = [...trusses, ...buildings].flatMap((project) => {
    const designs = project.result.groups.flatMap(({ groupId }) => listVariations(project.inputs, [groupId]));
    return findPassingDesigns(project, designs, getMass(project, project.inputs) - MASS_TOLERANCE);
  });
  expect(lighterDesigns).toEqual([]);
});

test('no PEB plate can be one stock size thinner and pass', () => {
  const thinnerDesigns = frames.flatMap(({ inputs }) =>
    ['column', 'rafter'].flatMap((member) =>
      inputs[member].segments.flatMap((plates, index) =>
        Object.entries({ webThickness: WEB_THICKNESSES, flangeThickness: FLANGE_THICKNESSES }).map(([name, sizes]) =>
          applyCandidates(inputs, [
            { changes: { [`${member}.segments.${index}.${name}`]: sizes[sizes.indexOf(plates[name]) - 1] } },
          ]),
        ),
      ),
    ),
  );
  const validDesigns = thinnerDesigns.filter((inputs) => validateInputs('peb', inputs).inputs);
  expect(validDesigns.filter((inputs) => calculateProject('peb', inputs).pass)).toEqual([]);
});

test('exhaustive search over both chords is not 2 % lighter', () => {
  const lighterDesigns = trusses.slice(0, 2).flatMap((project) => {
    const designs = listVariations(project.inputs, ['topChord', 'bottomChord']);
    return findPassingDesigns(project, designs, getMass(project, project.inputs) / 1.02);
  });
  expect(lighterDesigns).toEqual([]);
});
