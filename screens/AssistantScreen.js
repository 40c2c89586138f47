import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { QueryState } from '../components/common/QueryState';
import { Screen, ScreenHeader } from '../components/common/Screen';
import { spacing, TOUCH_TARGET } from '../constants/theme';
import { Suggestions } from '../features/assistant/components/Suggestions';
import { ThreadList } from '../features/assistant/components/ThreadList';
import { useAiGate } from '../features/plan/hooks/useAiGate';
import { useEntitlement } from '../features/plan/hooks/useEntitlement';
import { formatUnitsLeft } from '../features/plan/services/planText';
import { OfflineBanner } from '../features/sync/components/SyncStatus';
import { useRecordList } from '../hooks/useRecords';

export function AssistantScreen({ navigation }) {
  const { t } = useTranslation('assistant');
  const { entitlement } = useEntitlement();
  const gate = useAiGate('chat');
  const query = useRecordList('chatThreads');
  const startChat = (request) => gate.runWhenAllowed(() => navigation.navigate('Chat', { request }));

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={formatUnitsLeft(t, entitlement)}>
        <Button
          variant="dark"
          icon="add"
          label={t('newChat')}
          testID="new-chat"
          onPress={() => navigation.navigate('Chat', {})}
          style={{ minHeight: TOUCH_TARGET, marginRight: spacing.md }}
        />
      </ScreenHeader>
      <OfflineBanner />
      <QueryState query={query}>
        {(threads) => (
          <ThreadList
            threads={threads}
            emptyState={<Suggestions onSelect={startChat} />}
            onOpen={({ id, projectId }) => navigation.navigate('Chat', { threadId: id, projectId })}
          />
        )}
      </QueryState>
      {gate.sheet}
    </Screen>
  );
}
