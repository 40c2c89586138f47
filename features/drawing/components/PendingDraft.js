import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Spinner } from '../../../components/common/Spinner';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { QuestionBubble } from '../../assistant/components/QuestionBubble';
import { describeAiError } from '../../plan/services/planText';

function DraftError({ error, isUploadError, onRetry }) {
  const { t } = useTranslation('drawing');
  const fallback = isUploadError && !error.details?.entitlement ? t('error.uploadFailed') : describeAiError(t, error);
  return (
    <Banner
      tone="error"
      message={t(`error.${error.reason}`, { defaultValue: fallback })}
      actionLabel={error.reason === 'drawingUnreadable' ? undefined : t('retry')}
      onAction={onRetry}
    />
  );
}

function UploadProgress({ fraction, onCancel }) {
  const { t } = useTranslation('drawing');
  const label = t('uploading', { percent: Math.floor(fraction * 100) });
  return (
    <Card style={styles.row}>
      <View style={styles.status}>
        <Text color={colors.textSecondary}>{label}</Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button variant="link" label={t('cancel')} onPress={onCancel} />
    </Card>
  );
}

function ReadingProgress() {
  const { t } = useTranslation('drawing');
  return (
    <Card aria-live="polite" style={styles.row}>
      <Spinner />
      <View style={styles.status}>
        <Text>{t('reading')}</Text>
        <Text variant="small" color={colors.textMuted}>
          {t('readingNote')}
        </Text>
      </View>
    </Card>
  );
}

/** Shows the `request` of `useDrawingDraft`. */
export function PendingDraft({ fileName, request: { note, uploadFraction, error }, onRetry, onCancel }) {
  const isAtUpload = uploadFraction !== null;
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={note || fileName} fileName={fileName} />
      {error && <DraftError error={error} isUploadError={isAtUpload} onRetry={onRetry} />}
      {!error && (isAtUpload ? <UploadProgress fraction={uploadFraction} onCancel={onCancel} /> : <ReadingProgress />)}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1, gap: spacing.xs },
});
