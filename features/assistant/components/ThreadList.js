import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { screenContentStyle } from '../../../components/common/Screen';
import { spacing } from '../../../constants/theme';
import { useRecordList } from '../../../hooks/useRecords';
import { formatRecentDate } from '../../../utils/dates';
import { joinDetails } from '../../calculation/services/resultText';
import { DeleteThreadSheet } from './DeleteThreadSheet';

/** A long press, or the screen reader's action, offers to delete a thread. */
export function ThreadList({ threads, emptyState, onOpen }) {
  const { t, i18n } = useTranslation('assistant');
  const projectNames = new Map(useRecordList('projects').data?.map(({ id, name }) => [id, name]));
  const [threadToDelete, setThreadToDelete] = useState(null);
  const closeSheet = () => setThreadToDelete(null);

  function renderThread({ item: thread }) {
    return (
      <Card isFlush>
        <ListRow
          icon={thread.projectId ? 'calculator-outline' : 'chatbubble-outline'}
          title={thread.title}
          subtitle={joinDetails(
            projectNames.get(thread.projectId),
            formatRecentDate(thread.updatedAt, t, i18n.language),
          )}
          testID="thread"
          hasChevron
          onPress={() => onOpen(thread)}
          onLongPress={() => setThreadToDelete(thread)}
          accessibilityActions={[{ name: 'longpress', label: t('deleteChat.action') }]}
          onAccessibilityAction={() => setThreadToDelete(thread)}
        />
      </Card>
    );
  }

  return (
    <>
      <FlatList
        data={threads}
        renderItem={renderThread}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[screenContentStyle, { gap: spacing.sm }]}
      />
      {threadToDelete && <DeleteThreadSheet thread={threadToDelete} onDeleted={closeSheet} onClose={closeSheet} />}
    </>
  );
}
