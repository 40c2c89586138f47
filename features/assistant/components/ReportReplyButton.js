import { REPORT_REASONS } from '@saoek/engine/chat.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/common/ActionSheet';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/Button';
import { colors } from '../../../constants/theme';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../hooks/useToast';
import { saveMessages } from '../services/chatRepository';

const REASON_ICONS = {
  incorrect: 'close-circle-outline',
  unsafe: 'warning-outline',
  offensive: 'hand-left-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

export function ReportReplyButton({ message, style }) {
  const { t } = useTranslation('assistant');
  const { functions } = useServices();
  const database = useDatabase();
  const [isOpen, setIsOpen] = useState(false);
  const report = useMutation({
    async mutationFn(reason) {
      setIsOpen(false);
      const response = await functions.call('reportReply', { requestId: message.requestId, reason });
      await saveMessages(database, [response.message]);
    },
    onError: () => showToast({ message: t('report.failed') }),
  });

  if (message.reportedAt !== null) return <Badge label={t('report.done')} />;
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
        label={t('report.title')}
        disabled={report.isPending}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ActionSheet
          title={t('report.title')}
          subtitle={t('report.subtitle')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
