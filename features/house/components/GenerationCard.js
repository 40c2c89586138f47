import { PICTURE_ASPECT_RATIO } from '@saoek/engine/house/sketch.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { describeAiError } from '../../plan/services/planText';
import { HouseSketch } from './HouseSketch';

const TICK_INTERVAL_MS = 500;
const HALFWAY_TIME_MS = 15000;

/** The provider reports no progress, so the bar follows the elapsed time and never fills. */
function EstimatedProgress({ submittedAt, label }) {
  const [elapsedMs, setElapsedMs] = useState(() => Date.now() - submittedAt);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(Date.now() - submittedAt), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [submittedAt]);
  return <ProgressBar label={label} fraction={elapsedMs / (elapsedMs + HALFWAY_TIME_MS)} />;
}

/** Shows the `unfinished` request of `useGeneration`. */
export function GenerationCard({ unfinished: { house, submittedAt, error }, onRetry }) {
  const { t } = useTranslation('house');
  return (
    <Card isFlush aria-live="polite">
      <View style={styles.sketch}>
        <HouseSketch {...house} />
      </View>
      <View style={styles.status}>
        {error ? (
          <Banner
            tone="error"
            message={error.reason === 'storageFull' ? t('storageFull') : describeAiError(t, error)}
            actionLabel={t('retry')}
            onAction={onRetry}
          />
        ) : (
          <>
            <Text variant="label">{t('generating')}</Text>
            <EstimatedProgress submittedAt={submittedAt} label={t('generating')} />
          </>
        )}
        <Text variant="small" color={colors.textMuted}>
          {t(error ? 'failureNote' : 'generatingNote')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sketch: { aspectRatio: PICTURE_ASPECT_RATIO, opacity: 0.35 },
  status: { gap: spacing.sm, padding: spacing.md },
});
