import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createStandInProvider } from '../../dev/functions/ai/standInProvider';
import { MINUTE_MS } from '../../functions/common/time';
import { defineMeteredCallable } from '../../functions/plans/quota';
import { createAccount, listServerDocuments } from '../support/emulators';
import { createChatRequest, createSubscriber, getUsedUnits } from '../support/plans';
import { createTestServer, expectRefusal } from '../support/testServer';

const standIn = createStandInProvider();

function setUp() {
  const generateObject = jest.fn(standIn.generateObject);
  return { generateObject, server: createTestServer({ aiProvider: { generateObject } }) };
}

/** Starts a chat request and returns once it holds its reservation. `finish` lets the provider reply. */
function startSuspendedRequest({ server, generateObject }, request, account) {
  return new Promise((resolveStarted) => {
    generateObject.mockImplementationOnce(async (modelRequest) => {
      await new Promise((finish) => resolveStarted({ finish, outcome }));
      return standIn.generateObject(modelRequest);
    });
    const outcome = server.call('chat', request, account);
  });
}

test('20 parallel requests with 5 units left give exactly 5 replies and 5 units charged', async () => {
  const { server } = setUp();
  const account = await createSubscriber(server, { remainingUnits: 5 });
  const outcomes = await Promise.allSettled(
    Array.from({ length: 20 }, () => server.call('chat', createChatRequest(), account)),
  );
  const reasons = outcomes.map((outcome) => outcome.reason?.details?.reason ?? outcome.status).sort();
  expect(reasons).toEqual([...Array(5).fill('fulfilled'), ...Array(15).fill('quotaExhausted')]);
  expect(await getUsedUnits(server, account)).toBe(100);
  expect(await listServerDocuments(`users/${account.uid}/chatThreads`)).toHaveLength(5);
}, 180000);

test('a retry with the same requestId returns the stored reply, even with no units left', async () => {
  const { server, generateObject } = setUp();
  const account = await createSubscriber(server, { remainingUnits: 1 });
  const request = createChatRequest();
  const firstResponse = await server.call('chat', request, account);
  expect(await server.call('chat', request, account)).toEqual(firstResponse);
  expect(generateObject).toHaveBeenCalledTimes(1);
});

test('refuses a retry while the first request runs', async () => {
  const context = setUp();
  const account = await createSubscriber(context.server);
  const request = createChatRequest();
  await startSuspendedRequest(context, request, account);
  await expectRefusal(context.server.call('chat', request, account), 'requestInProgress');
});

test('a failed request charges nothing and frees its unit', async () => {
  const { server, generateObject } = setUp();
  const account = await createSubscriber(server, { remainingUnits: 1 });
  const request = createChatRequest();
  generateObject.mockRejectedValueOnce(new Error('The provider is down.'));
  await expectRefusal(server.call('chat', request, account), 'aiUnavailable');
  expect(await getUsedUnits(server, account)).toBe(99);
  expect((await server.call('chat', request, account)).entitlement.usedUnits).toBe(100);
});

test("a crashed request's unit is free after the function's timeout", async () => {
  const context = setUp();
  const account = await createSubscriber(context.server, { remainingUnits: 1 });
  await startSuspendedRequest(context, createChatRequest(), account);
  context.server.advanceTime(2 * MINUTE_MS);
  expect((await context.server.call('chat', createChatRequest(), account)).entitlement.usedUnits).toBe(100);
});

test('a reply that outlives its reservation cannot overspend', async () => {
  const context = setUp();
  const account = await createSubscriber(context.server, { remainingUnits: 1 });
  const { finish, outcome } = await startSuspendedRequest(context, createChatRequest(), account);
  context.server.advanceTime(2 * MINUTE_MS);
  await context.server.call('chat', createChatRequest(), account);
  finish();
  await expectRefusal(outcome, 'aiUnavailable');
  expect(await getUsedUnits(context.server, account)).toBe(100);
});

test('refuses an account without a plan', async () => {
  await expectRefusal(setUp().server.call('chat', createChatRequest(), await createAccount()), 'planRequired');
});

test('sends nothing to the provider without consent', async () => {
  const { server, generateObject } = setUp();
  const account = await createSubscriber(server);
  await server.call('setAiConsent', { hasAiConsent: false }, account);
  await expectRefusal(server.call('chat', createChatRequest(), account), 'consentRequired');
  expect(generateObject).not.toHaveBeenCalled();
});

describe('the cost and tier of each function', () => {
  async function callMetered(name, subscription) {
    const { server } = setUp();
    const definition = { name, schema: z.object({}), options: { timeoutSeconds: 60 } };
    server.functions.metered = defineMeteredCallable(server, definition, () => ({ reply: {} }));
    return server.call('metered', { requestId: randomUUID() }, await createSubscriber(server, subscription));
  }

  test.each([
    ['chat', 1],
    ['renderHouse', 5],
    ['boqFromDrawing', 10],
  ])('%s charges %i', async (name, expectedUnits) => {
    expect((await callMetered(name, { tier: 'engineer' })).entitlement.usedUnits).toBe(expectedUnits);
  });

  test('renderHouse is refused with 4 units left', async () => {
    await expectRefusal(callMetered('renderHouse', { remainingUnits: 4 }), 'quotaExhausted');
  });

  test('boqFromDrawing is refused below the Engineer tier', async () => {
    await expectRefusal(callMetered('boqFromDrawing', { tier: 'max' }), 'tierRequired');
  });
});
