import { formatSectionName } from '@saoek/engine/sections/library.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { getFieldLabel, listFieldOptions } from '../../../calculation/services/formFields';

// Enough digits to print an input as it was typed.
const INPUT_DIGIT_COUNT = 7;

function formatValue(t, field, value) {
  if (field.options || field.getOptions) {
    return listFieldOptions(t, field).find((option) => option.value === value)?.label ?? String(value);
  }
  if (field.type === 'section') return formatSectionName(value);
  if (typeof value === 'boolean') return t(value ? 'report:yes' : 'report:no');
  const numbers = [value].flat().map((number) => formatNumber(number, INPUT_DIGIT_COUNT));
  const unit = field.unit === '°' ? '°' : ` ${field.unit ?? ''}`;
  return `${numbers.join(', ') || '–'}${unit}`.trim();
}

function listFieldFacts(t, field, inputs) {
  const value = field.name.split('.').reduce((parent, key) => parent?.[key], inputs);
  if (field.listReportFacts) return field.listReportFacts(t, value, inputs);
  return value === undefined || value === null ? [] : [[getFieldLabel(t, field), formatValue(t, field, value)]];
}

/** Lists the inputs that the form shows, group by group. */
export function createInputBlocks({ t, definition, result: { inputs } }) {
  return definition.formGroups
    .map(({ id, fields }) => ({
      type: 'facts',
      title: t(`formGroup.${id}`),
      facts: fields
        .filter((field) => field.isVisible?.(inputs) ?? true)
        .flatMap((field) => listFieldFacts(t, field, inputs)),
    }))
    .filter((block) => block.facts.length > 0);
}
