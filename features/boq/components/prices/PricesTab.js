import { CATEGORIES } from '@saoek/engine/boq/items.js';
import { planRepricing } from '@saoek/engine/boq/refresh.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { Banner } from '../../../../components/common/Banner';
import { getTableRowStyle, TableHeader } from '../../../../components/common/DataTable';
import { ListRow } from '../../../../components/common/ListRow';
import { QueryState } from '../../../../components/common/QueryState';
import { colors, spacing } from '../../../../constants/theme';
import { usePriceList } from '../../hooks/usePriceList';
import { useWrite } from '../../hooks/useWrite';
import { describeLine, describePrice } from '../../services/boqText';
import { PriceSheet } from './PriceSheet';

/** The prices that `items` use come first, then the rest by category. */
function listSections(t, priceList, items) {
  const usedIds = new Set(items.map((item) => item.priceId));
  const prices = [...priceList.values()];
  return [
    { key: 'used', title: t('prices.used'), data: prices.filter((price) => usedIds.has(price.id)) },
    ...CATEGORIES.map((category) => ({
      key: category,
      title: t(`category.${category}`),
      data: prices.filter((price) => price.category === category && !usedIds.has(price.id)),
    })),
  ].filter((section) => section.data.length > 0);
}

function PriceTable({ priceList, items }) {
  const { t } = useTranslation('boq');
  const write = useWrite();
  const [selectedPrice, selectPrice] = useState(null);
  const updates = planRepricing(items, priceList);
  return (
    <>
      {updates.length > 0 && (
        <Banner
          tone="warning"
          message={t('prices.differ', { count: updates.length })}
          actionLabel={t('prices.apply')}
          onAction={() => write((database) => database.boqItems.writeBatch({ updates }))}
          style={styles.repricing}
        />
      )}
      <SectionList
        sections={listSections(t, priceList, items)}
        renderSectionHeader={({ section }) => <TableHeader title={section.title} trailingTitle={t('baht')} />}
        renderItem={({ item: price, index }) => (
          <ListRow
            title={describeLine(t, price)}
            subtitle={describePrice(t, price)}
            subtitleColor={colors.textSecondary}
            trailing={price.isEdited && <Badge status="info" label={t('prices.edited')} />}
            hasChevron
            onPress={() => selectPrice(price)}
            style={getTableRowStyle(index)}
          />
        )}
        ListHeaderComponent={<Banner message={t('prices.basis')} style={styles.basis} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={styles.list}
      />
      {selectedPrice && <PriceSheet price={selectedPrice} onClose={() => selectPrice(null)} />}
    </>
  );
}

export function PricesTab({ items }) {
  return (
    <QueryState query={usePriceList()}>{(priceList) => <PriceTable priceList={priceList} items={items} />}</QueryState>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  basis: { marginBottom: spacing.md },
  repricing: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
