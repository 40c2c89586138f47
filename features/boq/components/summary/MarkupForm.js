import { MARKUP_METHODS, markupSchema } from '@saoek/engine/boq/bill.js';
import { ADVANCE_PERCENTS, RETENTION_PERCENTS } from '@saoek/engine/boq/factorF.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { NumberField } from '../../../../components/common/NumberField';
import { SelectField } from '../../../../components/common/SelectField';
import { spacing } from '../../../../constants/theme';
import { findFormErrors } from '../../../calculation/services/draftValidation';
import { useWrite } from '../../hooks/useWrite';
import { saveMarkup } from '../../services/estimateSettings';

function listPercentOptions(percents) {
  return percents.map((value) => ({ value, label: `${value} %` }));
}

/** Saves each valid change immediately. While a field is invalid, the totals keep its last valid value. */
export function MarkupForm({ projectId, markup }) {
  const { t } = useTranslation('boq');
  const write = useWrite();
  const [edits, setEdits] = useState({});
  const values = { ...markup, ...edits };
  const errors = findFormErrors(t, markupSchema, values);

  function changeField(name, value) {
    setEdits({ ...edits, [name]: value });
    if (markupSchema.shape[name].safeParse(value).success)
      write((database) => saveMarkup(database, projectId, { [name]: value }));
  }

  const bindField = (name) => ({
    label: t(`field.${name}`),
    testID: `markup-${name}`,
    value: values[name],
    error: errors[name],
    onChange: (value) => changeField(name, value),
  });
  const methodOptions = MARKUP_METHODS.map((value) => ({
    value,
    label: t(`method.${value}.name`),
    description: t(`method.${value}.hint`),
  }));
  return (
    <Card style={styles.card}>
      <SelectField {...bindField('method')} options={methodOptions} hint={t(`method.${values.method}.hint`)} />
      {values.method === 'overhead' ? (
        <View style={styles.row}>
          <NumberField {...bindField('overheadPercent')} unit="%" style={styles.column} />
          <NumberField {...bindField('vatPercent')} unit="%" style={styles.column} />
        </View>
      ) : (
        <View style={styles.row}>
          <SelectField
            {...bindField('advancePercent')}
            options={listPercentOptions(ADVANCE_PERCENTS)}
            style={styles.column}
          />
          <SelectField
            {...bindField('retentionPercent')}
            options={listPercentOptions(RETENTION_PERCENTS)}
            style={styles.column}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
