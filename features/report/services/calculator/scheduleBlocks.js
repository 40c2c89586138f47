import { findGoverningChecks } from '@saoek/engine/checks.js';
import { formatFixed } from '@saoek/engine/utils/format.js';
import {
  formatCheckRatio,
  formatGroupSection,
  formatQuantityItem,
  formatReactionTable,
} from '../../../calculation/services/resultText';

export function createReactionBlocks({ t, result }) {
  if (result.reactions.length === 0) return [];
  return [
    { type: 'note', text: t('reactionsNote') },
    { type: 'table', ...formatReactionTable(t, result.reactions) },
  ];
}

function createScheduleRow(t, group, check) {
  const { groupId, material, yieldStress, length, count } = group;
  return {
    style: check?.pass === false ? 'fail' : undefined,
    cells: [
      t(`group.${groupId}`, { defaultValue: groupId }),
      formatGroupSection(group) ?? '–',
      material,
      String(yieldStress),
      length === undefined ? t('pieceCount', { total: count }) : `${formatFixed(length, 1)} ${t('unit.m')}`,
      ...(check ? [formatCheckRatio(check), t(check.pass ? 'pass' : 'fail')] : ['–', '–']),
    ],
  };
}

export function createScheduleBlocks({ t, result }) {
  const governingChecks = findGoverningChecks(result.checks, 'groupId');
  const columns = [
    { title: t('report:column.group') },
    { title: t('report:column.section') },
    { title: t('report:column.material') },
    { title: 'Fy (MPa)', isNumeric: true },
    { title: t('quantityColumn'), isNumeric: true },
    { title: t('ratio'), isNumeric: true },
    { title: t('report:column.result') },
  ];
  const rows = result.groups.map((group) => createScheduleRow(t, group, governingChecks.get(group.groupId)));
  return [{ type: 'table', columns, rows }];
}

export function createQuantityBlocks({ t, result }) {
  if (result.quantities.length === 0) return [];
  const columns = [
    { title: t('itemColumn') },
    { title: t('report:column.detail') },
    { title: t('quantityColumn'), isNumeric: true },
  ];
  const rows = result.quantities
    .map((item) => formatQuantityItem(t, item))
    .map(({ title, detail, amount }) => [title, detail, amount]);
  return [
    { type: 'note', text: t('quantitiesNote') },
    { type: 'table', columns, rows },
  ];
}
