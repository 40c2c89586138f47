import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryState } from '../components/common/QueryState';
import { Screen } from '../components/common/Screen';
import { CalculationChip } from '../features/assistant/components/CalculationChip';
import { ChatHeader } from '../features/assistant/components/ChatHeader';
import { Composer } from '../features/assistant/components/Composer';
import { MessageList } from '../features/assistant/components/MessageList';
import { PendingExchange } from '../features/assistant/components/PendingExchange';
import { Suggestions } from '../features/assistant/components/Suggestions';
import { useAskQuestion } from '../features/assistant/hooks/useAskQuestion';
import { useDraft } from '../features/assistant/hooks/useDraft';
import { listMessages } from '../features/assistant/services/chatRepository';
import { DrawingChip } from '../features/drawing/components/DrawingChip';
import { PendingDraft } from '../features/drawing/components/PendingDraft';
import { useDrawingDraft } from '../features/drawing/hooks/useDrawingDraft';
import { useAiGate } from '../features/plan/hooks/useAiGate';
import { formatCost } from '../features/plan/services/planText';
import { listCalculatedProjects } from '../features/projects/services/projectRepository';
import { useListQuery, useRecord } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';

/** Opens the thread `params.threadId` or a new one, with `params.projectId` attached. `params.request` is sent on mount. */
export function ChatScreen({ route: { params } }) {
  const { t } = useTranslation('assistant');
  const { createId } = useServices();
  const insets = useSafeAreaInsets();
  const [threadId] = useState(() => params.threadId ?? createId());
  const thread = useRecord('chatThreads', threadId).data;
  const messageQuery = useListQuery('chatMessages', { threadId }, (database) => listMessages(database, threadId));

  const projects = useListQuery('projects', 'calculated', listCalculatedProjects).data ?? [];
  const [projectId, setProjectId] = useState(params.projectId ?? params.request?.projectId);
  const project = projects.find(({ id }) => id === projectId);

  const gate = useAiGate('chat');
  const [draft, setDraft] = useDraft(params.threadId ?? 'new');
  const isDraft = (request) => request.question === draft.trim();
  const asking = useAskQuestion(threadId, (request) => isDraft(request) && setDraft(''));
  const { mutate: sendRequest, variables: lastRequest } = asking;
  const askWhenAllowed = (request) => gate.runWhenAllowed(() => sendRequest(request));

  useEffect(() => {
    if (params.request) sendRequest(params.request);
  }, [params.request, sendRequest]);

  const drawingGate = useAiGate('boqFromDrawing');
  const drafting = useDrawingDraft({ threadId, messages: messageQuery.data ?? [], onAnswered: () => setDraft('') });
  const { drawing } = drafting;
  const isSending = asking.isPending || drafting.isSending;

  function sendDrawing() {
    asking.reset();
    drawingGate.runWhenAllowed(() => drafting.send(draft.trim()));
  }

  function getPlaceholder() {
    if (!drawing) return t(project ? 'placeholder.project' : 'placeholder.general');
    return t('drawing:placeholder', { cost: formatCost(t, 'boqFromDrawing') });
  }

  const pendingExchange = (asking.isPending || asking.isError) && (
    <PendingExchange question={lastRequest.question} error={asking.error} onRetry={() => askWhenAllowed(lastRequest)} />
  );
  const pendingDraft = drafting.request && (
    <PendingDraft
      fileName={drawing.fileName}
      request={drafting.request}
      onRetry={sendDrawing}
      onCancel={drafting.cancelUpload}
    />
  );

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <ChatHeader thread={thread} />
        <QueryState query={messageQuery}>
          {(messages) => (
            <MessageList
              messages={messages}
              pendingExchange={pendingExchange || pendingDraft}
              emptyState={<Suggestions project={project} onSelect={askWhenAllowed} />}
            />
          )}
        </QueryState>
        <Composer
          text={drafting.isSending || (asking.isPending && isDraft(lastRequest)) ? '' : draft}
          placeholder={getPlaceholder()}
          hasAttachment={Boolean(drawing)}
          isSending={isSending}
          gate={drawing ? drawingGate : gate}
          onChangeText={setDraft}
          onSend={drawing ? sendDrawing : () => askWhenAllowed({ question: draft.trim(), projectId: project?.id })}
        >
          {!drawing && <CalculationChip project={project} projects={projects} onChange={setProjectId} />}
          <DrawingChip drawing={drawing} gate={drawingGate} disabled={isSending} onChange={drafting.attachDrawing} />
        </Composer>
      </KeyboardAvoidingView>
      {gate.sheet}
      {drawingGate.sheet}
    </Screen>
  );
}
