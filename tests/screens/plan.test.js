import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeveloperPanel } from '../../dev/panel/DeveloperPanel';
import { createBilling } from '../../services/billing';
import { createAccount } from '../support/emulators';
import { createTestServices, pressLabel, pressTestId, pressText, renderApp } from '../support/renderApp';
import { createEmulatorPhone, renderOnEmulators } from '../support/renderOnEmulators';

async function openPlan(options, render = renderApp) {
  const app = await render(options);
  await pressTestId('navigation-Plan');
  return app;
}

async function findInCurrentPlan(text) {
  return within(await screen.findByTestId('current-plan')).findByText(text);
}

async function buyTier(tier) {
  await pressTestId(`offer-${tier}`);
  await pressTestId('purchase');
}

test('acceptance check 7: a new account starts the trial without a card and has 7 days left', async () => {
  await openPlan({}, renderOnEmulators);
  await pressTestId('start-trial');

  expect(await findInCurrentPlan('Trial')).toBeOnTheScreen();
  expect(await findInCurrentPlan('7 days left')).toBeOnTheScreen();
});

test('Home shows the remaining quota', async () => {
  await renderApp({ plan: { tier: 'pro', usedUnits: 36 } });
  expect(await screen.findByText('464 of 500 AI units left')).toBeOnTheScreen();
});

test('an annual purchase becomes the current plan', async () => {
  await openPlan();
  await pressTestId('tab-year');
  await buyTier('max');

  expect(await findInCurrentPlan('0 of 2,000')).toBeOnTheScreen();
  expect(await findInCurrentPlan('Annual')).toBeOnTheScreen();
});

test('a failed purchase is reported and leaves the plan', async () => {
  const { services } = await openPlan({ plan: { tier: 'plus' } });
  await screen.findByTestId('offer-pro');
  services.billing.faultStore.setState({ fault: 'fail' });
  await buyTier('pro');

  expect(await screen.findByText(/That did not go through/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 100', { includeHiddenElements: true })).toBeTruthy();
});

test('production Billing without a checkout URL says that plans are not on sale', async () => {
  const services = createTestServices();
  await openPlan({ services: { ...services, billing: createBilling(services) } });
  await buyTier('pro');
  expect(await screen.findByText(/Plans are not on sale in this app/)).toBeOnTheScreen();
});

test('production Billing opens the checkout URL and grants nothing itself', async () => {
  const services = createTestServices();
  const openUrl = jest.fn();
  const billing = createBilling({ ...services, checkoutUrl: 'https://pay.saoek.test/buy', openUrl });
  await openPlan({ services: { ...services, billing } });
  await buyTier('pro');

  await screen.findByText(/once the payment is recorded/);
  expect(openUrl).toHaveBeenCalledWith('https://pay.saoek.test/buy?tier=pro&period=month');
  expect(await findInCurrentPlan('No plan')).toBeOnTheScreen();
});

test('restore picks up a purchase that was made outside the app', async () => {
  const { services } = await openPlan();
  await findInCurrentPlan('No plan');
  await services.functions.call('devChangePlan', { action: 'purchase', tier: 'engineer', period: 'month' });
  await pressText('Restore purchases');
  expect(await findInCurrentPlan('Engineer')).toBeOnTheScreen();
});

test('the last known plan applies after a restart without the server, until a retry succeeds', async () => {
  const { services } = await openPlan({ plan: { tier: 'pro' } });
  await findInCurrentPlan('Pro');
  screen.unmount();
  services.billing.faultStore.setState({ fault: 'fail' });
  await openPlan({ services });

  await screen.findByText(/This is the last known one/);
  expect(await findInCurrentPlan('Pro')).toBeOnTheScreen();
  services.billing.faultStore.setState({ fault: 'none' });
  await act(async () => fireEvent.press(screen.getAllByText('Try again')[0]));
  expect(screen.queryByText(/This is the last known one/)).toBeNull();
});

test('a trial that has ended is not offered again', async () => {
  await openPlan({ plan: { trialEndsAt: 1000 } });
  await findInCurrentPlan(/Calculators, projects and reports keep working/);
  expect(screen.queryByTestId('start-trial')).toBeNull();
});

test('a cancelled plan shows when it ends', async () => {
  await openPlan({ plan: { tier: 'plus', isCancelled: true } });
  expect(await findInCurrentPlan('Cancelled')).toBeOnTheScreen();
  expect(await findInCurrentPlan('Ends on')).toBeOnTheScreen();
});

test('consent can be withdrawn', async () => {
  const { services } = await openPlan({ plan: { tier: 'plus', hasAiConsent: true } });
  const consentSwitch = await screen.findByLabelText('Share data with the AI provider');
  await act(async () => fireEvent(consentSwitch, 'valueChange', false));
  expect((await services.billing.getEntitlement()).hasAiConsent).toBe(false);
});

test('the developer panel grants a purchase', async () => {
  const account = await createAccount();
  const services = { ...(await createEmulatorPhone({ account })), PlanAccessory: DeveloperPanel };
  await openPlan({ services, uid: account.uid });
  await pressLabel('Developer panel');
  await pressText('max');
  await screen.findByRole('radio', { name: 'max', checked: true });
  expect((await services.billing.getEntitlement()).quotaUnits).toBe(2000);
});
