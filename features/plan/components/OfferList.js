import { PERIODS } from '@saoek/engine/plans.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';
import { Text } from '../../../components/common/Text';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { formatOfferPrice, formatUnits } from '../services/planText';
import { PurchaseSheet } from './PurchaseSheet';

const MONTHS_PER_YEAR = 12;

function computeSavingPercent({ tier, price }, offers) {
  const monthlyOffer = offers.find((offer) => offer.tier === tier && offer.period === 'month');
  return Math.floor(100 * (1 - price / (MONTHS_PER_YEAR * monthlyOffer.price)));
}

function OfferRow({ offer, offers, isCurrent, ...rowProps }) {
  const { t } = useTranslation('plan');
  const savingPercent = offer.period === 'year' ? computeSavingPercent(offer, offers) : 0;
  const note = isCurrent ? t('currentPlan') : savingPercent > 0 && t('saving', { percent: savingPercent });
  return (
    <ListRow
      title={t(`tier.${offer.tier}.name`)}
      subtitle={`${t('monthlyUnits', { units: formatUnits(offer.quotaUnits) })}\n${t(`tier.${offer.tier}.description`)}`}
      subtitleColor={colors.textSecondary}
      testID={`offer-${offer.tier}`}
      hasChevron
      trailing={
        <View style={styles.price}>
          <Text variant="smallLabel" weight={600}>
            {formatOfferPrice(t, offer)}
          </Text>
          {note && (
            <Text variant="caption" color={isCurrent ? colors.primary : colors.pass}>
              {note}
            </Text>
          )}
        </View>
      }
      style={isCurrent && styles.current}
      {...rowProps}
    />
  );
}

/** Compares the tiers for one period. A row opens its purchase. */
export function OfferList({ entitlement }) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const query = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers });
  const [period, setPeriod] = useState(entitlement?.period ?? 'month');
  const [selectedOffer, setSelectedOffer] = useState(null);

  if (!query.data) {
    return query.isError ? (
      <Banner tone="warning" message={t('offersFailed')} actionLabel={t('retry')} onAction={() => query.refetch()} />
    ) : (
      <Spinner aria-label={t('loading')} style={styles.loading} />
    );
  }
  return (
    <Card isFlush>
      <UnderlineTabs
        tabs={PERIODS.map((id) => ({ id, label: t(`period.${id}`) }))}
        selectedId={period}
        onSelect={setPeriod}
      />
      {query.data
        .filter((offer) => offer.period === period)
        .map((offer, index) => (
          <OfferRow
            key={offer.tier}
            offer={offer}
            offers={query.data}
            isCurrent={offer.tier === entitlement?.tier && period === entitlement.period}
            hasDivider={index > 0}
            onPress={() => setSelectedOffer(offer)}
          />
        ))}
      {selectedOffer && <PurchaseSheet offer={selectedOffer} onClose={() => setSelectedOffer(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  loading: { padding: spacing.xxl },
  price: { alignItems: 'flex-end' },
  current: { backgroundColor: colors.primaryTint },
});
