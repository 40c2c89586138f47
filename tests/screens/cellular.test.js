import { calculateProject, getCalculator, getDefaultInputs } from '@saoek/engine';
import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { cellularDefinition } from '../../features/cellular/definition';
import { openProject, pressLabel, pressRadio, pressTestId, pressText, typeInto } from '../support/renderApp';

const pointLoad = { position: 4, deadLoad: 1, liveLoad: 2 };

function openBeam(project, options) {
  return openProject({ tool: 'cellular', ...project }, options);
}

/** Returns the centre of an opening or post in the elevation of the default beam. */
function findMemberCenter(memberId) {
  const result = calculateProject('cellular', getDefaultInputs('cellular'));
  const viewport = { width: Dimensions.get('window').width, height: cellularDefinition.diagramHeight };
  const { primitives } = getCalculator('cellular').drawRatios(result, viewport);
  const { points } = primitives.find((primitive) => primitive.memberId === memberId);
  const opposite = points[points.length / 2];
  return { x: (points[0].x + opposite.x) / 2, y: (points[0].y + opposite.y) / 2 };
}

test('a run shows the verdict and the gain in depth', async () => {
  await openBeam();
  await pressTestId('run');
  expect(within(await screen.findByTestId('verdict')).getByText('Pass')).toBeOnTheScreen();
  // 400 mm becomes 578.6 mm.
  expect(within(screen.getByTestId('expansion')).getByText('+45 %')).toBeOnTheScreen();
});

test.each([
  ['O3', 'Vierendeel bending'],
  ['WP4', 'Web-post buckling'],
])('tapping %s in the elevation opens its checks', async (memberId, checkName) => {
  await openBeam({ status: 'calculated' });
  await screen.findByTestId('diagram-ratios');
  const point = findMemberCenter(memberId);
  act(() => fireGestureHandler(getByGestureTestId('diagram-ratios-tap'), [point, point]));
  expect(await screen.findByText(memberId)).toBeOnTheScreen();
  expect(screen.getByText(checkName)).toBeOnTheScreen();
});

test('the diagrams include the cutting pattern', async () => {
  await openBeam({ status: 'calculated' });
  await pressTestId('tab-diagrams');
  expect(screen.getByRole('img', { name: 'Cutting pattern' })).toBeOnTheScreen();
});

test('a spacing outside the method is refused with its limit', async () => {
  await openBeam();
  await typeInto('Centre spacing', '640');
  expect(
    await screen.findByText('Spacing ÷ diameter is 1.6. Design Guide 31 needs more than 1.08 and less than 1.5'),
  ).toBeOnTheScreen();
});

test('hexagonal openings switch the method to Design Guide 31', async () => {
  await openBeam({ inputs: { method: 'p355' } });
  await pressTestId('field-openingShape');
  await pressText('Hexagonal');
  expect(await screen.findByText('AISC Design Guide 31 · SS400')).toBeOnTheScreen();
});

test.each([
  ['600x200x11', /H 600×200×11×17/, '600'],
  ['396x199', /H 396×199×7×11/, '400'],
  ['450x200', /H 450×200×9×14/, '400'],
])('choosing the parent %s resizes the openings only if they no longer fit', async (query, name, expectedDiameter) => {
  await openBeam();
  await pressTestId('field-parentSection');
  await typeInto('Search, such as 400x200', query);
  await pressRadio(name);
  expect(await screen.findByDisplayValue(expectedDiameter)).toBe(screen.getByLabelText('Diameter'));
});

test('an added point load fills the openings near it', async () => {
  await openBeam();
  await pressTestId('group-pointLoads');
  await pressTestId('add-point-load');
  await typeInto('Distance from the left support', '4');
  await pressTestId('run');
  expect(await screen.findByText(/^Openings O6, O7 are near a point load/)).toBeOnTheScreen();
});

test('removing a point load can be undone', async () => {
  await openBeam({ inputs: { pointLoads: [pointLoad, { ...pointLoad, position: 8 }] } });
  await pressTestId('group-pointLoads');
  await pressLabel('Remove load P1');
  await screen.findByText('At 8 m');
  await pressText('Undo');
  expect(await screen.findByText('At 4, 8 m')).toBeOnTheScreen();
});

test('a span that ends before a point load marks that load', async () => {
  await openBeam({ inputs: { pointLoads: [pointLoad] } });
  await typeInto('Span', '4');
  expect(await screen.findByText('Enter 0.58 to 3.42 m, at least one beam depth from each support')).toBeOnTheScreen();
});
