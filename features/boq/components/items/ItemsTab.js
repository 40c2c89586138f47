import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { TableHeader } from '../../../../components/common/DataTable';
import { EmptyState } from '../../../../components/common/EmptyState';
import { Text } from '../../../../components/common/Text';
import { ToolIcon } from '../../../../components/common/ToolIcon';
import { colors, spacing } from '../../../../constants/theme';
import { formatMoney } from '../../services/boqText';
import { EstimateBanners } from '../EstimateBanners';
import { TotalBar } from '../summary/TotalBar';
import { TotalsCard } from '../summary/TotalsCard';
import { ConflictSheet } from './ConflictSheet';
import { ItemActionsSheet } from './ItemActionsSheet';
import { ItemRow } from './ItemRow';

function listRows(t, { groups, conflicts }) {
  const listLineRows = (lines) => lines.map((line, index) => ({ key: line.item.id, line, index }));
  return [
    ...(conflicts.length > 0
      ? [{ key: 'conflicts', title: t('conflict.heading'), amount: t('conflict.notCounted') }]
      : []),
    ...listLineRows(conflicts),
    ...groups.flatMap(({ category, amount, lines }, index) => [
      { key: category, title: `${index + 1} · ${t(`category.${category}`)}`, amount: formatMoney(amount) },
      ...listLineRows(lines),
    ]),
  ];
}

export function ItemsTab({ estimate, onPickSource, onShowSummary }) {
  const { t } = useTranslation('boq');
  const navigation = useNavigation();
  const { items, bill, sources, outdatedIds } = estimate;
  const [selectedId, selectId] = useState(null);
  const selectedItem = items.find((item) => item.id === selectedId);
  const rows = useMemo(() => listRows(t, bill), [t, bill]);
  const openItem = useCallback(
    ({ id, projectId, conflictOf }) =>
      conflictOf ? selectId(id) : navigation.navigate('BoqItem', { projectId, itemId: id }),
    [navigation, selectId],
  );

  function renderRow({ item: { line, index, title, amount } }) {
    if (!line) return <TableHeader title={title} trailingTitle={amount} />;
    return (
      <ItemRow
        line={line}
        isAlternate={index % 2 === 1}
        sourceTool={sources.find((source) => source.id === line.item.sourceProjectId)?.tool}
        isOutdated={outdatedIds.has(line.item.id)}
        onOpen={openItem}
        onShowActions={selectId}
      />
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        illustration={<ToolIcon tool="boq" />}
        title={t('empty.title')}
        message={t(estimate.project.conflictOf ? 'empty.conflictMessage' : 'empty.message')}
      >
        <Button variant="secondary" icon="calculator-outline" label={t('addFromCalculation')} onPress={onPickSource} />
      </EmptyState>
    );
  }
  const SelectionSheet = selectedItem?.conflictOf ? ConflictSheet : ItemActionsSheet;
  return (
    <>
      <FlatList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={<EstimateBanners estimate={estimate} style={styles.banner} />}
        ListFooterComponent={
          <View style={styles.footer}>
            <TotalsCard bill={bill} onChangeMarkup={onShowSummary} />
            <Text variant="caption" color={colors.textMuted}>
              {t('longPressHint')}
            </Text>
          </View>
        }
        initialNumToRender={14}
        windowSize={9}
        contentContainerStyle={styles.list}
      />
      <TotalBar bill={bill} onPress={onShowSummary} />
      {selectedItem && <SelectionSheet item={selectedItem} items={items} onClose={() => selectId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  banner: { marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
