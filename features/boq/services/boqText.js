// The text of a bill, for the screens and both exports. `t` is bound to the boq namespace.
import { hasSplitRate } from '@saoek/engine/boq/items.js';
import { formatFixed } from '@saoek/engine/utils/format.js';
import { bahttext } from 'bahttext';
import { joinDetails, translateMessage } from '../../calculation/services/resultText';
import { formatUnit } from './units';

export function formatMoney(amount) {
  return formatFixed(amount, 2);
}

export function formatBaht(amount) {
  return `฿${formatMoney(amount)}`;
}

/** Formats a quantity or a rate without decimals if it is whole. */
export function formatDecimal(value) {
  return formatFixed(value, Number.isInteger(value) ? 0 : 2);
}

export function formatLineNumber(groupIndex, lineIndex) {
  return `${groupIndex + 1}.${lineIndex + 1}`;
}

/** bahttext truncates a number's binary fraction, so it is given the decimal text. */
export function formatBahtInWords(amount) {
  return bahttext(amount.toFixed(2));
}

/** Returns the name of a take-off line or of a price. `tool` names the namespace of a line's member group. */
export function describeLine(t, { name: { key, values = {} } }, tool) {
  const { groupId, pileType, kind } = values;
  if (key === 'unknown') return t(`quantity.${kind}`, { ns: tool, defaultValue: kind });
  const title = t(`line.${key}`, { replace: { ...values, pileType: pileType && t(`pileType.${pileType}`) } });
  return joinDetails(title, groupId && t(`group.${groupId}`, { ns: tool, defaultValue: '' }));
}

/** Explains how the calculator's net quantity became that of `item`. Empty if it has no allowance or was retyped. */
export function describeAllowance(t, item) {
  const line = JSON.parse(item.sourceLine);
  if (!line?.allowance || line.quantity !== item.quantity) return '';
  const net = `${formatDecimal(line.netQuantity)} ${formatUnit(t, line.unit)}`;
  return translateMessage(t, 'allowance', { key: line.allowance.key, values: { ...line.allowance.values, net } });
}

export function describeQuantity(t, { quantity, unit }) {
  return `${formatDecimal(quantity)} ${formatUnit(t, unit, quantity)}`.trim();
}

/** Returns `10 m³ × 250`, or `10 m³ × (3,080 + 421)` for material and labour. */
export function describeCalculation(t, item) {
  const rates = (hasSplitRate(item) ? [item.materialRate, item.labourRate] : [item.rate]).filter(
    (rate) => rate !== null,
  );
  if (rates.length === 0) return describeQuantity(t, item);
  const terms = rates.some(Boolean) ? rates.filter(Boolean).map(formatDecimal) : ['0'];
  return `${describeQuantity(t, item)} × ${terms.length > 1 ? `(${terms.join(' + ')})` : terms[0]}`;
}

/** Returns the remark column of an exported line. */
export function describeRemarks(t, { item, missingRate }) {
  return joinDetails(
    missingRate && t(`missing.${missingRate}`),
    item.needsReview && t('reviewBadge'),
    describeAllowance(t, item),
    item.note,
  );
}

/** Lists `{ label, value }` for the parts of the subtotal, if any item has split rates. */
export function listCostRows(t, bill) {
  if (bill.combined === bill.subtotal) return [];
  const names = bill.combined > 0 ? ['material', 'labour', 'combined'] : ['material', 'labour'];
  return names.map((name) => ({ label: t(`cost.${name}`), value: formatMoney(bill[name]) }));
}

/** Lists `{ label, value }` from the subtotal to just before the total. */
export function listMarkupRows(t, { markup, subtotal, overhead, vat, factorF }) {
  const subtotalRow = { label: t('subtotal'), value: formatMoney(subtotal) };
  if (markup.method === 'factorF') return [subtotalRow, { label: t('factorFRow'), value: `× ${factorF.toFixed(4)}` }];
  return [
    subtotalRow,
    { label: t('overheadRow', { percent: markup.overheadPercent }), value: formatMoney(overhead) },
    { label: t('vatRow', { percent: markup.vatPercent }), value: formatMoney(vat) },
  ];
}

/** Returns `Material 32 + labour 14 per kg`, with a dash for an unknown rate. */
export function describePrice(t, { materialRate, labourRate, unit }) {
  const [material, labour] = [materialRate, labourRate].map((rate) => (rate === null ? '–' : formatDecimal(rate)));
  return t('prices.rates', { material, labour, unit: formatUnit(t, unit) });
}

/** Lists what a reader of an exported total must know: missing rates, unchecked drafts and failing designs. */
export function listCautions(t, { unpricedCount, reviewCount }, sources) {
  return [
    unpricedCount > 0 && t('unpricedNote', { count: unpricedCount }),
    reviewCount > 0 && t('reviewCount', { count: reviewCount }),
    ...sources.filter((source) => source.problem === 'fails').map(({ name }) => t('source.fails', { name })),
  ].filter(Boolean);
}
