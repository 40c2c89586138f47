// Turns the engine's keys and values into text. `t` is bound to the namespace of the tool.
import { findClause } from '@saoek/engine';
import { formatSectionName } from '@saoek/engine/sections/library.js';
import { formatFixed, formatNumber, formatQuantity, formatRatio } from '@saoek/engine/utils/format.js';

/** Translates an engine message `{ key, values }` whose key lies under `prefix`. */
export function translateMessage(t, prefix, { key, values = {} }) {
  const formattedValues = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'number' ? formatNumber(value, 4) : value,
  ]);
  return t(prefix ? `${prefix}.${key}` : key, { replace: Object.fromEntries(formattedValues) });
}

/** Returns a clause id as users cite it, such as `AISC E3-4` or `มยผ.1311-50 2.3`. */
export function formatClause(t, clauseId) {
  const [prefix, number] = clauseId.split(' ');
  return `${t(`standard.${prefix}`, { defaultValue: prefix })} ${number}`;
}

/** Returns a member's display name. Ids such as T3 need no translation; parts such as `span` have one. */
export function formatMemberName(t, memberId) {
  return t(`member.${memberId}`, { defaultValue: memberId });
}

/** Returns a group's display name. Footing types such as F1 need no translation. */
export function formatGroupName(t, groupId) {
  return t(`group.${groupId}`, { defaultValue: groupId });
}

export function formatCheckTitle(t, check) {
  return `${formatMemberName(t, check.memberId)} · ${t(`check.${check.checkName}`)}`;
}

/** Returns the ratio of a check, or a dash if it has none. */
export function formatCheckRatio(check) {
  return check.cause ? '–' : formatRatio(check.ratio);
}

/** Returns the demand against the capacity, the cause of a check that has no ratio, or nothing for a pure ratio. */
export function formatCheckValues(t, check) {
  if (check.cause) return t(`cause.${check.cause}`);
  if (check.unit === '' && check.capacity === 1) return '';
  return t('demandOfCapacity', {
    demand: formatNumber(check.demand),
    capacity: formatQuantity(check.capacity, check.unit),
  });
}

/** Says how many of the checks of a result pass or fail. */
export function describeCheckCount(t, { checks, pass }) {
  const failedCount = checks.filter((check) => !check.pass).length;
  return t(pass ? 'allChecksPass' : 'checksFail', { total: checks.length, failed: failedCount });
}

/** Returns the conditions that a verdict depends on: the notices that have a `verdictNote` text. */
export function listVerdictNotes(t, notices) {
  return notices
    .filter(({ key }) => t(`verdictNote.${key}`, { defaultValue: '' }))
    .map((notice) => translateMessage(t, 'verdictNote', notice));
}

/** Returns the non-technical explanation of a failed `check`. */
export function describeFailure(t, check) {
  const problem = check.cause
    ? t(`cause.${check.cause}`)
    : t(`failure.${check.checkName}`, { defaultValue: t('failure.default') });
  return t('failureSentence', {
    group: formatGroupName(t, check.groupId),
    member: formatMemberName(t, check.memberId),
    problem,
  });
}

/** Returns the section name of a row of `result.groups`, if it has one. */
export function formatGroupSection(group) {
  return group?.sectionId ? formatSectionName(group.sectionId) : group?.label;
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

function formatCell(t, cell) {
  if (typeof cell === 'number') return formatNumber(cell);
  if (typeof cell !== 'string') return translateMessage(t, '', cell);
  return findClause(cell) ? formatClause(t, cell) : cell;
}

/** Converts an engine table to `{ columns: [{ title, isNumeric }], rows }` of strings. */
export function formatTable(t, { columns, rows }) {
  return {
    columns: columns.map((column, index) => ({
      title: t(`column.${column}`),
      isNumeric: typeof rows[0]?.[index] === 'number',
    })),
    rows: rows.map((row) => row.map((cell) => formatCell(t, cell))),
  };
}

const REACTION_COMPONENTS = ['forceX', 'forceY', 'forceZ', 'momentX', 'momentZ'];

/** Returns the reactions in the form of `formatTable`, without the components that are always zero. */
export function formatReactionTable(t, reactions) {
  const components = REACTION_COMPONENTS.filter((component) =>
    reactions.some((reaction) => Math.abs(reaction[component]) > 1e-6),
  );
  return {
    columns: [
      { title: t('column.loadCase') },
      { title: t('column.support') },
      ...components.map((component) => ({ title: t(`column.${component}`), isNumeric: true })),
    ],
    rows: reactions.map((reaction) => [
      t(`loadCase.${reaction.loadCase}`, { defaultValue: reaction.loadCase }),
      reaction.supportId,
      ...components.map((component) => formatFixed(reaction[component], 2)),
    ]),
  };
}

/** Returns the `title`, `detail` and `amount` of a row of `result.quantities`. */
export function formatQuantityItem(
  t,
  { kind, groupId, sectionId, label, variant, size, count, length, quantity, unit },
) {
  const variantName = variant && t(`option.${kind}.${variant}`, { defaultValue: variant });
  return {
    title: sectionId ? formatSectionName(sectionId) : (label ?? t(`quantity.${kind}`)),
    detail: joinDetails(
      groupId && formatGroupName(t, groupId),
      variantName,
      size && `${size} mm`,
      count && t('pieceCount', { total: count }),
      length && `${formatFixed(length, 1)} ${t('unit.m')}`,
    ),
    amount: `${formatNumber(quantity)} ${t(`unit.${unit}`, { defaultValue: unit })}`,
  };
}
