import { useTranslation } from 'react-i18next';
import { FormScrollView } from '../../../../components/common/FormScrollView';
import { screenContentStyle } from '../../../../components/common/Screen';
import { Text } from '../../../../components/common/Text';
import { colors } from '../../../../constants/theme';
import { EstimateBanners } from '../EstimateBanners';
import { CostChart } from './CostChart';
import { MarkupForm } from './MarkupForm';
import { TotalsCard } from './TotalsCard';

export function SummaryTab({ estimate }) {
  const { t } = useTranslation('boq');
  const { project, bill, sources } = estimate;
  return (
    <FormScrollView contentContainerStyle={screenContentStyle}>
      <EstimateBanners estimate={estimate} />
      <TotalsCard bill={bill} />
      <MarkupForm projectId={project.id} markup={bill.markup} />
      {bill.subtotal > 0 && <CostChart bill={bill} />}
      {sources.length > 0 && (
        <Text variant="caption" color={colors.textMuted}>
          {t('scopeNote')}
        </Text>
      )}
    </FormScrollView>
  );
}
