import XLSX from 'xlsx-js-style';
import { formatDate } from '../../../../utils/dates';
import { createFactorSheet } from './factorSheet';
import { createItemSheet } from './itemSheet';
import { createSummarySheet } from './summarySheet';

export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function appendSheet(workbook, { name, rows, columns, merges = [] }) {
  const sheet = XLSX.utils.aoa_to_sheet(rows);
  sheet['!cols'] = columns;
  sheet['!merges'] = merges.map(XLSX.utils.decode_range);
  XLSX.utils.book_append_sheet(workbook, sheet, name);
}

/** Returns the bytes of an XLSX file in which every amount is a formula. `bill` must have at least one item. */
export function createWorkbook(t, { project, bill, sources, date }) {
  const context = { project, bill, sources, dateText: formatDate(date, t('languageCode')) };
  const itemSheet = createItemSheet(t, context);
  const summarySheet = createSummarySheet(t, context, itemSheet);

  const workbook = XLSX.utils.book_new();
  appendSheet(workbook, summarySheet);
  appendSheet(workbook, itemSheet);
  if (bill.markup.method === 'factorF') {
    appendSheet(workbook, createFactorSheet(t, context, `'${summarySheet.name}'!${summarySheet.subtotalCell}`));
  }
  return new Uint8Array(XLSX.write(workbook, { bookType: 'xlsx', type: 'array' }));
}
