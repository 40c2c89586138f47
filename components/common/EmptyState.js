import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows `icon`, or `illustration` in its position. `children` are the actions. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration ?? <Icon name={icon} size={32} color={colors.primary} />}</View>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      {message && (
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** The state of a list in which a search finds nothing. */
export function NoMatchesState() {
  const { t } = useTranslation();
  return <EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  illustration: {
    width: 80,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  actions: { minWidth: 180, gap: spacing.sm, marginTop: spacing.sm },
});
