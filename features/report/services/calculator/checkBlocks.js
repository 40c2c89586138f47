import { findGoverningChecks } from '@saoek/engine/checks.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import {
  describeFailure,
  formatCheckRatio,
  formatCheckTitle,
  formatClause,
  formatGroupName,
  formatGroupSection,
  formatMemberName,
  joinDetails,
} from '../../../calculation/services/resultText';
import { createStepTable } from './stepBlocks';

/** Returns `{ title, checks, governingChecks }` for each group. A governing check is the worst of its kind there. */
export function groupChecks(t, { checks, groups }) {
  return [...new Set(checks.map((check) => check.groupId))].map((groupId) => {
    const ownChecks = checks.filter((check) => check.groupId === groupId);
    const section = formatGroupSection(groups.find((group) => group.groupId === groupId));
    return {
      title: joinDetails(formatGroupName(t, groupId), section),
      checks: ownChecks,
      governingChecks: [...findGoverningChecks(ownChecks, 'checkName').values()],
    };
  });
}

function createCheckRow(t, check) {
  const formatValue = (value) => (check.cause ? '–' : formatNumber(value));
  const checkName = t(`check.${check.checkName}`);
  return {
    style: check.pass ? undefined : 'fail',
    cells: [
      formatMemberName(t, check.memberId),
      check.cause ? `${checkName}: ${t(`cause.${check.cause}`)}` : checkName,
      formatClause(t, check.clause),
      check.combination ?? '–',
      formatValue(check.demand),
      formatValue(check.capacity),
      t(`unit.${check.unit}`, { defaultValue: check.unit || '–' }),
      formatCheckRatio(check),
      t(check.pass ? 'pass' : 'fail'),
    ],
  };
}

/** `listName` is the list of each group to print: `checks` or `governingChecks`. */
export function createCheckTable({ t, checkGroups }, listName) {
  return {
    type: 'table',
    columns: [
      { title: t('report:column.member') },
      { title: t('report:column.check') },
      { title: t('column.clause') },
      { title: t('column.combination') },
      { title: t('report:column.demand'), isNumeric: true },
      { title: t('report:column.capacity'), isNumeric: true },
      { title: t('report:column.unit') },
      { title: t('ratio'), isNumeric: true },
      { title: t('report:column.result') },
    ],
    rows: checkGroups.flatMap((group) => [
      { cells: [group.title], style: 'group' },
      ...group[listName].map((check) => createCheckRow(t, check)),
    ]),
  };
}

function createCheckSteps({ t, explanation }, groupTitle, check) {
  const verdictText = `${formatCheckRatio(check)} ${check.pass ? '≤' : '>'} 1.00 ${t(check.pass ? 'pass' : 'fail')}`;
  return [
    { type: 'subheading', text: `${groupTitle}: ${joinDetails(formatCheckTitle(t, check), check.combination)}` },
    createStepTable(t, explanation.getSteps(check), check.cause ? undefined : verdictText),
    ...(check.pass ? [] : [{ type: 'paragraph', text: describeFailure(t, check) }]),
  ];
}

export function createGoverningStepBlocks(context) {
  return [
    { type: 'note', text: `${context.t('report:stepsNote')} ${context.t('stepUnits')}` },
    ...context.checkGroups.flatMap(({ title, governingChecks }) =>
      governingChecks.flatMap((check) => createCheckSteps(context, title, check)),
    ),
  ];
}
