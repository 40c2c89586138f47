import { listFactorRows } from '@saoek/engine/boq/factorF.js';
import { createFormula, createNumber, createText, FACTOR_FORMAT, STYLES } from './cells';

export const FACTOR_SHEET_NAME = 'Factor F';

/** The cell of this sheet that holds the factor. */
export const FACTOR_CELL = 'B6';

const FIRST_TABLE_ROW = 9;

/** Returns the table for the bill's terms, and the formulas that interpolate it for the direct cost in `costCell`. */
export function createFactorSheet(t, { bill }, costCell) {
  const table = listFactorRows(bill.markup);
  const lastRow = FIRST_TABLE_ROW + table.length - 2;
  const [costs, factors] = ['A', 'B'].map((column) => `${column}${FIRST_TABLE_ROW}:${column}${lastRow}`);
  const getStep = (range) => `(INDEX(${range},B5+1)-INDEX(${range},B5))`;
  // The factor decreases with cost. Rounding the decrement up, in whole ten-thousandths, truncates the factor exactly.
  const decrement = `ROUNDUP(ROUND(-${getStep(factors)}*10000,0)*(B4-INDEX(${costs},B5))/${getStep(costs)},0)/10000`;
  const factorFormula = `IF(B4<=A${FIRST_TABLE_ROW},B${FIRST_TABLE_ROW},IF(B4>A${lastRow},B${lastRow + 1},ROUND(INDEX(${factors},B5)-${decrement},4)))`;
  const lowerRowCount = table.filter(({ cost }) => cost !== null && cost < bill.subtotal).length;

  const rows = [
    [createText(FACTOR_SHEET_NAME, STYLES.title)],
    [createText(t('form.factorBasis', { replace: bill.markup }), STYLES.plain)],
    [],
    [createText(t('subtotal')), createFormula(costCell, bill.subtotal)],
    [createText(t('form.tableRow')), createFormula(`SUMPRODUCT(--(${costs}<B4))`, lowerRowCount, STYLES.body, '0')],
    [
      createText(FACTOR_SHEET_NAME, STYLES.strong),
      createFormula(factorFormula, bill.factorF, STYLES.strong, FACTOR_FORMAT),
    ],
    [],
    [createText(t('subtotal'), STYLES.heading), createText(FACTOR_SHEET_NAME, STYLES.heading)],
    ...table.map(({ cost, factor }) => [
      cost === null ? createText(t('form.aboveTable')) : createNumber(cost),
      createNumber(factor, STYLES.body, FACTOR_FORMAT),
    ]),
  ];
  return { name: FACTOR_SHEET_NAME, rows, columns: [{ wch: 28 }, { wch: 18 }] };
}
