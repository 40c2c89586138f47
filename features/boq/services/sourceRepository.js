// A source is a calculator project whose quantities are in an estimate.
import { calculateProject } from '@saoek/engine';
import { compareWithSource, planRefresh } from '@saoek/engine/boq/refresh.js';
import { listTakeOffLines } from '@saoek/engine/boq/takeOff.js';
import { getLinkState, readSourceInputs, refreshLinkedLoads } from '../../foundation/services/loadLink';
import { getProjectStatus, saveProjectResult } from '../../projects/services/projectRepository';
import { describeLine } from './boqText';
import { loadSettings, updateSettings } from './estimateSettings';
import { listItems, prepareNewItems } from './itemRepository';
import { loadPriceList } from './priceRepository';

async function canCalculate(database, project) {
  const inputs = readSourceInputs(project);
  if (!inputs?.link) return inputs !== null;
  return getLinkState(inputs.link, await database.projects.get(inputs.link.projectId)) !== 'invalid';
}

/**
 * Returns null for a deleted project, or else `{ id, name, tool, lines, problem, linkedId }`. `lines` is null unless
 * the result is fresh. `problem` is `invalidInputs`, `fails` or null. `linkedId` is the structure above a foundation.
 */
export async function loadSource(database, id) {
  const project = await database.projects.get(id);
  if (!project) return null;
  const { name, tool } = project;
  if (getProjectStatus(project) !== 'calculated') {
    return { id, name, tool, lines: null, problem: (await canCalculate(database, project)) ? null : 'invalidInputs' };
  }
  const { inputs, quantities, pass } = JSON.parse(project.result);
  const lines = listTakeOffLines(tool, quantities);
  return { id, name, tool, lines, problem: pass ? null : 'fails', linkedId: inputs.link?.projectId };
}

/** Returns `source` with its lines, first running it as its Run button would if it has none. */
async function runSource(database, source) {
  if (source.lines) return source;
  const project = await database.projects.get(source.id);
  const inputs = await refreshLinkedLoads(database, JSON.parse(project.inputs));
  await saveProjectResult(database, source.id, calculateProject(source.tool, inputs), [project.inputs]);
  return loadSource(database, source.id);
}

export function listSourceIds(items) {
  return [...new Set(items.map((item) => item.sourceProjectId).filter(Boolean))];
}

export async function loadSources(database, sourceIds) {
  return (await Promise.all(sourceIds.map((id) => loadSource(database, id)))).filter(Boolean);
}

function selectSourceItems(items, source) {
  return items.filter((item) => item.sourceProjectId === source.id && !item.conflictOf);
}

function describeChanges(items, source, knownKeys = []) {
  const sourceItems = selectSourceItems(items, source);
  if (!source.lines) return { source, hasChanged: true, outdatedItems: sourceItems };
  const { added, changed, removed } = compareWithSource(sourceItems, source.lines, knownKeys);
  const outdatedItems = [...changed.map(({ item }) => item), ...removed];
  return { source, hasChanged: added.length + outdatedItems.length > 0, outdatedItems };
}

/** Returns whether the estimate `isOutdated`, the `outdatedIds` of items, and the `changedSources` that can refresh. */
export function findOutdated(items, sources, knownLineKeys) {
  const changes = sources
    .map((source) => describeChanges(items, source, knownLineKeys[source.id]))
    .filter(({ hasChanged }) => hasChanged);
  return {
    isOutdated: changes.length > 0,
    outdatedIds: new Set(changes.flatMap(({ outdatedItems }) => outdatedItems.map((item) => item.id))),
    changedSources: changes.map(({ source }) => source).filter((source) => source.problem !== 'invalidInputs'),
  };
}

async function applySource(database, t, projectId, storedSource, knownKeys) {
  const source = await runSource(database, storedSource);
  const items = await listItems(database, projectId);
  const { creations, ...otherWrites } = planRefresh(
    compareWithSource(selectSourceItems(items, source), source.lines, knownKeys),
    { priceList: await loadPriceList(database), describeLine: (line) => describeLine(t, line, source.tool) },
  );
  const newItems = creations.map((item) => ({ ...item, source: 'calc', sourceProjectId: source.id }));
  await database.boqItems.writeBatch({ creations: prepareNewItems(projectId, items, newItems), ...otherWrites });

  const { knownLineKeys } = await loadSettings(database, projectId);
  await updateSettings(database, projectId, {
    knownLineKeys: { ...knownLineKeys, [source.id]: source.lines.map((line) => line.key) },
  });
}

/** Brings every line of `sources` into the estimate `projectId`, and updates those that it already has. */
export async function addSources(database, t, projectId, sources) {
  for (const source of sources) await applySource(database, t, projectId, source, []);
}

/** Like `addSources`, but leaves out the lines that the user deleted. */
export async function refreshSources(database, t, projectId, sources) {
  const { knownLineKeys } = await loadSettings(database, projectId);
  for (const source of sources) {
    await applySource(database, t, projectId, source, knownLineKeys[source.id] ?? []);
  }
}

/** Returns the id of an estimate that already has items of one of `sources`, or null. */
export async function findEstimateOfSources(database, sources) {
  for (const source of sources) {
    const [item] = await database.boqItems.list({ sourceProjectId: source.id });
    if (item && (await database.projects.get(item.projectId))) return item.projectId;
  }
  return null;
}
