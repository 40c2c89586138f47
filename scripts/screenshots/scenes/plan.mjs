import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';

async function captureNewAccount({ page, capture, language }) {
  await page.getByTestId('quota-panel').waitFor();
  await capture('home');
  await tapTestId(page, 'navigation-Plan');
  await capture('none');
  await tapTestId(page, 'start-trial');
  await capture('trial');
  await tapTestId(page, 'tab-year');
  await tapTestId(page, 'offer-pro');
  await capture('purchase');
  await tapTestId(page, 'purchase');
  await capture('purchased');
  await scrollBy(page, 2000);
  await tapText(page, readText(language, 'plan:manage.title'));
  await capture('manage');
  await closeSheet(page, language);
  await capture('bottom');
}

async function capturePlan({ page, capture }) {
  await tapTestId(page, 'navigation-Plan');
  await capture('plan');
}

async function captureFailure({ page, capture }) {
  await page.getByTestId('quota-panel').waitFor();
  await capture('home');
  await page.evaluate(() => Object.assign(globalThis.screenshotScene.faults, { refreshEntitlement: 'fail' }));
  await capturePlan({ page, capture });
}

export const scenes = [
  { name: 'plan-new', setup: { plan: {} }, run: captureNewAccount },
  { name: 'plan-ended', setup: { plan: { trialEndsAt: 1000 } }, run: capturePlan },
  {
    name: 'plan-cancelled',
    setup: { plan: { tier: 'engineer', usedUnits: 4700, isCancelled: true } },
    run: capturePlan,
  },
  { name: 'plan-loading', setup: { faults: { refreshEntitlement: 'delay', getOffers: 'delay' } }, run: capturePlan },
  { name: 'plan-offline', setup: { isOnline: false }, run: capturePlan },
  {
    name: 'plan-failed',
    setup: { plan: { tier: 'plus', usedUnits: 75 }, faults: { getOffers: 'fail' } },
    run: captureFailure,
  },
];
