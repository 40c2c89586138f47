import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';

const NAMES = { en: 'Warehouse', th: 'โกดังลำพูน' };
const DESCRIPTIONS = {
  en: ['Stainless gutter with downpipes, brackets and sealant, on both sides of the roof', 'Roller door', 'Floor slab'],
  th: ['รางน้ำสเตนเลสพร้อมท่อน้ำลง ขายึด และวัสดุอุดรอยต่อ ทั้งสองด้านของหลังคา', 'ประตูม้วน', 'พื้นคอนกรีต'],
};

const ITEMS = [
  { category: 'roofing', quantity: 96, rate: 1250 },
  { category: 'openings', quantity: 2, unit: 'set', source: 'ai', needsReview: 1 },
  { category: 'concrete', quantity: 172.8, unit: 'm³', materialRate: 3080, labourRate: 329 },
];

function tapBack(page, language) {
  return page
    .getByRole('button', { name: readText(language, 'common:back'), exact: true })
    .last()
    .click();
}

async function captureCalculatedEstimate({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await tapTestId(page, 'add-footings');
  await page.getByTestId('tab-schedule').waitFor();
  await tapTestId(page, 'add-to-boq-row');
  await capture('add');
  await tapTestId(page, 'boq-confirm-add');
  await page.getByTestId('boq-total-bar').waitFor();
  await capture('items');
  await scrollBy(page, 800);
  await capture('items-steel');
  await tapTestId(page, 'tab-summary');
  await capture('summary');
  await scrollBy(page, 2000);
  await capture('chart');
  await tapTestId(page, 'tab-prices');
  await capture('prices');
  await tapText(page, readText(language, 'boq:line.sand'));
  await capture('price');
  await closeSheet(page, language);
  await tapTestId(page, 'boq-export');
  await capture('export');
  await closeSheet(page, language);

  await tapBack(page, language);
  await tapBack(page, language);
  await page.getByTestId('tab-schedule').waitFor({ state: 'detached' });
  await tapTestId(page, 'tab-inputs');
  await page.getByTestId('field-span').fill('22');
  await tapBack(page, language);
  await tapText(page, readText(language, 'boq:add.estimateName').replace('{{name}}', NAMES[language]));
  await capture('outdated');
}

async function captureManualEstimate({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await capture('items');
  await page.getByText(DESCRIPTIONS[language][1]).click({ delay: 900 });
  await capture('actions');
  await tapText(page, readText(language, 'common:delete'));
  await capture('undo');
  await tapText(page, readText(language, 'common:undo'));
  await tapText(page, DESCRIPTIONS[language][2]);
  await capture('edit');
  await page.getByTestId('item-quantity').fill('-5');
  await capture('invalid');
}

async function captureEmptyEstimate({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await capture('items');
  await tapText(page, readText(language, 'boq:addFromCalculation'));
  await capture('sources');
  await closeSheet(page, language);
  await tapTestId(page, 'boq-add-item');
  await capture('new');
}

async function captureConflict({ page, capture, language }) {
  await tapText(page, NAMES[language]);
  await capture('items');
  await page.getByTestId('boq-row').first().click();
  await capture('choice');
}

function createScene(name, run, getProject) {
  return {
    name,
    run,
    setup: (language) => ({ projects: [{ tool: 'boq', name: NAMES[language], ...getProject(language) }] }),
  };
}

const listItems = (language) => ITEMS.map((item, index) => ({ ...item, description: DESCRIPTIONS[language][index] }));

export const scenes = [
  createScene('boq', captureCalculatedEstimate, () => ({ tool: 'peb', status: 'calculated' })),
  createScene('boq-manual', captureManualEstimate, (language) => ({ items: listItems(language) })),
  createScene('boq-empty', captureEmptyEstimate, () => ({})),
  createScene('boq-conflict', captureConflict, (language) => ({
    items: [{ ...listItems(language)[0], conflictOf: 'deleted-item' }, listItems(language)[2]],
  })),
];
