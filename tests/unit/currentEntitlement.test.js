import { getCurrentEntitlement } from '../../features/plan/services/currentEntitlement';
import { DAY_MS } from '../../functions/common/time';

// The phone's clock is 100 days ahead of the server's.
const RECEIVED_AT = 100 * DAY_MS;
const TRIAL_END = 7 * DAY_MS;
const usage = { quotaUnits: 100, usedUnits: 40, serverTime: 0 };
const trial = { ...usage, tier: 'trial', trialEndsAt: TRIAL_END, resetAt: TRIAL_END, expiresAt: TRIAL_END };
const annualPlan = { ...usage, tier: 'plus', trialEndsAt: null, resetAt: 30 * DAY_MS, expiresAt: 365 * DAY_MS };

function advanceDays(entitlement, dayCount) {
  return getCurrentEntitlement({ entitlement, receivedAt: RECEIVED_AT }, RECEIVED_AT + dayCount * DAY_MS);
}

test.each([
  [0, 7],
  [0.5, 7],
  [6.9, 1],
])("after %d days the trial has %i days left, whatever the phone's clock says", (dayCount, expectedDays) => {
  expect(advanceDays(trial, dayCount).trialDaysLeft).toBe(expectedDays);
});

test('a trial ends offline', () => {
  expect(advanceDays(trial, 7)).toMatchObject({ tier: 'none', remainingUnits: 0, canStartTrial: false });
});

test('units reset offline', () => {
  expect([29, 30].map((dayCount) => advanceDays(annualPlan, dayCount).remainingUnits)).toEqual([60, 100]);
});
