import { getIn, setIn, useFormikContext } from 'formik';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberField } from '../../../../components/common/NumberField';
import { SelectField } from '../../../../components/common/SelectField';
import { SwitchField } from '../../../../components/common/SwitchField';
import { getFieldLabel, listFieldOptions } from '../../services/formFields';
import { SectionField } from './SectionField';

function applyChange(values, field, value) {
  const changes = { [field.name]: value, ...field.getLinkedValues?.(value, values) };
  return Object.entries(changes).reduce((changed, [path, pathValue]) => setIn(changed, path, pathValue), values);
}

const FieldControl = memo(function FieldControl({ tool, field, value, error, setValues }) {
  const { t } = useTranslation(tool);
  const hasValidValue = value?.invalidText === undefined;
  const props = {
    label: getFieldLabel(t, field),
    hint: field.getHint && hasValidValue ? field.getHint(t, value) : t(`hint.${field.name}`, { defaultValue: '' }),
    testID: `field-${field.name}`,
    style: field.isWide ? styles.wide : styles.half,
    onChange: (nextValue) => setValues((values) => applyChange(values, field, nextValue)),
    value,
    error,
  };
  switch (field.type) {
    case 'number':
      return <NumberField {...props} unit={field.unit} step={field.step} isSigned={field.isSigned} />;
    case 'select':
      return <SelectField {...props} options={listFieldOptions(t, field)} />;
    case 'switch':
      return <SwitchField {...props} />;
    case 'section':
      return (
        <SectionField
          {...props}
          tool={tool}
          groupId={field.groupId ?? field.name.split('.').at(-1)}
          families={field.families}
        />
      );
    default:
      return <field.Component {...props} tool={tool} field={field} />;
  }
});

/** Connects a field description to the form. Its control renders again only when its own value or error changes. */
export function FormField({ tool, field }) {
  const { values, errors, setValues } = useFormikContext();
  const error = getIn(errors, field.name);
  // A hidden field with an error is shown, since the error blocks the run.
  if (field.isVisible && !field.isVisible(values) && !error) return null;
  return (
    <FieldControl tool={tool} field={field} value={getIn(values, field.name)} error={error} setValues={setValues} />
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%', flexGrow: 1 },
  wide: { flexBasis: '100%' },
});
