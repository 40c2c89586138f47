import { createTemplateInputs, getTemplateAnswers } from '@saoek/engine/calculators/simple/templates.js';
import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';
import { captureResults, createSceneFactory } from '../calculatorScenes.mjs';

const NAMES = { en: 'Two-bedroom house', th: 'บ้านสองห้องนอน' };
const CHIANG_MAI = { en: 'Chiang Mai', th: 'เชียงใหม่' };

const house = createTemplateInputs(getTemplateAnswers('house'));
const overloadedShed = { widthBays: [7, 4], lengthBays: [3, 5, 4], pitch: 10, enclosure: 'enclosed' };

async function captureCarport({ page, capture, language }) {
  await tapTestId(page, 'tool-simple');
  await tapText(page, readText(language, 'projects:newProject'));
  await capture('template');
  await page.getByTestId('field-width').fill('40');
  await capture('template-invalid');
  await page.getByTestId('field-width').fill('6');
  await tapTestId(page, 'field-province');
  await page.getByPlaceholder(readText(language, 'common:search')).fill(CHIANG_MAI[language]);
  await page.getByRole('radio', { name: CHIANG_MAI[language] }).click();
  await tapTestId(page, 'calculate-template');
  await page.getByTestId('verdict').waitFor();
  await capture('results');
  await scrollBy(page, 600);
  await capture('results-summary');
  for (const testId of ['group-result-purlins', 'detail-reactions', 'detail-derivations', 'detail-assumptions']) {
    await tapTestId(page, testId);
    await capture(testId);
    await closeSheet(page, language);
  }
  await tapTestId(page, 'tab-diagrams');
  await capture('diagrams');
  await tapTestId(page, 'select-member');
  await tapText(page, `${readText(language, 'simple:group.eavesBeams')} A1-2`);
  await scrollBy(page, 200);
  await capture('member');
  await tapTestId(page, 'tab-quantities');
  await scrollBy(page, 2000);
  await capture('cutting-list');
}

async function captureForm({ page, capture }) {
  for (const groupId of ['roof', 'sections', 'purlins']) {
    await tapTestId(page, `group-${groupId}`);
    await scrollBy(page, 350);
    await capture(groupId);
    await tapTestId(page, `group-${groupId}`);
  }
  await page.getByTestId('field-lengthBays.1').fill('0');
  await capture('invalid');
}

const defineScene = createSceneFactory('simple', NAMES);

export const scenes = [
  { name: 'simple-carport', setup: { projects: [] }, run: captureCarport },
  defineScene('simple-form', house, captureForm),
  defineScene('simple-house', house, captureResults),
  defineScene('simple-failing', overloadedShed, captureResults),
];
