import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';
import { captureResults, createSceneFactory } from '../calculatorScenes.mjs';

const NAMES = { en: 'Factory frame', th: 'โครงโรงงาน' };

const MULTI_SPAN_INPUTS = { span: 60, pitch: 4, baseType: 'fixed', interiorColumnCount: 2, buildingLength: 90 };

async function captureForm({ page, capture }) {
  for (const groupId of ['rafter', 'supports', 'bracing']) {
    await tapTestId(page, `group-${groupId}`);
    if (groupId === 'supports') await page.getByTestId('field-interiorColumnCount').fill('1');
    await scrollBy(page, groupId === 'bracing' ? 2000 : 300);
    await capture(groupId);
    await tapTestId(page, `group-${groupId}`);
  }
}

async function captureDetails({ page, capture, language }) {
  await captureResults({ page, capture });
  await scrollBy(page, 2000);
  await capture('diagrams-end');
  await tapTestId(page, 'select-member');
  await tapText(page, `${readText(language, 'peb:group.rafter1')} R1`);
  await scrollBy(page, 2000);
  await capture('member');
  await tapTestId(page, 'tab-quantities');
  await capture('quantities');
  await tapTestId(page, 'tab-results');
  for (const testId of ['group-result-column1', 'detail-derivations', 'detail-assumptions']) {
    await tapTestId(page, testId);
    await capture(testId);
    await closeSheet(page, language);
  }
}

const defineScene = createSceneFactory('peb', NAMES);

export const scenes = [
  defineScene('peb-form', {}, captureForm),
  defineScene('peb-24m', {}, captureDetails),
  defineScene('peb-10m', { span: 10, pitch: 30, eaveHeight: 4 }, captureResults),
  defineScene('peb-60m', MULTI_SPAN_INPUTS, captureResults),
  defineScene('peb-buckling', { span: 60 }, captureResults),
];
