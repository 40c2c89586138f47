import { formatBahtInWords, listCautions } from '../boqText';
import { createFormula, createHeadingRows, createNumber, createText, FACTOR_FORMAT, STYLES } from './cells';
import { FACTOR_CELL, FACTOR_SHEET_NAME } from './factorSheet';

// A No., B description, C percent or factor, D amount.
const COLUMN_WIDTHS = [7, 52, 12, 20];

function createRow(title, amountCell, rateCell = createText('', amountCell.s)) {
  return [createText('', amountCell.s), createText(title, amountCell.s), rateCell, amountCell];
}

/** Returns the rows that follow the subtotal in row `subtotalRow`. The last is the total. */
function listMarkupRows(t, bill, subtotalRow) {
  const subtotal = `D${subtotalRow}`;
  const createTotalRow = (formula) =>
    createRow(t('total'), createFormula(`ROUND(${formula},2)`, bill.total, STYLES.strong));
  if (bill.markup.method === 'factorF') {
    const factor = createFormula(`'${FACTOR_SHEET_NAME}'!${FACTOR_CELL}`, bill.factorF, STYLES.body, FACTOR_FORMAT);
    return [createRow(t('factorFRow'), createText(), factor), createTotalRow(`${subtotal}*C${subtotalRow + 1}`)];
  }
  const [overheadRow, vatRow] = [subtotalRow + 1, subtotalRow + 2];
  const createPercentRow = (name, base, rowNumber) =>
    createRow(
      t(`field.${name}Percent`),
      createFormula(`ROUND(${base}*C${rowNumber}/100,2)`, bill[name]),
      createNumber(bill.markup[`${name}Percent`], STYLES.body, '0.00" %"'),
    );
  return [
    createPercentRow('overhead', subtotal, overheadRow),
    createPercentRow('vat', `(${subtotal}+D${overheadRow})`, vatRow),
    createTotalRow(`SUM(${subtotal}:D${vatRow})`),
  ];
}

/** LibreOffice does not read BAHTTEXT from an XLSX file. There the app's words show until the total changes. */
function createWordsCell(totalCell, total) {
  const words = formatBahtInWords(total);
  return {
    ...createText(words, STYLES.plain),
    f: `IFERROR(BAHTTEXT(${totalCell}),IF(${totalCell}=${total},"${words}",""))`,
  };
}

/** Returns the summary sheet, and the address of the direct cost in `subtotalCell`. */
export function createSummarySheet(t, context, itemSheet) {
  const { bill, sources } = context;
  const rows = createHeadingRows(t, t('form.summaryTitle'), context);
  rows.push(
    ['number', 'description', '', 'amount'].map((name) => createText(name && t(`form.${name}`), STYLES.heading)),
  );

  const firstRow = rows.length + 1;
  bill.groups.forEach(({ category, amount }, index) => {
    const amountCell = createFormula(`'${itemSheet.name}'!${itemSheet.subtotalCells[index]}`, amount);
    rows.push([createText(String(index + 1)), createText(t(`category.${category}`)), createText(), amountCell]);
  });
  const subtotalRow = rows.push(
    createRow(t('subtotal'), createFormula(`ROUND(SUM(D${firstRow}:D${rows.length}),2)`, bill.subtotal, STYLES.strong)),
  );
  const totalRow = rows.push(...listMarkupRows(t, bill, subtotalRow));

  const createNoteRow = (text) => [null, createText(text, STYLES.plain)];
  rows.push([null, createWordsCell(`D${totalRow}`, bill.total)]);
  rows.push(...listCautions(t, bill, sources).map(createNoteRow));
  const disclaimerRow = rows.push(
    [],
    [],
    createNoteRow(t('form.signature')),
    [],
    [createText(t('disclaimer'), STYLES.paragraph)],
  );
  return {
    name: t('form.summarySheet'),
    rows,
    merges: [`A${disclaimerRow}:D${disclaimerRow + 2}`],
    columns: COLUMN_WIDTHS.map((wch) => ({ wch })),
    subtotalCell: `D${subtotalRow}`,
  };
}
