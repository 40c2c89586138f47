// The item list of the PDF, as table blocks of the report builder.
import { hasSplitRate } from '@saoek/engine/boq/items.js';
import { describeRemarks, formatLineNumber, formatMoney } from './boqText';
import { formatUnit } from './units';

function formatRate(rate) {
  return rate === null ? '–' : formatMoney(rate);
}

/** `sum` names the column's field in a category and in the bill. */
function listSplitColumns(t, part) {
  const rateName = `${part}Rate`;
  return [
    { title: t(`field.${rateName}`), getCell: ({ item }) => formatRate(item[rateName]) },
    {
      title: t(`cost.${part}`),
      sum: part,
      getCell: (line) => formatRate(line.item[rateName] === null ? null : line[part]),
    },
  ];
}

/** A bill gets only the rate columns that its items use. */
function listAmountColumns(t, items) {
  const isSplit = items.some(hasSplitRate);
  const hasSingleRate = !isSplit || items.some((item) => item.rate !== null);
  return [
    ...(isSplit ? [...listSplitColumns(t, 'material'), ...listSplitColumns(t, 'labour')] : []),
    ...(hasSingleRate
      ? [{ title: t(isSplit ? 'form.singleRate' : 'form.rate'), getCell: ({ item }) => formatRate(item.rate) }]
      : []),
    {
      title: t('form.amount'),
      sum: 'amount',
      getCell: (line) => formatRate(line.missingRate === 'rate' ? null : line.amount),
    },
  ];
}

export function createBillTable(t, bill) {
  const amountColumns = listAmountColumns(
    t,
    bill.groups.flatMap((group) => group.lines.map((line) => line.item)),
  );

  function createLineRow(line, label) {
    const { description, quantity, unit } = line.item;
    return [
      label,
      description,
      formatMoney(quantity),
      formatUnit(t, unit),
      ...amountColumns.map(({ getCell }) => getCell(line)),
    ];
  }

  function createTotalRow(title, sums) {
    return {
      style: 'total',
      cells: ['', title, '', '', ...amountColumns.map(({ sum }) => (sum ? formatMoney(sums[sum]) : ''))],
    };
  }

  const groupRows = bill.groups.flatMap((group, groupIndex) => {
    const category = t(`category.${group.category}`);
    return [
      { style: 'group', cells: [`${groupIndex + 1} · ${category}`] },
      ...group.lines.map((line, index) => createLineRow(line, formatLineNumber(groupIndex, index))),
      createTotalRow(t('form.categoryTotal', { category }), group),
    ];
  });
  return {
    type: 'table',
    columns: [
      { title: t('form.number') },
      { title: t('form.description') },
      { title: t('form.quantity'), isNumeric: true },
      { title: t('form.unit') },
      ...amountColumns.map(({ title }) => ({ title, isNumeric: true })),
    ],
    rows: [...groupRows, createTotalRow(t('subtotal'), { ...bill, amount: bill.subtotal })],
  };
}

/** A portrait page has no room for a remarks column, so remarks get a table of their own. Null if there are none. */
export function createRemarksTable(t, bill) {
  const rows = bill.groups
    .flatMap((group, groupIndex) =>
      group.lines.map((line, index) => [
        formatLineNumber(groupIndex, index),
        line.item.description,
        describeRemarks(t, line),
      ]),
    )
    .filter(([, , remarks]) => remarks !== '');
  const columns = [
    { title: t('form.number'), widthFraction: 0.08 },
    { title: t('form.description'), widthFraction: 0.42 },
    { title: t('form.remarks'), widthFraction: 0.5 },
  ];
  return rows.length > 0 ? { type: 'table', columns, rows } : null;
}
