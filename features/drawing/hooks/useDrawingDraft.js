import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { showToast } from '../../../hooks/useToast';
import { saveExchange } from '../../assistant/services/chatRepository';
import { useMeteredCall } from '../../plan/hooks/useEntitlement';

const DRAFT_TIMEOUT_MS = 310000;

// After these failures the server may still finish the draft, which then needs its drawing.
const INCONCLUSIVE_REASONS = ['timeout', 'unreachable', 'unknown', 'requestInProgress'];

/**
 * Holds the `drawing` that is attached to a thread's composer. `send(note)` uploads it, requests its draft and then calls
 * `onAnswered()`. `request` is null, or the `{ note, uploadFraction, error }` of a request that is running or has failed;
 * `uploadFraction` is null once the upload has ended. `messages` are those of the thread.
 */
export function useDrawingDraft({ threadId, messages, onAnswered }) {
  const { t, i18n } = useTranslation('drawing');
  const navigation = useNavigation();
  const { createId } = useServices();
  const { mediaStore, sync } = useSession();
  const database = useDatabase();
  const callBoqFromDrawing = useMeteredCall('boqFromDrawing');
  const [attachment, setAttachment] = useState(null);
  const [uploadFraction, setUploadFraction] = useState(null);
  const uploadedUrl = useRef(null);
  const uploadController = useRef(null);

  async function uploadDrawing({ bytes, mime }) {
    uploadController.current = new AbortController();
    setUploadFraction(0);
    const options = { onProgress: setUploadFraction, signal: uploadController.current.signal };
    uploadedUrl.current = await mediaStore.put('drawing', bytes, mime, options);
  }

  async function requestDraft(note) {
    const { requestId, drawing } = attachment;
    if (!uploadedUrl.current) await uploadDrawing(drawing);
    setUploadFraction(null);
    const drawingUrl = uploadedUrl.current;
    const data = { requestId, threadId, language: i18n.language, drawingUrl, fileName: drawing.fileName, note };
    const reply = await callBoqFromDrawing(data, { timeout: DRAFT_TIMEOUT_MS }).catch(async (error) => {
      if (!INCONCLUSIVE_REASONS.includes(error.reason)) {
        uploadedUrl.current = null;
        await mediaStore.removeLater(drawingUrl);
      }
      throw error;
    });
    await saveExchange(database, reply);
  }

  const drafting = useMutation({
    mutationFn: requestDraft,
    onSuccess: () => {
      setAttachment(null);
      onAnswered();
    },
    onError: (error) => {
      // Sync removes an unused upload, and brings a draft whose response was lost.
      sync.syncNow();
      if (!navigation.isFocused()) showToast({ message: t([`error.${error.reason}`, 'error.interrupted']) });
    },
  });

  /** Every attempt with one attachment has the same `requestId`, so that a lost reply is not charged twice. */
  function attachDrawing(drawing) {
    drafting.reset();
    uploadedUrl.current = null;
    setAttachment(drawing && { drawing, requestId: createId() });
  }

  const isAnswered = messages.some(({ requestId }) => requestId === attachment?.requestId);
  const drawing = attachment && !isAnswered ? attachment.drawing : null;
  const hasRequest = drafting.isPending || (drafting.isError && drafting.error.reason !== 'cancelled');
  return {
    drawing,
    request: drawing && hasRequest ? { note: drafting.variables, uploadFraction, error: drafting.error } : null,
    isSending: drafting.isPending,
    attachDrawing,
    send: drafting.mutate,
    cancelUpload: () => uploadController.current.abort(),
  };
}
