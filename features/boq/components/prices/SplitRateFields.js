import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../../../components/common/NumberField';
import { spacing } from '../../../../constants/theme';
import { readRate } from '../../services/itemForm';

/** The material and labour rates of a Formik `form`. */
export function SplitRateFields({ form: { values, errors, setFieldValue } }) {
  const { t } = useTranslation('boq');
  return (
    <View style={styles.row}>
      {['materialRate', 'labourRate'].map((name) => (
        <NumberField
          key={name}
          label={t(`field.${name}`)}
          unit={t('baht')}
          value={values[name]}
          error={errors[name]}
          hint={readRate(values[name]) === null ? t('emptySplitRateHint') : undefined}
          onChange={(value) => setFieldValue(name, value)}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
