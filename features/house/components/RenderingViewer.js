import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmSheet } from '../../../components/common/ActionSheet';
import { Button, IconButton } from '../../../components/common/Button';
import { Overlay } from '../../../components/common/Overlay';
import { Text } from '../../../components/common/Text';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatRecentDate } from '../../../utils/dates';
import { ReportContentButton } from '../../assistant/components/ReportContentButton';
import { useRenderingActions } from '../hooks/useRenderingActions';
import { formatHouseDetails, formatHouseTitle } from '../services/houseText';
import { RenderingButtons } from './RenderingButtons';
import { RenderingImage } from './RenderingImage';
import { ZoomablePicture } from './ZoomablePicture';

/** Shows `rendering` over the whole screen, with its parameters. `onReuse` receives them. */
export function RenderingViewer({ rendering, projectName, onReuse, onClose, ...buttonProps }) {
  const { t, i18n } = useTranslation('house');
  const insets = useSafeAreaInsets();
  const actions = useRenderingActions(rendering, projectName);
  const [isConfirming, setIsConfirming] = useState(false);
  const { house } = rendering;

  return (
    <>
      <Overlay onBack={onClose} style={[styles.viewer, { paddingTop: insets.top }]}>
        <StatusBar style="light" />
        <View style={styles.header}>
          <IconButton icon="close" color={colors.onNavy} label={t('close')} onPress={onClose} />
          <Text variant="label" color={colors.onNavy} align="center" style={styles.date}>
            {formatRecentDate(rendering.createdAt, t, i18n.language)}
          </Text>
          <IconButton
            icon="trash-outline"
            color={colors.onNavy}
            label={t('deletion.action')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
        <ZoomablePicture>
          <RenderingImage rendering={rendering} alt={formatHouseTitle(t, house)} allowDownscaling={false} />
        </ZoomablePicture>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
          <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
            <Text variant="title" role="heading">
              {formatHouseTitle(t, house)}
            </Text>
            <Text variant="small" color={colors.textSecondary}>
              {formatHouseDetails(t, house)}
            </Text>
            {house.note !== '' && <Text variant="small">{`“${house.note}”`}</Text>}
          </ScrollView>
          <View style={styles.captionRow}>
            <Text variant="caption" color={colors.textMuted} style={styles.caption}>
              {t('illustrationNote')}
            </Text>
            <ReportContentButton
              namespace="house"
              isReported={rendering.reportedAt !== null}
              onReport={actions.sendReport}
            />
          </View>
          <RenderingButtons rendering={rendering} actions={actions} {...buttonProps} />
          <Button variant="link" icon="options-outline" label={t('reuse')} onPress={() => onReuse(house)} />
        </View>
      </Overlay>
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('delete')}
          errorMessage={actions.deletion.isError ? t('deletion.failed') : undefined}
          isLoading={actions.deletion.isPending}
          onConfirm={() => actions.deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.navy },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  date: { flex: 1 },
  panel: {
    maxHeight: '55%',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  details: { flexGrow: 0 },
  detailsContent: { gap: spacing.xs },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, marginVertical: spacing.sm },
});
