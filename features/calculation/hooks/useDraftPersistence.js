import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDatabase } from '../../../hooks/useRecords';
import { saveProjectInputs, saveProjectResult } from '../../projects/services/projectRepository';

/**
 * Saves every change of the Formik `values` immediately, and loads any external change of `project.inputs` into the
 * form. Returns `saveResult`, `hasSaveFailed` and `retrySave`.
 */
export function useDraftPersistence(project, { values, setValues }) {
  const database = useDatabase();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const latestJson = useRef(project.inputs);
  const storedJson = useRef(project.inputs);
  // The inputs that this form has written and not yet seen come back, oldest first.
  const pendingWrites = useRef([]);

  function recordWrite(json) {
    if (json !== latestJson.current) pendingWrites.current.push(json);
    latestJson.current = json;
  }

  function listSeenInputs() {
    return [storedJson.current, ...pendingWrites.current];
  }

  function saveDraft() {
    recordWrite(JSON.stringify(values));
    saveProjectInputs(database, project, values, listSeenInputs()).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  async function saveResult(result) {
    recordWrite(JSON.stringify(result.inputs));
    setValues(result.inputs);
    await saveProjectResult(database, project.id, result, listSeenInputs());
    setHasSaveFailed(false);
  }

  const saveChangedDraft = useEffectEvent(() => {
    if (JSON.stringify(values) !== latestJson.current) saveDraft();
  });
  useEffect(() => saveChangedDraft(), [values]);

  useEffect(() => {
    storedJson.current = project.inputs;
    const writeIndex = pendingWrites.current.indexOf(project.inputs);
    if (writeIndex >= 0) {
      pendingWrites.current.splice(0, writeIndex + 1);
    } else if (project.inputs !== latestJson.current) {
      pendingWrites.current = [];
      latestJson.current = project.inputs;
      setValues(JSON.parse(project.inputs));
    }
  }, [project.inputs, setValues]);

  return { saveResult, hasSaveFailed, retrySave: saveDraft };
}
