import { calculateAmounts, itemSchema } from '@saoek/engine/boq/items.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../../../components/common/ActionSheet';
import { Banner } from '../../../../components/common/Banner';
import { Button, IconButton } from '../../../../components/common/Button';
import { FormScrollView } from '../../../../components/common/FormScrollView';
import { screenContentStyle, ScreenFooter, ScreenHeader } from '../../../../components/common/Screen';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { useDatabase } from '../../../../hooks/useRecords';
import { findFormErrors } from '../../../calculation/services/draftValidation';
import { formatMoney } from '../../services/boqText';
import { createFormValues, readFormValues } from '../../services/itemForm';
import { saveItem } from '../../services/itemRepository';
import { loadPriceList, savePrice } from '../../services/priceRepository';
import { ItemActionsSheet } from './ItemActionsSheet';
import { ItemFields } from './ItemFields';

function AmountPreview({ values }) {
  const { t } = useTranslation('boq');
  const { data: item } = itemSchema.safeParse({ ...readFormValues(values), description: '-' });
  return (
    <View style={styles.amount}>
      <Text variant="caption" color={colors.textMuted}>
        {t('amountInBaht')}
      </Text>
      <Text variant="title" testID="item-amount" numberOfLines={1}>
        {item ? formatMoney(calculateAmounts(item).amount) : '–'}
      </Text>
    </View>
  );
}

/** Edits `item`, or adds an item if it is undefined. Leaving with unsaved changes asks first. */
export function ItemEditor({ projectId, item, items }) {
  const { t } = useTranslation('boq');
  const navigation = useNavigation();
  const database = useDatabase();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const [openedItem] = useState(item);
  const [initialValues] = useState(() => createFormValues(t, item, items.at(-1)?.category ?? 'other'));

  const save = useMutation({
    async mutationFn(formValues) {
      const values = readFormValues(formValues);
      if (formValues.isSplit && values.shouldSavePrice) await savePrice(database, values.priceId, values);
      await saveItem(database, { projectId, item: openedItem, values, priceList: await loadPriceList(database) });
    },
  });
  const form = useFormik({
    initialValues,
    validate: (values) => findFormErrors(t, itemSchema, readFormValues(values)),
    onSubmit: (values) => save.mutate(values),
  });

  usePreventRemove(form.dirty && !save.isSuccess, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  return (
    <>
      <ScreenHeader title={t(item ? 'editItem' : 'newItem')} onBack={navigation.goBack}>
        {item && <IconButton icon="ellipsis-horizontal" label={t('itemActions')} onPress={() => setIsMenuOpen(true)} />}
      </ScreenHeader>
      {save.isError && <Banner tone="error" message={t('saveFailed')} style={styles.banner} />}
      <FormScrollView contentContainerStyle={screenContentStyle}>
        <ItemFields form={form} item={item} />
      </FormScrollView>
      <ScreenFooter>
        <AmountPreview values={form.values} />
        <Button
          label={t('save')}
          testID="item-save"
          isLoading={save.isPending || save.isSuccess}
          onPress={form.submitForm}
          style={styles.saveButton}
        />
      </ScreenFooter>
      {isMenuOpen && (
        <ItemActionsSheet
          item={item}
          items={items}
          onDeleted={navigation.goBack}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.sm },
  amount: { flex: 1, justifyContent: 'center' },
  saveButton: { flex: 1 },
});
