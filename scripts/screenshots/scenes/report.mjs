import { readText, tapTestId, tapText } from '../actions.mjs';
import { defineProjectScene } from '../calculatorScenes.mjs';

const NAMES = { en: 'Warehouse', th: 'โกดังสินค้า' };
const SITES = { en: '99/1 Moo 4, Bo Win, Si Racha, Chon Buri', th: '99/1 หมู่ 4 ต.บ่อวิน อ.ศรีราชา จ.ชลบุรี' };

function defineScene(name, project, run) {
  return defineProjectScene(name, NAMES, { status: 'calculated', ...project }, run);
}

function waitForPreview(page) {
  return page.frameLocator('iframe[sandbox]').locator('main').first().waitFor();
}

async function captureExport({ page, capture, language }) {
  await tapTestId(page, 'open-report');
  await waitForPreview(page);
  await capture('preview');
  await tapTestId(page, 'tab-options');
  await page.getByTestId('report-site').fill(SITES[language]);
  await capture('options');
  await tapTestId(page, 'tab-saved');
  await capture('empty');
  await tapTestId(page, 'export-report');
  await page.getByTestId('saved-report').waitFor();
  await capture('saved');
  await tapTestId(page, 'saved-report');
  await capture('actions');
}

async function captureStale({ page, capture, language }) {
  await page.getByLabel(readText(language, 'projects:actions')).last().click();
  await tapText(page, readText(language, 'report:savedReports'));
  await tapTestId(page, 'tab-preview');
  await capture('preview');
}

async function captureCombined({ page, capture }) {
  await tapTestId(page, 'add-footings');
  await page.getByTestId('tab-schedule').waitFor();
  await tapTestId(page, 'open-report');
  await tapTestId(page, 'include-linked');
  await waitForPreview(page);
  await capture('preview');
}

export const scenes = [
  defineScene('report', { tool: 'truss' }, captureExport),
  defineScene('report-stale', { tool: 'truss', status: 'stale' }, captureStale),
  defineScene('report-combined', { tool: 'peb' }, captureCombined),
];
