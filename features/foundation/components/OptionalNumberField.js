import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/common/NumberField';
import { isEmptyDraft } from '../../../utils/parseNumber';

/** A number that may be left empty. The placeholder says what empty means. */
export function OptionalNumberField({ tool, field, onChange, ...props }) {
  const { t } = useTranslation(tool);
  return (
    <NumberField
      {...props}
      unit={field.unit}
      isSigned={field.isSigned}
      placeholder={t(field.placeholderKey)}
      onChange={(value) => onChange(isEmptyDraft(value) ? undefined : value)}
    />
  );
}
