import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { DraftCard } from '../../drawing/components/DraftCard';
import { saveMessages } from '../services/chatRepository';
import { Citations } from './Citations';
import { Proposal } from './Proposal';
import { ReplyBlock } from './ReplyBlock';
import { ReportContentButton } from './ReportContentButton';

/** Only the latest reply starts the search for its proposal by itself. */
export const Reply = memo(function Reply({ message, isLatest }) {
  const { t } = useTranslation('assistant');
  const { functions } = useServices();
  const database = useDatabase();
  const { blocks, projectName, hasProposal, draft, unverifiedValues = [] } = JSON.parse(message.content);

  async function reportReply(reason) {
    const response = await functions.call('reportReply', { requestId: message.requestId, reason });
    await saveMessages(database, [response.message]);
  }

  return (
    <Card testID="reply">
      <View style={styles.header}>
        <Icon name="sparkles-outline" size={18} color={colors.primary} />
        <Text variant="smallLabel" color={colors.textSecondary} numberOfLines={1} style={styles.title}>
          {projectName ?? t('title')}
        </Text>
        <ReportContentButton
          namespace="assistant"
          isReported={message.reportedAt !== null}
          onReport={reportReply}
          style={styles.report}
        />
      </View>
      {blocks.map((block, index) => (
        <ReplyBlock key={index} block={block} />
      ))}
      {unverifiedValues.length > 0 && (
        <Banner tone="warning" message={t('unverified', { values: unverifiedValues.join(' · ') })} />
      )}
      <Citations clauseIds={JSON.parse(message.citations)} />
      {draft && <DraftCard messageId={message.id} draft={draft} />}
      {hasProposal && <Proposal projectId={message.projectId} shouldAutoStart={isLatest} />}
      <Text variant="caption" color={colors.textMuted}>
        {t('disclaimer')}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  report: { margin: -spacing.md },
});
