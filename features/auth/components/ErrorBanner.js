import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { describeError, isRetryable } from '../services/errorText';

/** Shows the error of a react-query `mutation`, with a retry when repeating it can help. */
export function ErrorBanner({ mutation, onRetry }) {
  const { t } = useTranslation('auth');
  if (!mutation.isError) return null;
  return (
    <Banner
      tone="error"
      message={describeError(t, mutation.error)}
      actionLabel={isRetryable(mutation.error) ? t('retry') : undefined}
      onAction={() => onRetry()}
    />
  );
}
