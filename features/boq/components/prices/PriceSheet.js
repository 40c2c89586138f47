import { splitRatesSchema } from '@saoek/engine/boq/items.js';
import { createPriceList } from '@saoek/engine/boq/priceList.js';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../../components/common/Banner';
import { Button } from '../../../../components/common/Button';
import { Sheet, sheetContentStyle } from '../../../../components/common/Sheet';
import { Text } from '../../../../components/common/Text';
import { colors } from '../../../../constants/theme';
import { useDatabase } from '../../../../hooks/useRecords';
import { findFormErrors } from '../../../calculation/services/draftValidation';
import { describeLine, describePrice } from '../../services/boqText';
import { readRate } from '../../services/itemForm';
import { resetPrice, savePrice } from '../../services/priceRepository';
import { formatUnit } from '../../services/units';
import { SplitRateFields } from './SplitRateFields';

function readRates({ materialRate, labourRate }) {
  return { materialRate: readRate(materialRate), labourRate: readRate(labourRate) };
}

function PriceForm({ price, onDone }) {
  const { t } = useTranslation('boq');
  const database = useDatabase();
  const write = useMutation({ mutationFn: (task) => task(), onSuccess: onDone });
  const form = useFormik({
    initialValues: readRates(price),
    validate: (values) => findFormErrors(t, splitRatesSchema, readRates(values)),
    onSubmit: (values) => write.mutate(() => savePrice(database, price.id, readRates(values))),
  });
  const builtIn = createPriceList().get(price.id);
  const basis = [
    t('prices.builtIn', { rates: describePrice(t, builtIn) }),
    builtIn.materialSource && t('prices.materialSource', { source: t(`priceSource.${builtIn.materialSource}`) }),
    builtIn.labourRate > 0 && t('prices.labourSource'),
  ];
  return (
    <View style={sheetContentStyle}>
      <SplitRateFields form={form} />
      <Text variant="caption" color={colors.textMuted}>
        {basis.filter(Boolean).join('\n')}
      </Text>
      {write.isError && <Banner tone="error" message={t('saveFailed')} />}
      <Button label={t('save')} isLoading={write.isPending} onPress={form.submitForm} />
      {price.isEdited && (
        <Button
          variant="secondary"
          label={t('prices.reset')}
          onPress={() => write.mutate(() => resetPrice(database, price.id))}
        />
      )}
    </View>
  );
}

export function PriceSheet({ price, onClose }) {
  const { t } = useTranslation('boq');
  return (
    <Sheet
      title={describeLine(t, price)}
      subtitle={t('prices.perUnit', { unit: formatUnit(t, price.unit) })}
      onClose={onClose}
    >
      <PriceForm price={price} onDone={onClose} />
    </Sheet>
  );
}
