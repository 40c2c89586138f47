import { changeStyle, DEFAULT_HOUSE } from '@saoek/engine/house/parameters.js';
import { drawHouse } from '../../../dev/functions/ai/drawHouse.js';
import { closeSheet, readText, scrollBy, tapLabel, tapTestId, tapText } from '../actions.mjs';

const NAMES = { en: 'Chiang Mai house', th: 'บ้านเชียงใหม่' };
const NOTES = { en: 'A pool and palms in front', th: 'มีสระว่ายน้ำและต้นมะพร้าวหน้าบ้าน' };
const GALLERY = [
  ['nordic', 'morning'],
  ['traditionalThai', 'sunset'],
  ['modern', 'midday'],
  ['loft', 'morning'],
  ['tropical', 'sunset'],
];

function createSetup(options) {
  return (language) => ({ projects: [{ tool: 'house', name: NAMES[language] }], ...options });
}

function drawGalleryImages() {
  return GALLERY.map(([style, lighting]) =>
    drawHouse(JSON.stringify({ ...changeStyle(DEFAULT_HOUSE, style), lighting })).toString('base64'),
  );
}

async function captureDesign({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await capture('1-top');
  await tapLabel(page, language, 'house:style.nordic');
  await scrollBy(page, 330);
  await capture('2-middle');
  await page.getByLabel(readText(language, 'house:field.note')).fill(`${NOTES[language]} `.repeat(21));
  await scrollBy(page, 2000);
  await capture('3-note-too-long');
  await tapTestId(page, 'tab-gallery');
  await capture('4-empty');
}

async function captureGallery({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  for (const [style] of GALLERY) {
    await tapTestId(page, 'tab-design');
    await tapLabel(page, language, `house:style.${style}`);
    await page.getByLabel(readText(language, 'house:field.note')).fill(NOTES[language]);
    await tapTestId(page, 'generate');
    await page.getByText(readText(language, 'house:saveToGallery')).waitFor();
    if (style !== 'tropical') await tapLabel(page, language, 'house:saveToGallery');
  }
  await page.getByText(readText(language, 'house:savedToGallery')).waitFor({ state: 'hidden' });
  await capture('1-new');
  await page.getByTestId('rendering').first().click();
  await capture('2-viewer');
  await tapLabel(page, language, 'common:zoomIn');
  await capture('3-zoomed');
  await tapLabel(page, language, 'house:report.title');
  await capture('3-report');
  await tapText(page, readText(language, 'assistant:report.reason.other'));
  await tapLabel(page, language, 'house:deletion.action');
  await capture('4-delete');
  await closeSheet(page, language);
  await tapLabel(page, language, 'house:saveToGallery');
  await closeSheet(page, language);
  await capture('5-saved');
}

function defineGenerateScene(stateName, options) {
  return {
    name: `house-${stateName}`,
    setup: createSetup(options),
    async run({ page, capture, language }) {
      await tapText(page, NAMES[language]);
      await tapTestId(page, 'generate');
      await page.waitForTimeout(2000);
      await capture('state');
    },
  };
}

export const scenes = [
  { name: 'house-design', setup: createSetup(), run: captureDesign },
  {
    name: 'house-gallery',
    setup: (language) => createSetup({ renderingImages: drawGalleryImages() })(language),
    run: captureGallery,
  },
  defineGenerateScene('progress', { faults: { renderHouse: 'delay' } }),
  defineGenerateScene('failed', { faults: { renderHouse: 'fail' } }),
  defineGenerateScene('not-downloaded', { faults: { downloadMedia: 'fail' } }),
  defineGenerateScene('locked', { plan: { tier: 'none' } }),
];
