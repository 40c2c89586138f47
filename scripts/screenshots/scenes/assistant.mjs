import { closeSheet, readText, scrollBy, tapLabel, tapTestId, tapText } from '../actions.mjs';

const NAMES = { en: 'Warehouse roof', th: 'หลังคาโกดัง' };
const QUESTIONS = {
  en: 'Why does the top chord fail, and what is the lightest fix?',
  th: 'ทำไมคอร์ดบนไม่ผ่าน และแก้อย่างไรให้เบาที่สุด',
};

function createSetup(options, inputs = { span: 15 }) {
  return (language) => ({
    projects: [{ tool: 'truss', name: NAMES[language], status: 'calculated', inputs }],
    ...options,
  });
}

async function typeQuestion(page, language) {
  await tapTestId(page, 'navigation-Assistant');
  await tapTestId(page, 'new-chat');
  await page.getByTestId('question').fill(QUESTIONS[language]);
}

async function captureChat({ page, capture, language }) {
  await tapTestId(page, 'navigation-Assistant');
  await capture('empty');
  await tapTestId(page, 'new-chat');
  await tapTestId(page, 'attach-calculation');
  await capture('attach');
  await tapTestId(page, 'calculation-option');
  await page.getByTestId('question').fill(QUESTIONS[language]);
  await capture('typed');
  await tapTestId(page, 'send');
  await capture('consent');
  await tapTestId(page, 'allow-ai');
  await page.getByTestId('proposal').waitFor();
  await capture('reply');
  await tapTestId(page, 'apply-proposal');
  await tapTestId(page, 'citation');
  await capture('citation');
  await closeSheet(page, language);
  await tapLabel(page, language, 'assistant:report.title');
  await capture('report');
  await tapText(page, readText(language, 'assistant:report.reason.other'));
  await tapLabel(page, language, 'assistant:deleteChat.action');
  await capture('delete');
  await closeSheet(page, language);
  await tapLabel(page, language, 'common:back');
  await capture('threads');
}

async function captureExplanation({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await capture('result');
  await tapTestId(page, 'ai-explain');
  await page.getByTestId('proposal').waitFor();
  await capture('steps');
  await scrollBy(page, 20000);
  await capture('end');
}

async function captureSent({ page, capture, language }) {
  await typeQuestion(page, language);
  await tapTestId(page, 'send');
  await capture('sent');
}

async function captureLocked({ page, capture, language }) {
  await typeQuestion(page, language);
  await capture('composer');
  await tapText(page, readText(language, 'plan:upgrade'));
  await capture('offer');
}

async function captureInputLimits({ page, capture, language }) {
  await typeQuestion(page, language);
  await page.getByTestId('question').fill(`${QUESTIONS[language]} `.repeat(50));
  await capture('too-long');
  await tapTestId(page, 'attach-calculation');
  await capture('nothing-to-attach');
}

async function scrollToReplyEnd(page) {
  await page.getByTestId('reply').waitFor();
  // The list first scrolls to the question.
  await page.waitForTimeout(2000);
  await page.getByTestId('reply').evaluate((reply) => reply.scrollIntoView({ block: 'end' }));
}

async function captureImpasse({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  // Without throttling, the search ends before it is captured.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await tapTestId(page, 'ai-explain');
  await scrollToReplyEnd(page);
  await capture('searching');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await page.getByText(readText(language, 'autoSize:searching')).waitFor({ state: 'hidden' });
  await scrollToReplyEnd(page);
  await capture('end');
}

async function captureStaleProposal({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await tapTestId(page, 'ai-explain');
  await page.getByTestId('proposal').waitFor();
  await tapLabel(page, language, 'common:back');
  await tapTestId(page, 'tab-inputs');
  await page.getByRole('textbox').first().fill('16');
  await tapLabel(page, language, 'common:back');
  await tapTestId(page, 'navigation-Assistant');
  await tapTestId(page, 'thread');
  await scrollToReplyEnd(page);
  await capture('end');
}

export const scenes = [
  { name: 'assistant-input', setup: {}, run: captureInputLimits },
  { name: 'assistant-proposal-stale', setup: createSetup(), run: captureStaleProposal },
  {
    name: 'assistant-proposal-impasse',
    setup: createSetup({}, { span: 80, panelCount: 60, pitch: 2 }),
    run: captureImpasse,
  },
  { name: 'assistant-chat', setup: createSetup({ plan: { tier: 'plus', usedUnits: 36 } }), run: captureChat },
  { name: 'assistant-explain', setup: createSetup(), run: captureExplanation },
  { name: 'assistant-waiting', setup: { faults: { chat: 'delay' } }, run: captureSent },
  { name: 'assistant-failed', setup: { faults: { chat: 'fail' } }, run: captureSent },
  { name: 'assistant-no-plan', setup: { plan: {} }, run: captureLocked },
  { name: 'assistant-no-units', setup: { plan: { tier: 'plus', usedUnits: 100 } }, run: captureLocked },
];
