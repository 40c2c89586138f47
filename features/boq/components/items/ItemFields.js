import { CATEGORIES, findMissingRate } from '@saoek/engine/boq/items.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../../components/common/Banner';
import { IconButton } from '../../../../components/common/Button';
import { NumberField } from '../../../../components/common/NumberField';
import { OptionSheet, SelectField } from '../../../../components/common/SelectField';
import { SwitchField } from '../../../../components/common/SwitchField';
import { TextField } from '../../../../components/common/TextField';
import { colors, spacing } from '../../../../constants/theme';
import { usePriceList } from '../../hooks/usePriceList';
import { describeAllowance, describeLine, describePrice } from '../../services/boqText';
import { readFormValues } from '../../services/itemForm';
import { formatUnit, UNITS } from '../../services/units';
import { SplitRateFields } from '../prices/SplitRateFields';

export function ItemFields({ form, item }) {
  const { t } = useTranslation('boq');
  const priceList = usePriceList().data;
  const [pickerName, openPicker] = useState(null);
  const closePicker = () => openPicker(null);
  const { values, errors, submitCount, initialValues, setFieldValue } = form;

  // A field shows its message once it has been changed, or after a try to save.
  const getError = (name) => (submitCount > 0 || values[name] !== initialValues[name] ? errors[name] : undefined);
  const bindField = (name) => ({
    label: t(`field.${name}`),
    testID: `item-${name}`,
    value: values[name],
    error: getError(name),
  });
  const bindValue = (name) => ({ ...bindField(name), onChange: (value) => setFieldValue(name, value) });
  const bindText = (name) => ({ ...bindField(name), onChangeText: (text) => setFieldValue(name, text) });

  function applyPrice(priceId) {
    const price = priceList.get(priceId);
    const { category, materialRate, labourRate } = price;
    const description = values.description.trim() || describeLine(t, price);
    const unit = formatUnit(t, price.unit);
    form.setValues({ ...values, priceId, category, description, unit, materialRate, labourRate, isSplit: true });
    closePicker();
  }

  function applyUnit(unit) {
    setFieldValue('unit', unit);
    closePicker();
  }

  const fields = readFormValues(values);
  const canSavePrice = values.isSplit && priceList?.get(values.priceId)?.unit === fields.unit;
  return (
    <>
      {Boolean(item?.needsReview) && <Banner icon="sparkles-outline" message={t('reviewItem')} />}
      <TextField
        {...bindText('description')}
        placeholder={t('descriptionPlaceholder')}
        trailing={
          <IconButton
            icon="pricetags-outline"
            color={colors.primary}
            size={20}
            label={t('choosePrice')}
            disabled={!priceList}
            onPress={() => openPicker('price')}
          />
        }
      />
      <SelectField
        {...bindValue('category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
      />
      <View style={styles.row}>
        <NumberField
          {...bindValue('quantity')}
          hint={item && describeAllowance(t, { ...item, quantity: values.quantity })}
          style={styles.column}
        />
        <TextField
          {...bindText('unit')}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <IconButton icon="chevron-down" size={16} label={t('chooseUnit')} onPress={() => openPicker('unit')} />
          }
          style={styles.column}
        />
      </View>
      <SwitchField {...bindValue('isSplit')} />
      {values.isSplit ? (
        <SplitRateFields form={form} />
      ) : (
        <NumberField
          {...bindValue('rate')}
          unit={t('baht')}
          hint={findMissingRate(fields) ? t('emptyRateHint') : undefined}
        />
      )}
      {canSavePrice && <SwitchField {...bindValue('shouldSavePrice')} />}
      <TextField {...bindText('note')} multiline />
      {pickerName === 'unit' && (
        <OptionSheet
          title={t('field.unit')}
          options={UNITS.map((unit) => formatUnit(t, unit)).map((label) => ({ value: label, label }))}
          value={values.unit}
          onSelect={applyUnit}
          onClose={closePicker}
        />
      )}
      {pickerName === 'price' && (
        <OptionSheet
          title={t('tab.prices')}
          options={[...priceList.values()].map((price) => ({
            value: price.id,
            label: describeLine(t, price),
            description: describePrice(t, price),
          }))}
          value={values.priceId}
          onSelect={applyPrice}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
