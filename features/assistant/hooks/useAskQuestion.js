import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { ServiceError } from '../../../services/serviceError';
import { yieldToUi } from '../../../utils/scheduling';
import { useMeteredCall } from '../../plan/hooks/useEntitlement';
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

  return useMutation({
    mutationFn: askQuestion,
    onSuccess: (_data, request) => onAnswered(request),
    // A reply whose response was lost arrives by sync.
    onError: () => void sync.syncNow(),
  });
}
