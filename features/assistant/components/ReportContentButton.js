import { REPORT_REASONS } from '@saoek/engine/chat.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/common/ActionSheet';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/Button';
import { colors } from '../../../constants/theme';
import { showToast } from '../../../hooks/useToast';

const REASON_ICONS = {
  incorrect: 'close-circle-outline',
  unsafe: 'warning-outline',
  offensive: 'hand-left-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

/** Reports a model's output. `onReport(reason)` sends the report, and `namespace` holds its title and subtitle. */
export function ReportContentButton({ namespace, isReported, onReport, style }) {
  const { t } = useTranslation('assistant');
  const title = t('report.title', { ns: namespace });
  const [isOpen, setIsOpen] = useState(false);
  const report = useMutation({
    mutationFn: onReport,
    onMutate: () => setIsOpen(false),
    onError: () => showToast({ message: t('report.failed') }),
  });

  if (isReported) return <Badge label={t('report.done')} />;
  const actions = REPORT_REASONS.map((reason) => ({
    icon: REASON_ICONS[reason],
    label: t(`report.reason.${reason}`),
    onPress: () => report.mutate(reason),
  }));
  return (
    <>
      <IconButton
        icon="flag-outline"
        size={17}
        color={colors.textMuted}
        label={title}
        disabled={report.isPending}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          subtitle={t('report.subtitle', { ns: namespace })}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
