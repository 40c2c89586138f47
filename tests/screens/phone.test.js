import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { BackHandler } from 'react-native';
import { App } from '../../App';
import { useBackHandler } from '../../hooks/useBackHandler';
import { readInputs } from '../support/projectSteps';
import { createTestServices, openProject, pressLabel, typeInto } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => hideSplashScreen.mockClear());
afterEach(() => jest.restoreAllMocks());

/** Replaces the Android back button, and returns a function that presses it. The newest listener is called first. */
function mockBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}

function isHiddenFromTalkBack(element) {
  if (!element) return false;
  return element.props.importantForAccessibility === 'no-hide-descendants' || isHiddenFromTalkBack(element.parent);
}

describe('the splash screen', () => {
  test('stays until the database of the session is open', async () => {
    const services = createTestServices();
    let finishOpening;
    const openSqlite = (fileName) =>
      new Promise((resolve) => {
        finishOpening = () => resolve(services.openSqlite(fileName));
      });
    render(<App services={{ ...services, openSqlite }} />);
    await waitFor(() => expect(finishOpening).toBeDefined());
    expect(hideSplashScreen).not.toHaveBeenCalled();

    finishOpening();
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });

  test('hides on the first launch', async () => {
    render(<App services={createTestServices({ user: null })} />);
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });

  test.each([
    ['the database', { openSqlite: () => Promise.reject(new Error('Disk full.')) }],
    ['the device state', { keyValueStorage: { getItem: () => Promise.reject(new Error('Disk full.')) } }],
  ])('hides when %s fails to load', async (_name, failingServices) => {
    render(<App services={{ ...createTestServices(), crashReports: { reportError() {} }, ...failingServices }} />);
    await screen.findByText('Try again');
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });
});

describe('the Android back button', () => {
  test('closes an open sheet and keeps its screen', async () => {
    const pressBack = mockBackButton();
    await openProject({ tool: 'truss' });
    await pressLabel('Project actions');
    await screen.findByText('Rename');
    pressBack();

    expect(screen.queryByText('Rename')).toBeNull();
    expect(screen.getByTestId('run')).toBeOnTheScreen();
  });

  test('stays with the newest listener when an older one renders again', () => {
    const pressBack = mockBackButton();
    const closedNames = [];
    function Listener({ name, children }) {
      useBackHandler(() => closedNames.push(name));
      return children;
    }
    const upper = <Listener name="upper" />;
    render(<Listener name="lower" />);
    screen.rerender(<Listener name="lower">{upper}</Listener>);
    screen.rerender(<Listener name="lower">{upper}</Listener>);
    pressBack();

    expect(closedNames).toEqual(['upper']);
  });
});

test('a comma from the keypad of a comma region is the decimal point', async () => {
  const services = { ...createTestServices(), decimalSeparator: ',' };
  const { database, projectId } = await openProject({ tool: 'truss' }, { services });
  await typeInto('Span', '12,500');

  expect(screen.getByLabelText('Span')).toHaveDisplayValue('12.500');
  await waitFor(async () => expect((await readInputs({ database, projectId })).span).toBe(12.5));
});

test('TalkBack cannot reach the screen under a sheet until the sheet closes', async () => {
  await openProject({ tool: 'truss' });
  const runButton = screen.getByTestId('run');
  await pressLabel('Project actions');
  await screen.findByText('Rename');
  expect(isHiddenFromTalkBack(runButton)).toBe(true);

  await pressLabel('Close');
  expect(isHiddenFromTalkBack(runButton)).toBe(false);
});

test('a number field selects its text on focus, and not again while it is edited', async () => {
  await openProject({ tool: 'truss' });
  expect(screen.getByLabelText('Span')).toHaveProp('selectTextOnFocus', true);
  fireEvent(screen.getByLabelText('Span'), 'focus');

  expect(screen.getByLabelText('Span')).toHaveProp('selectTextOnFocus', false);
});
