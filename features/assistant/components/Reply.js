import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { DraftCard } from '../../drawing/components/DraftCard';
import { Citations } from './Citations';
import { Proposal } from './Proposal';
import { ReplyBlock } from './ReplyBlock';
import { ReportReplyButton } from './ReportReplyButton';

/** Only the latest reply starts the search for its proposal by itself. */
export const Reply = memo(function Reply({ message, isLatest }) {
  const { t } = useTranslation('assistant');
  const { blocks, projectName, hasProposal, draft } = JSON.parse(message.content);
  return (
    <Card testID="reply">
      <View style={styles.header}>
        <Icon name="sparkles-outline" size={18} color={colors.primary} />
        <Text variant="smallLabel" color={colors.textSecondary} numberOfLines={1} style={styles.title}>
          {projectName ?? t('title')}
        </Text>
        <ReportReplyButton message={message} style={styles.report} />
      </View>
      {blocks.map((block, index) => (
        <ReplyBlock key={index} block={block} />
      ))}
      <Citations clauseIds={JSON.parse(message.citations)} />
      {draft && <DraftCard messageId={message.id} draft={draft} />}
      {hasProposal && <Proposal projectId={message.projectId} startsAtOnce={isLatest} />}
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
