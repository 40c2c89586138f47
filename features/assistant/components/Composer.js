import { MAXIMUM_QUESTION_LENGTH } from '@saoek/engine/chat.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/common/Banner';
import { IconButton } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { colors, radii, spacing } from '../../../constants/theme';

/** The message field. `gate` is that of `useAiGate`, and `children` are the context chips. */
export function Composer({ text, placeholder, hasAttachment, isSending, gate, onChangeText, onSend, children }) {
  const { t } = useTranslation('assistant');
  const insets = useSafeAreaInsets();
  const excessLength = text.trim().length - MAXIMUM_QUESTION_LENGTH;
  const canSend = (hasAttachment || text.trim() !== '') && excessLength <= 0 && !isSending && !gate.restriction;
  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + spacing.md }]}>
      {gate.restriction && (
        <Banner
          icon="lock-closed-outline"
          message={t(`plan:restriction.${gate.restriction}.title`)}
          actionLabel={t('plan:upgrade')}
          onAction={gate.showUpgrade}
          style={styles.upgrade}
        />
      )}
      <View style={styles.chips}>{children}</View>
      <View style={styles.row}>
        <TextField
          multiline
          value={text}
          placeholder={placeholder}
          readOnly={isSending}
          error={excessLength > 0 && t('tooLong', { count: excessLength })}
          testID="question"
          onChangeText={onChangeText}
          style={styles.field}
        />
        <IconButton
          icon="arrow-up"
          label={t('send')}
          color={colors.onNavy}
          testID="send"
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  upgrade: { marginTop: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  send: { width: 46, height: 46, borderRadius: radii.button, backgroundColor: colors.primary },
});
