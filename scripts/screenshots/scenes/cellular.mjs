import { closeSheet, scrollBy, tapTestId } from '../actions.mjs';
import { captureResults, createSceneFactory } from '../calculatorScenes.mjs';

const NAMES = { en: 'Showroom floor beam', th: 'คานพื้นโชว์รูม' };
const POINT_LOADS = [
  { position: 4, deadLoad: 10, liveLoad: 15 },
  { position: 9, deadLoad: 5, liveLoad: 5 },
];

async function captureDetails({ page, capture, language }) {
  await captureResults({ page, capture });
  await tapTestId(page, 'tab-quantities');
  await capture('quantities');
  await tapTestId(page, 'tab-results');
  await page.getByTestId('expansion').scrollIntoViewIfNeeded();
  await capture('expansion');
  await tapTestId(page, 'diagram-ratios');
  await capture('tapped');
  await closeSheet(page, language);
  for (const testId of ['group-result-openings', 'group-result-posts', 'detail-derivations', 'detail-assumptions']) {
    await tapTestId(page, testId);
    await capture(testId);
    await closeSheet(page, language);
  }
}

async function captureForm({ page, capture }) {
  await page.getByTestId('field-openingSpacing').fill('520');
  await capture('refused');
  await page.getByTestId('field-openingSpacing').fill('580');
  await tapTestId(page, 'group-pointLoads');
  await page.getByTestId('add-point-load').scrollIntoViewIfNeeded();
  await capture('point-loads');
  await tapTestId(page, 'group-method');
  await tapTestId(page, 'group-bracing');
  await scrollBy(page, 2000);
  await capture('bracing');
  await captureResults({ page, capture });
}

const defineScene = createSceneFactory('cellular', NAMES);

export const scenes = [
  defineScene('cellular-12m', {}, captureDetails),
  defineScene('cellular-loads', { pointLoads: POINT_LOADS, method: 'p355' }, captureForm),
  defineScene('cellular-hexagonal', { openingShape: 'hexagonal' }, captureResults),
  defineScene('cellular-3m', { span: 3, liveLoad: 60 }, captureResults),
  defineScene('cellular-80m', { span: 80 }, captureResults),
];
