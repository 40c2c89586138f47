import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useDatabase } from '../../../hooks/useRecords';
import { describeQuantity } from '../../boq/services/boqText';
import { openDraft } from '../services/openDraft';

const COLLAPSED_ITEM_COUNT = 4;

function DraftRow({ item, isAlternate }) {
  const { t } = useTranslation('boq');

  return (
    <View style={[styles.row, isAlternate && styles.alternateRow]}>
      <View style={styles.line}>
        <Text variant="smallLabel" style={styles.description}>
          {item.description}
        </Text>
        <Text variant="smallLabel">{describeQuantity(t, item)}</Text>
      </View>
      <Text variant="caption" color={colors.textSecondary}>{`${t(`category.${item.category}`)} · ${item.sheet}`}</Text>
      <Text variant="caption" color={colors.textMuted}>
        {item.assumption}
      </Text>
    </View>
  );
}

/** Lists the `draft` of the reply `messageId`, which is `{ fileName, items }`, and opens it as a BOQ project. */
export function DraftCard({ messageId, draft }) {
  const { t } = useTranslation('drawing');
  const navigation = useNavigation();
  const database = useDatabase();
  const [isExpanded, setIsExpanded] = useState(false);
  const opening = useMutation({
    mutationFn: () => openDraft(database, messageId, draft),
    onSuccess: (projectId) => navigation.navigate('Project', { projectId }),
  });
  const { items } = draft;

  return (
    <>
      <View style={styles.table}>
        <View style={[styles.row, styles.header]}>
          <Text variant="smallLabel" color={colors.textSecondary} role="heading">
            {t('draftTitle', { count: items.length })}
          </Text>
        </View>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map((item, index) => (
          <DraftRow key={index} item={item} isAlternate={index % 2 === 1} />
        ))}
        {items.length > COLLAPSED_ITEM_COUNT && (
          <Button
            variant="link"
            label={isExpanded ? t('showFewer') : t('showAll', { total: items.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <Text variant="small" color={colors.textSecondary}>
        {t('reviewNote')}
      </Text>
      {opening.isError && <Banner tone="error" message={t('saveFailed')} />}
      <Button
        variant="dark"
        icon="list-outline"
        label={t('openAsBoq')}
        isLoading={opening.isPending}
        onPress={() => opening.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderColor: colors.border },
  header: { backgroundColor: colors.tableHeader },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  alternateRow: { backgroundColor: colors.alternateRow },
  line: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1 },
});
