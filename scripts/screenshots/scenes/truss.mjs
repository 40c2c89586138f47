import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';
import { captureResults, createSceneFactory } from '../calculatorScenes.mjs';

const NAMES = { en: 'Warehouse roof', th: 'หลังคาโกดัง' };
const LARGE_SECTIONS = {
  topChord: 'H-250x250x9x14',
  bottomChord: 'H-250x250x9x14',
  diagonals: 'CHS-165.2x6',
  verticals: 'CHS-139.8x4.5',
  purlins: 'C-200x75x20x3.2',
};

const defineScene = createSceneFactory('truss', NAMES);

async function captureForm({ page, capture, language }) {
  await tapTestId(page, 'tab-results');
  await capture('not-run');
  await tapTestId(page, 'tab-inputs');
  await page.getByTestId('field-span').fill('12,5');
  await page.getByTestId('field-pitch').fill('70');
  await capture('invalid');
  await page.getByTestId('field-span').fill('12');
  await page.getByTestId('field-pitch').fill('15');
  await tapTestId(page, 'group-sections');
  await tapTestId(page, 'field-sections.topChord');
  await capture('section-picker');
  await closeSheet(page, language);
  await tapTestId(page, 'group-wind');
  await tapTestId(page, 'field-province');
  await capture('province-picker');
  await closeSheet(page, language);
  await scrollBy(page, 2000);
  await capture('wind');
}

async function captureDetails({ page, capture, language }) {
  await captureResults({ page, capture });
  await tapTestId(page, 'select-member');
  await tapText(page, `${readText(language, 'truss:group.topChord')} T3`);
  await capture('member');
  await tapTestId(page, 'tab-quantities');
  await capture('quantities');
  await tapTestId(page, 'tab-results');
  for (const testId of ['group-result-bottomChord', 'detail-reactions', 'detail-derivations', 'detail-assumptions']) {
    await tapTestId(page, testId);
    await capture(testId);
    await closeSheet(page, language);
  }
  await scrollBy(page, 300);
  await capture('checks');
  await tapTestId(page, 'tab-inputs');
  await page.getByTestId('field-span').fill('15');
  await tapTestId(page, 'tab-results');
  await capture('stale');
  await tapText(page, readText(language, 'calculation:runAgain'));
  await capture('failing');
}

async function captureFullScreen({ page, capture, language }) {
  await captureResults({ page, capture });
  const title = readText(language, 'calculation:view.axial');
  await page.getByLabel(readText(language, 'common:fullScreen').replace('{{title}}', title)).click();
  await page.getByLabel(readText(language, 'common:zoomIn')).click({ clickCount: 3 });
  await capture('full-screen');
}

export const scenes = [
  defineScene('truss-form', {}, captureForm),
  defineScene('truss-12m', {}, captureDetails),
  defineScene(
    'truss-3m',
    { span: 3, pitch: 35, panelCount: 4, heelDepth: 0, trussType: 'fink', eaveHeight: 2.5 },
    captureResults,
  ),
  defineScene(
    'truss-80m',
    {
      span: 80,
      pitch: 6,
      panelCount: 40,
      heelDepth: 3,
      trussType: 'warren',
      buildingLength: 120,
      sections: LARGE_SECTIONS,
    },
    captureFullScreen,
  ),
];
