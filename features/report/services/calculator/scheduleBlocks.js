import { findGoverningChecks } from '@saoek/engine/checks.js';
import { formatSectionName, getSection } from '@saoek/engine/sections/library.js';
import { formatFixed, formatNumber } from '@saoek/engine/utils/format.js';
import {
  formatCheckRatio,
  formatGroupName,
  formatGroupSection,
  formatQuantityItem,
  formatReactionTable,
} from '../../../calculation/services/resultText';

// Each property's unit in section tables, and its divisor from mm.
const SECTION_PROPERTIES = [
  ['A', 'cm²', 1e2],
  ['Ix', 'cm⁴', 1e4],
  ['Iy', 'cm⁴', 1e4],
  ['Sx', 'cm³', 1e3],
  ['rx', 'cm', 10],
  ['ry', 'cm', 10],
  ['mass', 'kg/m', 1],
];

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
      formatGroupName(t, groupId),
      formatGroupSection(group) ?? '–',
      material,
      String(yieldStress),
      length === undefined ? t('pieceCount', { total: count }) : `${formatFixed(length, 1)} ${t('unit.m')}`,
      ...(check ? [formatCheckRatio(check), t(check.pass ? 'pass' : 'fail')] : ['–', '–']),
    ],
  };
}

function createSectionPropertyBlocks(t, groups) {
  const sectionIds = [...new Set(groups.map((group) => group.sectionId).filter(Boolean))];
  if (sectionIds.length === 0) return [];
  const columns = [
    { title: t('report:column.section') },
    ...SECTION_PROPERTIES.map(([name, unit]) => ({
      title: name === 'mass' ? unit : `${name} (${unit})`,
      isNumeric: true,
    })),
  ];
  const rows = sectionIds.map((sectionId) => [
    formatSectionName(sectionId),
    ...SECTION_PROPERTIES.map(([name, , divisor]) => formatNumber(getSection(sectionId)[name] / divisor)),
  ]);
  return [
    { type: 'subheading', text: t('report:sectionProperties') },
    { type: 'table', columns, rows },
  ];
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
  return [{ type: 'table', columns, rows }, ...createSectionPropertyBlocks(t, result.groups)];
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
