import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { seedSampleSeason } from '../../dev/sample/seedSampleSeason';
import { DatePicker } from '../../src/device/DatePicker';
import { PRO_STATUS } from '../../src/models/proStatus';
import { createFixedProStore, FIXED_PRICE } from '../support/createFixedProStore';
import { createTestContext } from '../support/testContext';

// These tests render with React Native's iOS modules instead of react-native-web, which hides native-only faults.

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'setImmediate'] });

async function renderApp(deviceOverrides) {
  const context = createTestContext({
    DatePicker,
    haptics: { playImpact: jest.fn(), playWarning: jest.fn() },
    wakeLock: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    systemAppearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn() },
    ...deviceOverrides,
  });
  await seedSampleSeason(context);
  render(<App device={context.device} />);
}

const pressControl = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 30_000 }));

test('a live goal raises the score', async () => {
  await renderApp();
  await pressControl('button', /^Resume vs /);
  await pressControl('radio', '#22 Grant');
  await pressControl('button', 'Goal');
  expect(await screen.findByLabelText('Hawks score: 7')).toBeOnTheScreen();
});

test('a select expands to the picker wheel and shows the picked option', async () => {
  await renderApp();
  await pressControl('button', 'Coach');
  await pressControl('button', 'New Game');
  await pressControl('button', /^Team, /);
  const wheel = screen.getByLabelText('Team');
  const { label, value } = wheel.props.items[1];
  fireEvent(wheel, 'change', { nativeEvent: { newValue: value, newIndex: 1 } });
  expect(await screen.findByRole('button', { name: `Team, ${label}` })).toBeOnTheScreen();
});

test.each(['Tactics', 'Stats', 'More'])('the %s tab renders', async (name) => {
  await renderApp();
  await pressControl('button', name);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

async function openProScreen(status) {
  await renderApp({ proStore: createFixedProStore(status) });
  await pressControl('button', 'More');
  await pressControl('button', 'Pro');
}

test('the Pro screen shows the store’s price', async () => {
  await openProScreen(PRO_STATUS.notOwned);
  expect(await screen.findByRole('button', { name: `Buy for ${FIXED_PRICE}` })).toBeOnTheScreen();
});

test('ownership that the store reports at start-up unlocks Pro', async () => {
  await openProScreen(PRO_STATUS.owned);
  expect(await screen.findByText('Pro is unlocked')).toBeOnTheScreen();
});
