import { findClause, listClauses } from '@saoek/engine';
import { formatTable, translateMessage } from '../../../calculation/services/resultText';
import { createStepTable } from './stepBlocks';

/** Returns the clauses that the checks and the derivations cite. */
function listCitedClauses({ result, derivations }) {
  const citations = [
    ...result.checks.map((check) => check.clause),
    ...derivations.flatMap(({ steps = [] }) => steps.map((step) => step.clause)),
    ...derivations.flatMap(({ table }) => table?.rows.flat() ?? []).filter((cell) => typeof cell === 'string'),
  ];
  const citedClauses = new Set([...new Set(citations)].map(findClause));
  return listClauses().filter((clause) => citedClauses.has(clause));
}

function createCodeTable(context) {
  const { t } = context;
  const language = t('languageCode');
  const clauses = listCitedClauses(context).filter((clause) => !clause.id.startsWith('Model '));
  const standards = [...new Set(clauses.map((clause) => clause.standard[language]))];
  const listNumbers = (standard) =>
    clauses.filter((clause) => clause.standard[language] === standard).map((clause) => clause.number);
  return {
    type: 'table',
    columns: [
      { title: t('report:column.standard'), widthFraction: 0.35 },
      { title: t('report:column.citedClauses'), widthFraction: 0.65 },
    ],
    rows: standards.map((standard) => [standard, listNumbers(standard).join(', ')]),
  };
}

export function createCriteriaBlocks(context) {
  const { t, result } = context;
  const notices = result.notices.map((notice) => translateMessage(t, 'notice', notice));
  return [
    { type: 'paragraph', text: t('report:criteria') },
    createCodeTable(context),
    ...(notices.length > 0 ? [{ type: 'subheading', text: t('report:notices') }] : []),
    { type: 'bullets', items: notices },
  ];
}

/** A summary keeps the tables, which define the load cases that it cites, and leaves out the steps. */
export function createDerivationBlocks({ t, derivations, isFull }) {
  return derivations
    .filter(({ table }) => table || isFull)
    .flatMap(({ name, steps, table }) => [
      { type: 'subheading', text: t(`derivation.${name}`) },
      table ? { type: 'table', ...formatTable(t, table) } : createStepTable(t, steps),
    ]);
}

export function createAssumptionBlocks({ t, result }) {
  return [
    { type: 'subheading', text: t('assumptions') },
    { type: 'bullets', items: result.assumptions.map((message) => translateMessage(t, 'assumption', message)) },
    { type: 'subheading', text: t('excludedChecks') },
    { type: 'bullets', items: result.excludedChecks.map((key) => t(`excluded.${key}`)), isUnsplit: true },
  ];
}
