import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { spacing } from '../../../constants/theme';

export function SaveFailedBanner({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      message={t('saveFailed')}
      actionLabel={t('retry')}
      onAction={onRetry}
      style={{ margin: spacing.sm }}
    />
  );
}
