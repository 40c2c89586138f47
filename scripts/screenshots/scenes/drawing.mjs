import { readText, tapLabel, tapTestId, tapText } from '../actions.mjs';

const FILE_NAMES = { en: 'Chiang Mai house.pdf', th: 'แบบบ้านเชียงใหม่.pdf' };
const ENGINEER_PLAN = { tier: 'engineer', usedUnits: 240, hasAiConsent: true };

async function openChat(page) {
  await tapTestId(page, 'navigation-Assistant');
  await tapTestId(page, 'new-chat');
}

async function chooseFile(page, language, content = '%PDF-1.4') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapText(page, readText(language, 'drawing:source.files.title'));
  await (
    await fileChooser
  ).setFiles({ name: FILE_NAMES[language], mimeType: 'application/pdf', buffer: Buffer.from(content) });
}

async function captureDraft({ page, capture, language }) {
  await openChat(page);
  await tapTestId(page, 'attach-drawing');
  await capture('1-sources');
  await chooseFile(page, language, '%PDF-1.4 /Encrypt 5 0 R');
  await capture('2-encrypted');
  await chooseFile(page, language);
  await capture('3-attached');
  await tapTestId(page, 'send');
  await capture('4-reply');
  await tapLabel(page, language, 'drawing:openAsBoq');
  await capture('5-boq');
}

async function captureLock({ page, capture }) {
  await openChat(page);
  await capture('1-chip');
  await tapTestId(page, 'attach-drawing');
  await capture('2-offer');
}

function defineSendScene(stateName, { faults, note = '' }) {
  return {
    name: `drawing-${stateName}`,
    setup: { plan: ENGINEER_PLAN, faults },
    async run({ page, capture, language }) {
      await openChat(page);
      await page.getByTestId('question').fill(note);
      await tapTestId(page, 'attach-drawing');
      await chooseFile(page, language);
      await page.getByText(FILE_NAMES[language]).waitFor();
      await tapTestId(page, 'send');
      await capture('state');
    },
  };
}

export const scenes = [
  { name: 'drawing-draft', setup: { plan: ENGINEER_PLAN }, run: captureDraft },
  { name: 'drawing-locked', setup: { plan: { tier: 'plus' } }, run: captureLock },
  defineSendScene('uploading', { faults: { uploadMedia: 'delay' } }),
  defineSendScene('upload-failed', { faults: { uploadMedia: 'fail' } }),
  defineSendScene('reading', { faults: { boqFromDrawing: 'delay' } }),
  defineSendScene('unreadable', { note: 'unreadable' }),
];
