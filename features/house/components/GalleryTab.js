import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { screenContentStyle } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatRecentDate } from '../../../utils/dates';
import { useRenderingActions } from '../hooks/useRenderingActions';
import { formatHouseTitle } from '../services/houseText';
import { PictureLabel } from './PictureLabel';
import { RenderingButtons } from './RenderingButtons';
import { RenderingImage } from './RenderingImage';

function LatestRendering({ rendering, projectName, onOpen, ...buttonProps }) {
  const { t } = useTranslation('house');
  const actions = useRenderingActions(rendering, projectName);
  const title = formatHouseTitle(t, rendering.house);
  return (
    <Card isFlush>
      <Touchable
        role="link"
        aria-label={t('fullScreen', { title })}
        testID="rendering"
        onPress={() => onOpen(rendering.id)}
      >
        <RenderingImage rendering={rendering} />
        <PictureLabel status="info" label={t('unsaved')} />
      </Touchable>
      <View style={styles.latestDetails}>
        <Text variant="label">{title}</Text>
        <RenderingButtons rendering={rendering} actions={actions} {...buttonProps} />
      </View>
    </Card>
  );
}

function RenderingTile({ rendering, onOpen }) {
  const { t, i18n } = useTranslation('house');
  return (
    <Touchable role="link" testID="rendering" onPress={() => onOpen(rendering.id)} style={styles.tile}>
      <View style={styles.thumbnail}>
        <RenderingImage rendering={rendering} />
        {rendering.savedAt === null && <PictureLabel status="info" label={t('unsaved')} />}
      </View>
      <Text variant="smallLabel" numberOfLines={1}>
        {t(`style.${rendering.house.style}`)}
      </Text>
      <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
        {`${t('storeys', { count: rendering.house.storeys })} · ${formatRecentDate(rendering.createdAt, t, i18n.language)}`}
      </Text>
    </Touchable>
  );
}

/** `renderings` are newest first, and the newest is shown large until it is saved. `generationCard` is an element or null. */
export function GalleryTab({ renderings, generationCard, onDesign, onOpen, ...latestProps }) {
  const { t } = useTranslation('house');
  const insets = useSafeAreaInsets();
  if (renderings.length === 0 && !generationCard) {
    return (
      <EmptyState icon="images-outline" title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('empty.action')} onPress={onDesign} />
      </EmptyState>
    );
  }

  const latest = !generationCard && renderings[0].savedAt === null ? renderings[0] : null;
  return (
    <FlatList
      data={renderings.filter((rendering) => rendering !== latest)}
      numColumns={2}
      renderItem={({ item }) => <RenderingTile rendering={item} onOpen={onOpen} />}
      ListHeaderComponent={
        latest ? (
          <LatestRendering key={latest.id} rendering={latest} onOpen={onOpen} {...latestProps} />
        ) : (
          generationCard
        )
      }
      ListFooterComponent={
        renderings.length > 0 ? (
          <Text variant="caption" color={colors.textMuted}>
            {t('illustrationNote')}
          </Text>
        ) : null
      }
      columnWrapperStyle={styles.row}
      contentContainerStyle={[screenContentStyle, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  latestDetails: { gap: spacing.md, padding: spacing.md },
  row: { marginHorizontal: -spacing.xs },
  tile: { width: '50%', paddingHorizontal: spacing.xs },
  thumbnail: { marginBottom: spacing.xs, borderRadius: radii.button, overflow: 'hidden' },
});
