import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ServiceError } from '../../services/serviceError';
import { connectFunctions, createAccount } from '../support/emulators';
import { openProject, pressLabel, pressTestId, pressText, renderApp } from '../support/renderApp';
import { renderOnEmulators } from '../support/renderOnEmulators';
import { failNextCall, interceptCalls } from '../support/serverCalls';

const PLUS = { tier: 'plus', hasAiConsent: true };
const QUESTION = 'How is wind pressure found?';
const CALCULATED_TRUSS = { tool: 'truss', name: 'Warehouse', status: 'calculated' };

async function openNewChat(options) {
  const app = await renderApp({ plan: PLUS, ...options });
  await pressTestId('navigation-Assistant');
  await pressTestId('new-chat');
  return app;
}

async function typeQuestion(text = QUESTION) {
  fireEvent.changeText(await screen.findByTestId('question'), text);
}

async function sendQuestion(text) {
  await typeQuestion(text);
  await pressTestId('send');
}

async function findReply() {
  return within(await screen.findByTestId('reply'));
}

test('acceptance check 9: AI Explain cites clauses and uses 1 unit', async () => {
  const account = await createAccount();
  const functions = connectFunctions(account);
  await functions.call('startTrial');
  await renderOnEmulators({ account, projects: [CALCULATED_TRUSS] });
  await screen.findByText('100 of 100 AI units left');
  await pressText('Warehouse');
  await pressTestId('ai-explain');
  await pressTestId('allow-ai');
  const reply = await findReply();

  expect(reply.getAllByTestId('citation')[0]).toHaveAccessibleName(/^AISC 360-16 · /);
  expect(reply.getAllByTestId('reply-step').length).toBeGreaterThan(1);
  expect(screen.getByText('99 units left')).toBeOnTheScreen();
  expect((await functions.call('refreshEntitlement')).usedUnits).toBe(1);
});

async function createTrialAccount() {
  const account = await createAccount();
  const functions = connectFunctions(account);
  await functions.call('startTrial');
  await functions.call('setAiConsent', { hasAiConsent: true });
  return { account, functions };
}

test('a charged reply whose response was lost replaces the failure', async () => {
  const { services } = await renderOnEmulators({ account: (await createTrialAccount()).account });
  await screen.findByText('100 of 100 AI units left');
  const { call } = services.functions;
  jest.spyOn(services.functions, 'call').mockImplementationOnce(async (name, data) => {
    await call(name, data);
    throw new ServiceError('timeout');
  });
  await pressTestId('navigation-Assistant');
  await pressTestId('new-chat');
  await sendQuestion();

  await findReply();
  await screen.findByText('99 units left');
  expect(screen.queryByText('AI unavailable, try again')).toBeNull();
  expect(screen.getByTestId('question')).toHaveDisplayValue('');
});

test('a thread from another phone arrives by sync', async () => {
  const { account, functions } = await createTrialAccount();
  await functions.call('chat', { requestId: randomUUID(), threadId: randomUUID(), language: 'en', question: QUESTION });
  await renderOnEmulators({ account });
  await pressTestId('navigation-Assistant');
  await pressText(QUESTION);
  expect((await findReply()).getByText(/^Wind pressure is the product/)).toBeOnTheScreen();
});

test('AI Explain is disabled for a stale result', async () => {
  await openProject({ tool: 'truss', status: 'stale' }, { plan: PLUS });
  await pressTestId('tab-results');
  expect(await screen.findByTestId('ai-explain')).toBeDisabled();
});

test('AI Explain offers an upgrade when no units are left', async () => {
  await openProject(CALCULATED_TRUSS, { plan: { ...PLUS, usedUnits: 100 } });
  await pressTestId('ai-explain');
  await screen.findByText('Not enough AI units');
  await pressTestId('see-plans');
  expect(await screen.findByTestId('offer-pro')).toBeOnTheScreen();
});

test('a reply carries the disclaimer', async () => {
  await openNewChat();
  await sendQuestion();
  expect((await findReply()).getByText(/A licensed engineer must review/)).toBeOnTheScreen();
});

