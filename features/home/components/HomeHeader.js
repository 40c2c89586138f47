import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Blueprint } from '../../../components/common/Blueprint';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';

/** `accessory` goes beside the app name, and `children` below it. */
export function HomeHeader({ accessory, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Blueprint style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="display" color={colors.onNavy} role="heading">
            {t('appName')}
          </Text>
          <Text variant="small" color={colors.onNavyMuted}>
            {t('tagline')}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </Blueprint>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
