import { useEffect, useState } from 'react';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { readDraft, writeDraft } from '../services/chatRepository';

/** Returns `[text, setText]` of an unsent message, which is saved under `draftId` as it is typed. */
export function useDraft(draftId) {
  const database = useDatabase();
  const { crashReports } = useServices();
  const [text, setText] = useState(null);

  useEffect(() => {
    readDraft(database, draftId).then((saved) => setText((typed) => typed ?? saved), crashReports.reportError);
  }, [database, draftId, crashReports]);

  function saveText(newText) {
    setText(newText);
    writeDraft(database, draftId, newText).catch(crashReports.reportError);
  }

  return [text ?? '', saveText];
}
