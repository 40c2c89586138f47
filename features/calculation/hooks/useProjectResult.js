import { ENGINE_VERSION, explainResult } from '@saoek/engine';
import { useMemo } from 'react';
import { getProjectStatus } from '../../projects/services/projectRepository';

function openResult(tool, resultJson) {
  const result = JSON.parse(resultJson);
  // Steps are derived by the current engine, so they would not match a result from another version.
  if (result?.engineVersion !== ENGINE_VERSION) return { result: null, getExplanation: null };
  let explanation;
  return { result, getExplanation: () => (explanation ??= explainResult(tool, result)) };
}

/** Returns a project's parsed `result`, whether it `isFresh`, and `getExplanation`, which analyses on first use. */
export function useProjectResult(project) {
  const opened = useMemo(() => openResult(project.tool, project.result), [project.tool, project.result]);
  return { ...opened, isFresh: opened.result !== null && getProjectStatus(project) === 'calculated' };
}
