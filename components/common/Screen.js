import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAXIMUM_FONT_SCALE, spacing, TOUCH_TARGET } from '../../constants/theme';
import { IconButton } from './Button';
import { Text } from './Text';

/** The root of a screen. `hasDarkHeader` makes the status bar light while the screen is focused. */
export function Screen({ hasDarkHeader = false, children }) {
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={hasDarkHeader ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

/** `children` are the trailing actions. A header above tabs sets `hasBorder` to false. */
export function ScreenHeader({ title, subtitle, onBack, hasBorder = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, hasBorder && styles.headerBorder, { paddingTop: insets.top + spacing.sm }]}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
        <Text
          variant={onBack ? 'title' : 'display'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={onBack ? MAXIMUM_FONT_SCALE : 1}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color={colors.textMuted} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The action bar of a stack screen. It stays above the home indicator and the keyboard. */
export function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const screenContentStyle = { flexGrow: 1, gap: spacing.md, padding: spacing.lg };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colors.card,
  },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border, paddingBottom: spacing.sm },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  titlesWithoutBack: { paddingLeft: spacing.md },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
