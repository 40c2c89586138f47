import { calculateBill } from '@saoek/engine/boq/bill.js';
import { joinDetails } from '../../calculation/services/resultText';
import { createBillTable, createRemarksTable } from './billTable';
import { formatBaht, formatBahtInWords, formatMoney, listCautions, listCostRows, listMarkupRows } from './boqText';
import { readSettings } from './estimateSettings';
import { listItems } from './itemRepository';
import { findOutdated, listSourceIds, loadSources } from './sourceRepository';

function listSummaryBlocks(t, bill, cautions) {
  const [subtotalRow, ...markupRows] = listMarkupRows(t, bill).map(({ label, value }) => ['', label, value]);
  const costFacts = listCostRows(t, bill).map(({ label, value }) => [label, value]);
  return [
    {
      type: 'table',
      columns: [
        { title: t('form.number'), widthFraction: 0.1 },
        { title: t('form.description'), widthFraction: 0.65 },
        { title: t('form.amount'), widthFraction: 0.25, isNumeric: true },
      ],
      rows: [
        ...bill.groups.map(({ category, amount }, index) => [
          String(index + 1),
          t(`category.${category}`),
          formatMoney(amount),
        ]),
        { style: 'total', cells: subtotalRow },
        ...markupRows,
        { style: 'total', cells: ['', `${t('total')} (${formatBahtInWords(bill.total)})`, formatMoney(bill.total)] },
      ],
    },
    ...(costFacts.length > 0 ? [{ type: 'facts', title: t('form.costParts'), facts: costFacts }] : []),
    { type: 'bullets', items: cautions },
  ];
}

/** Returns the report chapter of `bill`. `t` is bound to the report's language and the boq namespace. */
export function createBoqContent(t, bill, sources) {
  const cautions = listCautions(t, bill, sources);
  const basisNotes = [
    bill.markup.method === 'factorF' && t('form.factorBasis', { replace: bill.markup }),
    sources.length > 0 && t('scopeNote'),
  ].filter(Boolean);
  const remarksTable = createRemarksTable(t, bill);
  return {
    documentTitle: t('form.itemsTitle'),
    verdict: {
      mark: t('form.mark'),
      title: `${t('total')} ${formatBaht(bill.total)}`,
      detail: joinDetails(formatBahtInWords(bill.total), ...cautions),
    },
    sections: [
      { title: t('form.summaryTitle'), blocks: listSummaryBlocks(t, bill, [...cautions, ...basisNotes]) },
      {
        title: t('form.itemsTitle'),
        blocks: [createBillTable(t, bill), { type: 'paragraph', text: t('form.signature') }],
      },
      ...(remarksTable ? [{ title: t('form.remarks'), blocks: [remarksTable] }] : []),
    ],
  };
}

export async function loadBoqChapter({ database, project }) {
  const items = await listItems(database, project.id);
  const sources = await loadSources(database, listSourceIds(items));
  const { markup, knownLineKeys } = readSettings(project.inputs);
  return {
    isStale: findOutdated(items, sources, knownLineKeys).isOutdated,
    sourceProjectIds: sources.map((source) => source.id),
    createContent: ({ t }) => createBoqContent(t, calculateBill(items, markup), sources),
  };
}
