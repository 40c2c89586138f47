import { describeRemarks, formatLineNumber } from '../boqText';
import { formatUnit } from '../units';
import { createFormula, createHeadingRows, createNumber, createText, STYLES } from './cells';

// A No., B description, C quantity, D unit, E and F material, G and H labour, I single rate, J amount, K remarks.
const COLUMN_WIDTHS = [7, 46, 12, 9, 13, 15, 13, 15, 15, 17, 44];
const SINGLE_RATE_INDEX = 8;
const SUM_COLUMNS = { material: 'F', labour: 'H', amount: 'J' };

function createHeaderRows(t) {
  const createRow = (names) => names.map((name) => createText(name && t(`form.${name}`), STYLES.heading));
  return [
    createRow([
      'number',
      'description',
      'quantity',
      'unit',
      'material',
      '',
      'labour',
      '',
      'singleRate',
      'sum',
      'remarks',
    ]),
    createRow(['', '', '', '', 'rate', 'amount', 'rate', 'amount', '', '', '']),
  ];
}

function listHeaderMerges(firstRowNumber) {
  const [top, bottom] = [firstRowNumber, firstRowNumber + 1];
  return [
    ...[...'ABCDIJK'].map((column) => `${column}${top}:${column}${bottom}`),
    `E${top}:F${top}`,
    `G${top}:H${top}`,
  ];
}

function createLineRow(t, line, label, rowNumber) {
  const { item } = line;
  // N() reads an empty text cell as zero, so an unpriced row starts to count when its rate is typed.
  const multiplyBy = (column) => `ROUND(C${rowNumber}*N(${column}${rowNumber}),2)`;
  return [
    createText(label),
    createText(item.description),
    createNumber(item.quantity),
    createText(formatUnit(t, item.unit)),
    createNumber(item.materialRate),
    createFormula(multiplyBy('E'), line.material),
    createNumber(item.labourRate),
    createFormula(multiplyBy('G'), line.labour),
    createNumber(item.rate),
    createFormula(`ROUND(F${rowNumber}+H${rowNumber}+${multiplyBy('I')},2)`, line.amount),
    createText(describeRemarks(t, line)),
  ];
}

/** Returns a shaded row. With `sums`, `getFormula(column)` gives the formula of each amount column. */
function createStrongRow(label, title, sums = null, getFormula = null) {
  const row = COLUMN_WIDTHS.map((_, index) => createText([label, title][index], STYLES.strong));
  for (const [name, column] of sums ? Object.entries(SUM_COLUMNS) : []) {
    row[column.charCodeAt(0) - 'A'.charCodeAt(0)] = createFormula(getFormula(column), sums[name], STYLES.strong);
  }
  return row;
}

/** Returns the sheet of the item list, and the address of each category's subtotal in `subtotalCells`. */
export function createItemSheet(t, context) {
  const { bill } = context;
  const rows = createHeadingRows(t, t('form.itemsTitle'), context);
  const merges = listHeaderMerges(rows.length + 1);
  rows.push(...createHeaderRows(t));

  const subtotalRowNumbers = bill.groups.map((group, groupIndex) => {
    const category = t(`category.${group.category}`);
    rows.push(createStrongRow(String(groupIndex + 1), category));
    const firstRowNumber = rows.length + 1;
    group.lines.forEach((line, index) =>
      rows.push(createLineRow(t, line, formatLineNumber(groupIndex, index), rows.length + 1)),
    );
    const sumLines = (column) => `ROUND(SUM(${column}${firstRowNumber}:${column}${rows.length}),2)`;
    return rows.push(createStrongRow('', t('form.categoryTotal', { category }), group, sumLines));
  });
  const sumGroups = (column) => `ROUND(${subtotalRowNumbers.map((rowNumber) => `${column}${rowNumber}`).join('+')},2)`;
  rows.push(createStrongRow('', t('subtotal'), { ...bill, amount: bill.subtotal }, sumGroups));

  // The government form has no column for a single rate.
  const hasSingleRate = bill.groups.some((group) => group.lines.some(({ item }) => item.rate !== null));
  return {
    name: t('form.itemsSheet'),
    rows,
    merges,
    columns: COLUMN_WIDTHS.map((wch, index) => ({ wch, hidden: index === SINGLE_RATE_INDEX && !hasSingleRate })),
    subtotalCells: subtotalRowNumbers.map((rowNumber) => `${SUM_COLUMNS.amount}${rowNumber}`),
  };
}
