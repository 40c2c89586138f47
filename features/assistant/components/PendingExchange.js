import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { Spinner } from '../../../components/common/Spinner';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { describeAiError } from '../../plan/services/planText';
import { QuestionBubble } from './QuestionBubble';

/** A question that is waiting for its reply, or that failed with `error`. */
export function PendingExchange({ question, error, onRetry }) {
  const { t } = useTranslation('assistant');
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={question} />
      {error ? (
        <Banner tone="error" message={describeAiError(t, error)} actionLabel={t('resend')} onAction={onRetry} />
      ) : (
        <Card aria-live="polite" style={styles.waiting}>
          <Spinner />
          <Text color={colors.textSecondary}>{t('waiting')}</Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
