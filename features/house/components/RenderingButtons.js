import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { spacing } from '../../../constants/theme';
import { formatCost } from '../../plan/services/planText';

/** Share and Vary, and Save for a rendering that is not saved. `actions` are those of `useRenderingActions`. */
export function RenderingButtons({ rendering, actions: { saving, sharing }, isGenerating, onVary }) {
  const { t } = useTranslation('house');
  const cost = formatCost(t, 'renderHouse');
  return (
    <View style={styles.buttons}>
      {rendering.savedAt === null && (
        <Button
          icon="bookmark-outline"
          label={t('saveToGallery')}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('share')}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
          style={styles.share}
        />
        <Button
          variant="secondary"
          icon="shuffle-outline"
          label={t('vary', { cost })}
          disabled={isGenerating}
          onPress={() => onVary(rendering.house)}
          style={styles.vary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  share: { flex: 2 },
  vary: { flex: 3 },
});
