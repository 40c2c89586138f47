import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { ServiceError } from '../../../services/serviceError';
import { yieldToUi } from '../../../utils/scheduling';
import { useEntitlement, useMeteredCall } from '../../plan/hooks/useEntitlement';
import { getProjectStatus } from '../../projects/services/projectRepository';
import { createCalculationContext } from '../services/calculationContext';
import { saveExchange } from '../services/chatRepository';

const CHAT_TIMEOUT_MS = 100000;

/** Returns a mutation that sends `{ question, intent?, projectId? }` to the thread, then calls `onAnswered` with it. */
export function useAskQuestion(threadId, onAnswered) {
  const { i18n } = useTranslation();
  const { createId } = useServices();
  const { sync } = useSession();
  const database = useDatabase();
  const callChat = useMeteredCall('chat');
  const { refresh: refreshEntitlement } = useEntitlement();
  const unanswered = useRef(null);

  async function readCalculation(projectId) {
    const project = await database.projects.get(projectId);
    if (!project || getProjectStatus(project) !== 'calculated') throw new ServiceError('calculationStale');
    await yieldToUi();
    return createCalculationContext(i18n.getFixedT(i18n.language, project.tool), project);
  }

  /** Repeats the id of an identical unanswered request, so that a lost reply is not charged twice. */
  function getRequestId(request) {
    const json = JSON.stringify(request);
    if (unanswered.current?.json !== json) unanswered.current = { json, requestId: createId() };
    return unanswered.current.requestId;
  }

  async function askQuestion({ question, intent = 'ask', projectId }) {
    const calculation = projectId ? await readCalculation(projectId) : null;
    const request = { threadId, language: i18n.language, intent, question, calculation };
    const reply = await callChat({ ...request, requestId: getRequestId(request) }, { timeout: CHAT_TIMEOUT_MS });
    await saveExchange(database, reply);
    unanswered.current = null;
  }

  const mutation = useMutation({
    mutationFn: askQuestion,
    onSuccess: (_data, request) => onAnswered(request),
    onError: () => void sync.syncNow(),
  });

  /** A reply whose response was lost arrives by sync, and then replaces the failure. */
  const acceptSyncedReply = useEffectEvent(async ({ collection }) => {
    if (collection !== 'chatMessages' || !mutation.isError || !unanswered.current) return;
    const messages = await database.chatMessages.list({ requestId: unanswered.current.requestId });
    if (messages.length === 0) return;
    unanswered.current = null;
    onAnswered(mutation.variables);
    mutation.reset();
    refreshEntitlement();
  });
  useEffect(() => database.subscribe((change) => acceptSyncedReply(change)), [database]);

  return mutation;
}