test('a citation opens its summary', async () => {
  await openNewChat();
  await sendQuestion();
  fireEvent.press((await findReply()).getByLabelText('DPT 1311-50 · 2.2'));
  expect(await screen.findByText(/SaoEk's own summary/)).toBeOnTheScreen();
});

test('a suggested question is answered in Thai', async () => {
  await openNewChat({ language: 'th' });
  await pressTestId('suggestion-wind');
  expect((await findReply()).getByText(/^หน่วยแรงลมคือผลคูณ/)).toBeOnTheScreen();
});

test('declining consent sends nothing and keeps the question', async () => {
  const { services } = await openNewChat({ plan: { tier: 'plus' } });
  const call = jest.spyOn(services.functions, 'call');
  await sendQuestion();
  await pressText('Not now');

  expect(call).not.toHaveBeenCalled();
  expect(screen.getByTestId('question')).toHaveDisplayValue(QUESTION);
});

test('a failure keeps the typed message and the units', async () => {
  const { services } = await openNewChat();
  failNextCall(services, 'chat', new ServiceError('aiUnavailable'));
  await sendQuestion();

  await screen.findByText('AI unavailable, try again');
  expect(screen.getByTestId('question')).toHaveDisplayValue(QUESTION);
  expect(screen.getByText('100 units left')).toBeOnTheScreen();
});

test('a resend after a timeout repeats the requestId', async () => {
  const { services } = await openNewChat();
  const requests = failNextCall(services, 'chat', new ServiceError('timeout'));
  await sendQuestion();
  await pressText('Resend');
  await findReply();

  const [first, second] = requests.map(({ requestId }) => requestId);
  expect(second).toBe(first);
});

test('the last unit disables sending and offers an upgrade', async () => {
  await openNewChat({ plan: { ...PLUS, usedUnits: 99 } });
  await sendQuestion();
  await findReply();
  await typeQuestion('And snow?');

  expect(screen.getByTestId('send')).toBeDisabled();
  expect(screen.getByText('Upgrade')).toBeOnTheScreen();
});

test('a question past the limit cannot be sent and is not cut', async () => {
  await openNewChat();
  await typeQuestion('x'.repeat(2005));
  expect(screen.getByText('Remove 5 characters to send')).toBeOnTheScreen();
  expect(screen.getByTestId('send')).toBeDisabled();
});

test('an unsent question survives leaving the chat', async () => {
  await openNewChat();
  await typeQuestion();
  await pressLabel('Back');
  await pressTestId('new-chat');
  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a thread reopens offline after a restart', async () => {
  const { services } = await openNewChat();
  await sendQuestion();
  await findReply();
  screen.unmount();
  act(() => services.connection.set(false));
  await renderApp({ services });
  await pressTestId('navigation-Assistant');
  await pressText(QUESTION);
  expect((await findReply()).getByText(/^Wind pressure is the product/)).toBeOnTheScreen();
});

test('a deleted thread leaves the list and the phone', async () => {
  const { database } = await openNewChat();
  await sendQuestion();
  await pressLabel('Delete chat');
  await pressText('Delete');

  await screen.findByTestId('new-chat');
  await waitFor(() => expect(screen.queryByTestId('thread')).toBeNull());
  expect(await database.chatMessages.list()).toEqual([]);
});

test('a reply can be reported', async () => {
  await openNewChat();
  await sendQuestion();
  await pressLabel('Report this reply');
  await pressText('It is wrong');
  expect(await screen.findByText('Reported')).toBeOnTheScreen();
});

test('only a fresh calculation can be attached', async () => {
  await openNewChat({ projects: [CALCULATED_TRUSS, { tool: 'truss', name: 'Edited', status: 'stale' }] });
  await pressTestId('attach-calculation');
  expect(await screen.findByTestId('calculation-option')).toHaveTextContent(/Warehouse/);
});

describe('the proposal for a failing truss', () => {
  async function applyProposal() {
    const app = await openProject({ ...CALCULATED_TRUSS, inputs: { span: 15 } }, { plan: PLUS });
    await pressTestId('ai-explain');
    await pressTestId('apply-proposal');
    await screen.findByText('New sections applied');
    return () => app.database.projects.get(app.projectId);
  }

  test('makes the project pass when it is applied', async () => {
    const readProject = await applyProposal();
    expect(JSON.parse((await readProject()).result)).toMatchObject({ pass: true, inputs: { span: 15 } });
  });

  test('can be undone', async () => {
    const readProject = await applyProposal();
    await pressText('Undo');
    await screen.findByTestId('apply-proposal');
    expect((await readProject()).maxRatio).toBeGreaterThan(1);
  });
});

test("warns of a reply's unverified values", async () => {
  const { services } = await openNewChat();
  interceptCalls(services, 'chat', async (callServer) => {
    const response = await callServer();
    const answer = response.reply.messages[1];
    answer.content = JSON.stringify({ ...JSON.parse(answer.content), unverifiedValues: ['Z9', '263.7'] });
    return response;
  });
  await sendQuestion();
  expect((await findReply()).getByText(/Check before use: Z9 · 263.7$/)).toBeOnTheScreen();
});
