// LibreOffice Calc recalculates each workbook from its formulas alone: the cached results are removed first.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { calculateBill, DEFAULT_MARKUP } from '@saoek/engine/boq/bill.js';
import { CATEGORIES } from '@saoek/engine/boq/items.js';
import fc from 'fast-check';
import XLSX from 'xlsx-js-style';
import { createWorkbook } from '../../../features/boq/services/workbook/createWorkbook';
import { createI18n } from '../../../services/i18n';
import { createStoredItem } from '../../support/boqItems';

const FACTOR_F_MARKUP = { ...DEFAULT_MARKUP, method: 'factorF', advancePercent: 10, retentionPercent: 5 };
const PROJECT = { name: '=1+1', site: '', owner: '' };

const generateDecimal = (maximum) => fc.integer({ min: 0, max: maximum * 100 }).map((hundredths) => hundredths / 100);
const rate = fc.option(generateDecimal(5000));
const rates = fc.oneof(fc.record({ rate }), fc.record({ materialRate: rate, labourRate: rate }));
const randomItems = fc
  .sample(fc.tuple(fc.record({ category: fc.constantFrom(...CATEGORIES), quantity: generateDecimal(100) }), rates), {
    seed: 8,
    numRuns: 2000,
  })
  .map(([fields, rateFields]) => createStoredItem({ ...fields, ...rateFields }));
const halfSatangItems = [2.01, 8.03, 1024.09, 32.05].map((value) => createStoredItem({ quantity: 0.5, rate: value }));
const listLumpSum = (amount) => [createStoredItem({ rate: amount / 10, quantity: 10 })];

const CASES = [
  ['2,000 items with overhead and VAT', 'th', randomItems, { ...DEFAULT_MARKUP, overheadPercent: 12.5 }],
  ['2,000 items with Factor F', 'en', randomItems, FACTOR_F_MARKUP],
  ['amounts that end in half a satang', 'en', halfSatangItems, DEFAULT_MARKUP],
  ...[100, 1e6, 3.5e6, 5e8, 6e8].map((amount) => [
    `Factor F at ${amount} baht`,
    'th',
    listLumpSum(amount),
    FACTOR_F_MARKUP,
  ]),
].map(([name, language, items, markup], index) => ({
  name,
  language,
  bill: calculateBill(items, markup),
  fileName: `${index}.xlsx`,
}));

function readWorkbook(language, bill) {
  const t = createI18n(language).getFixedT(language, 'boq');
  return XLSX.read(createWorkbook(t, { project: PROJECT, bill, sources: [], date: 0 }), { type: 'array' });
}

function listCells(workbook) {
  return Object.entries(workbook.Sheets).flatMap(([sheetName, sheet]) =>
    Object.entries(sheet)
      .filter(([address]) => !address.startsWith('!'))
      .map(([address, cell]) => ({ sheetName, address, cell })),
  );
}

describe('LibreOffice recalculates every formula to the figure of the app', () => {
  const directory = mkdtempSync(join(tmpdir(), 'saoek-workbook-'));
  const outputDirectory = join(directory, 'output');

  beforeAll(() => {
    const paths = CASES.map(({ language, bill, fileName }) => {
      const workbook = readWorkbook(language, bill);
      for (const { cell } of listCells(workbook)) if (cell.f) delete cell.v;
      writeFileSync(join(directory, fileName), XLSX.write(workbook, { type: 'buffer' }));
      return join(directory, fileName);
    });
    const profileOption = `-env:UserInstallation=file://${join(directory, 'profile')}`;
    execFileSync(
      'soffice',
      [profileOption, '--headless', '--convert-to', 'xlsx', '--outdir', outputDirectory, ...paths],
      { stdio: 'pipe' },
    );
  }, 180000);
  afterAll(() => rmSync(directory, { recursive: true }));

  test.each(CASES)('$name', ({ language, bill, fileName }) => {
    const { Sheets: recalculatedSheets } = XLSX.read(readFileSync(join(outputDirectory, fileName)));
    const formulas = listCells(readWorkbook(language, bill)).filter(({ cell }) => cell.f);
    const recalculatedValues = formulas.map(({ sheetName, address }) => recalculatedSheets[sheetName][address].v);
    expect(recalculatedValues).toContain(bill.total);
    expect(recalculatedValues).toEqual(formulas.map(({ cell }) => cell.v));
  });
});

test.each(['=SUM(A1:A9)', '+1', '-1', '@A1', '<b>&amp;', '007'])('the description %s stays text', (description) => {
  const bill = calculateBill([createStoredItem({ description, note: description, rate: 1 })], DEFAULT_MARKUP);
  const cells = listCells(readWorkbook('en', bill)).filter(({ cell }) => cell.v === description);
  expect(cells.map(({ cell }) => [cell.t, cell.f])).toEqual([
    ['s', undefined],
    ['s', undefined],
  ]);
});

test('the Thai item sheet has the columns of the government form', () => {
  const sheet = readWorkbook('th', calculateBill([createStoredItem()], DEFAULT_MARKUP)).Sheets['รายการ'];
  expect([...'ABCDEGJK'].map((column) => sheet[`${column}7`].v)).toEqual([
    'ลำดับที่',
    'รายการ',
    'จำนวน',
    'หน่วย',
    'ค่าวัสดุ',
    'ค่าแรงงาน',
    'รวมค่าวัสดุและแรงงาน',
    'หมายเหตุ',
  ]);
});
