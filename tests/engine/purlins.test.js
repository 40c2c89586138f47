import { calculateProject, explainResult, getDefaultInputs } from '@saoek/engine';
import { getSection } from '@saoek/engine/sections/library.js';
import { toRadians, toWeight } from '@saoek/engine/utils/numbers.js';
import { expectRelativelyClose } from '../support/assertions';

const truss = getDefaultInputs('truss');

function calculateWithSections(tool, sections, changes) {
  const inputs = getDefaultInputs(tool);
  return calculateProject(tool, { ...inputs, ...changes, sections: { ...inputs.sections, ...sections } });
}

test('the edge purlin takes the edge suction along its span and the corner suction at its end', () => {
  // Purlins 6 / (7 cos 15°) = 0.887 m apart on a 5 m span take the 2 m² row: edge −3.75 and corner −4.75, less 1.4.
  const spacing = 6 / (7 * Math.cos(toRadians(15)));
  const meanRoofHeight = 5.4 + 3 * Math.tan(toRadians(15));
  const lineLoad = 1.6 * 0.390625 * (meanRoofHeight / 10) ** 0.2 * spacing;
  const weight = 0.9 * (0.05 * spacing + toWeight(getSection(truss.sections.purlins).mass)) * Math.cos(toRadians(15));
  const uniformLoad = 5.15 * lineLoad - weight;
  const farReaction = (uniformLoad * 5) / 2 + (lineLoad * 1.2 ** 2) / (2 * 5);

  const { checks } = calculateProject('truss', { ...truss, overhang: 0 });
  const { demand } = checks.find((check) => check.memberId === 'P1' && check.checkName === 'hogging');
  expectRelativelyClose(demand, farReaction ** 2 / (2 * uniformLoad), 1e-9);
});

describe.each([
  // 16 bays of purlins, with two at the ridge, over 30 m.
  ['truss', 18 * 30],
  // 10 bays on each slope, over 48 m.
  ['peb', 22 * 48],
])('the %s tool', (tool, expectedLength) => {
  const result = calculateProject(tool, getDefaultInputs(tool));

  test('counts the purlins of the whole building', () => {
    expect(result.quantities.find((item) => item.groupId === 'purlins').length).toBe(expectedLength);
  });

  test('fails with purlins that are too small', () => {
    const { checks } = calculateWithSections(tool, { purlins: 'C-75x45x15x1.6' });
    expect(new Set(checks.filter((check) => !check.pass).map((check) => check.groupId))).toEqual(new Set(['purlins']));
  });

  test('explains a purlin check down to its ratio', () => {
    const check = result.checks.find(({ checkName }) => checkName === 'biaxialBending');
    expect(explainResult(tool, result).getSteps(check).at(-1).value).toBeCloseTo(check.ratio, 9);
  });

  test('plots the shear and moment of a purlin', () => {
    const views = explainResult(tool, result).getViews({ memberId: 'P1' });
    expect(views.map((view) => view.name)).toEqual(expect.arrayContaining(['shear', 'moment']));
  });
});

test('a truss chord of lipped channels is checked to AS/NZS 4600', () => {
  const { checks } = calculateWithSections('truss', { topChord: '2C-100x50x20x3.2' });
  const standards = checks.filter((check) => check.groupId === 'topChord').map((check) => check.clause.split(' ')[0]);
  expect(new Set(standards)).toEqual(new Set(['AS/NZS']));
});

test('a single lipped channel on a gusset is weakened by its eccentricity', () => {
  const getRatio = (webConnection) =>
    calculateWithSections('truss', { diagonals: 'C-100x50x20x2.3' }, { webConnection }).checks.find(
      (check) => check.memberId === 'D1' && check.checkName === 'tensionWithBending',
    ).ratio;
  expect(getRatio('gusset')).toBeGreaterThan(2 * getRatio('direct'));
});
