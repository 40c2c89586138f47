import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DAY_MS } from '../../functions/common/time';
import { cancelPurchases, recordPurchase } from '../../functions/plans/purchases';
import { createAccount } from '../support/emulators';
import { createChatRequest, createSubscriber } from '../support/plans';
import { createTestServer, expectRefusal } from '../support/testServer';

const parseBangkokTime = (text) => Date.parse(`${text}+07:00`);

let server;

function setTime(text) {
  server.advanceTime(parseBangkokTime(text) - server.getTime());
}

function refreshEntitlement(account) {
  return server.call('refreshEntitlement', {}, account);
}

beforeEach(() => {
  server = createTestServer();
  setTime('2027-01-31T10:00');
});

test('offers each tier monthly and annually, with its multiple of 100 units', async () => {
  const { offers } = await server.call('getOffers', {}, await createAccount());
  const expectedUnits = { plus: 100, pro: 500, max: 2000, engineer: 5000 };
  expect(offers).toEqual(
    Object.entries(expectedUnits).flatMap(([tier, quotaUnits]) =>
      ['month', 'year'].map((period) => ({ tier, period, quotaUnits, price: server.getPrices()[tier][period] })),
    ),
  );
});

describe('the trial', () => {
  test('grants the Plus quota for 7 days', async () => {
    expect(await server.call('startTrial', {}, await createAccount())).toMatchObject({
      tier: 'trial',
      quotaUnits: 100,
      trialEndsAt: parseBangkokTime('2027-02-07T10:00'),
    });
  });

  test('leaves the tier none', async () => {
    const account = await createAccount();
    await server.call('startTrial', {}, account);
    server.advanceTime(7 * DAY_MS);
    expect(await refreshEntitlement(account)).toMatchObject({ tier: 'none', quotaUnits: 0 });
  });

  test('cannot start twice', async () => {
    const account = await createAccount();
    await server.call('startTrial', {}, account);
    server.advanceTime(8 * DAY_MS);
    await expectRefusal(server.call('startTrial', {}, account), 'trialUsed');
  });

  test('cannot be spent under a paid plan', async () => {
    await expectRefusal(server.call('startTrial', {}, await createSubscriber(server)), 'planActive');
  });
});

describe('a purchase', () => {
  test('of a year from 31 January resets its units on 28 February and 31 March', async () => {
    const account = await createSubscriber(server, { period: 'year', remainingUnits: 0 });
    setTime('2027-02-28T09:59');
    expect((await refreshEntitlement(account)).usedUnits).toBe(100);
    setTime('2027-02-28T10:00');
    expect(await refreshEntitlement(account)).toMatchObject({
      usedUnits: 0,
      resetAt: parseBangkokTime('2027-03-31T10:00'),
    });
  });

  test('of a higher tier applies at the next refresh', async () => {
    const account = await createSubscriber(server, { remainingUnits: 0 });
    await recordPurchase(server, account.uid, { tier: 'max', period: 'month' });
    expect(await refreshEntitlement(account)).toMatchObject({ tier: 'max', quotaUnits: 2000, usedUnits: 0 });
  });

  test('of a lower tier starts when the current plan expires', async () => {
    const account = await createSubscriber(server, { tier: 'pro' });
    await recordPurchase(server, account.uid, { tier: 'plus', period: 'month' });
    expect((await refreshEntitlement(account)).tier).toBe('pro');
    setTime('2027-03-27T10:00');
    expect((await refreshEntitlement(account)).tier).toBe('plus');
  });

  test('of the same plan extends it and keeps the used units', async () => {
    const account = await createSubscriber(server, { remainingUnits: 40 });
    await recordPurchase(server, account.uid, { tier: 'plus', period: 'month' });
    expect(await refreshEntitlement(account)).toMatchObject({
      usedUnits: 60,
      expiresAt: parseBangkokTime('2027-03-31T10:00'),
    });
  });

  test('that is cancelled runs to its expiry', async () => {
    const account = await createSubscriber(server);
    await cancelPurchases(server, account.uid);
    setTime('2027-02-28T09:59');
    expect(await refreshEntitlement(account)).toMatchObject({ tier: 'plus', isCancelled: true });
  });

  test('ends at its expiry without a refresh', async () => {
    const account = await createSubscriber(server);
    setTime('2027-02-28T10:00');
    await expectRefusal(server.call('chat', createChatRequest(), account), 'planRequired');
  });
});

describe('the operator script', () => {
  const runOperator = (...parameters) => promisify(execFile)(process.execPath, ['scripts/operator.mjs', ...parameters]);

  test('records a purchase that the next refresh picks up', async () => {
    const account = await createAccount();
    await runOperator('purchase', account.email, 'engineer', 'year');
    server = createTestServer();
    expect(await refreshEntitlement(account)).toMatchObject({ tier: 'engineer', period: 'year' });
  });

  test('prints its usage for an unknown tier', async () => {
    await expect(runOperator('purchase', 'a@saoek.test', 'gold', 'year')).rejects.toThrow(/Usage/);
  });
});
