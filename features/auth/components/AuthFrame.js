import { LANGUAGES } from '@saoek/engine/account.js';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Blueprint } from '../../../components/common/Blueprint';
import { IconButton } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { colors, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { BuildingDrawing } from './BuildingDrawing';

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 150;

function BackButton({ onBack }) {
  const { t } = useTranslation();
  useBackHandler(onBack);
  return (
    <IconButton icon="chevron-back" label={t('back')} color={colors.onNavy} onPress={onBack} style={styles.back} />
  );
}

function LanguageSwitch({ onSelect }) {
  const { t, i18n } = useTranslation('settings');
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);
  return (
    <Touchable onPress={() => onSelect(otherLanguage)} style={styles.language}>
      <Icon name="globe-outline" size={18} color={colors.onNavyMuted} />
      <Text variant="label" color={colors.onNavy}>
        {t(`languageName.${otherLanguage}`)}
      </Text>
    </Touchable>
  );
}

/** The frame of every sign-in step: the app's name on the blueprint, above a card with `children`. */
export function AuthFrame({ title, message, onBack, onSelectLanguage, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Blueprint style={[styles.frame, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.toolbar}>
          {onBack && <BackButton onBack={onBack} />}
          {onSelectLanguage && <LanguageSwitch onSelect={onSelectLanguage} />}
        </View>
        <View style={styles.brand}>
          <BuildingDrawing />
          <Text variant="headline" color={colors.onNavy}>
            {t('appName')}
          </Text>
          <Text color={colors.onNavyMuted} align="center">
            {t('tagline')}
          </Text>
        </View>
        <Card style={styles.card}>
          <View style={styles.titles}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {Boolean(message) && <Text color={colors.textSecondary}>{message}</Text>}
          </View>
          {children}
        </Card>
      </KeyboardAwareScrollView>
    </Blueprint>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: spacing.lg },
  toolbar: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: -spacing.md },
  language: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
    paddingHorizontal: spacing.xs,
  },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xl },
  card: { gap: spacing.md, padding: spacing.xl - spacing.xs, borderWidth: 0 },
  titles: { gap: spacing.xs },
});
