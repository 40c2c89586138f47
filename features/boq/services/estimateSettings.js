// A BOQ project's `inputs` hold its `markup` and, by source project, the keys of the lines that were brought in.
import { DEFAULT_MARKUP, markupSchema } from '@saoek/engine/boq/bill.js';

export function readSettings(inputsJson) {
  const { markup = DEFAULT_MARKUP, knownLineKeys = {} } = JSON.parse(inputsJson);
  return { markup, knownLineKeys };
}

export async function loadSettings(database, projectId) {
  return readSettings((await database.projects.get(projectId)).inputs);
}

export async function updateSettings(database, projectId, changes) {
  const settings = await loadSettings(database, projectId);
  await database.projects.update(projectId, { inputs: JSON.stringify({ ...settings, ...changes }) });
}

export async function saveMarkup(database, projectId, changes) {
  const { markup } = await loadSettings(database, projectId);
  await updateSettings(database, projectId, { markup: markupSchema.parse({ ...markup, ...changes }) });
}
