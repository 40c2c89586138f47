// Helpers over the field descriptions of a calculator definition. docs/architecture.md lists their properties.

export function getFieldLabel(t, field) {
  return t(field.labelKey ?? `field.${field.name}`, field.labelValues);
}

/** Returns the `{ value, label, description }` options of a select field. */
export function listFieldOptions(t, field) {
  if (field.getOptions) return field.getOptions(t);
  const key = field.optionKey ?? field.name;
  return field.options.map((value) => ({
    value,
    label: t(`option.${key}.${value}`),
    description: t(`optionDescription.${key}.${value}`, { defaultValue: '' }),
  }));
}
