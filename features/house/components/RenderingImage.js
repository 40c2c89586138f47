import { PICTURE_ASPECT_RATIO } from '@saoek/engine/house/sketch.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Spinner } from '../../../components/common/Spinner';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useRenderingImage } from '../hooks/useRenderingImage';

/** The image of `rendering` at its parent's width. `imageProps` are those of expo-image. */
export function RenderingImage({ rendering, ...imageProps }) {
  const { t } = useTranslation('house');
  const { data: uri, isFetching, refetch } = useRenderingImage(rendering);
  if (uri) {
    // MediaStore holds the only copy on disk, which is erased with the rendering or the account.
    return (
      <Image source={{ uri }} cachePolicy="memory" testID="rendering-image" style={styles.picture} {...imageProps} />
    );
  }
  return (
    <View style={[styles.picture, styles.placeholder]}>
      {isFetching ? (
        <Spinner aria-label={t('loading')} />
      ) : (
        <Touchable onPress={() => refetch()} style={styles.retry}>
          <Icon name="cloud-download-outline" size={24} />
          <Text variant="caption" color={colors.textSecondary} align="center">
            {t('notDownloaded')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO, backgroundColor: colors.tableHeader },
  placeholder: { justifyContent: 'center' },
  retry: { alignSelf: 'center', alignItems: 'center', padding: spacing.sm },
});
