// The link between a foundation and the project whose reactions it carries.
import { calculateProject, ENGINE_VERSION, getDefaultInputs, validateInputs } from '@saoek/engine';
import {
  getSourceFingerprint,
  importLoads,
  selectFootingType,
} from '@saoek/engine/calculators/foundation/importLoads.js';
import { getDefaultTrussColumns } from '@saoek/engine/calculators/foundation/trussColumns.js';
import { InvalidInputsError } from '@saoek/engine/validation.js';
import {
  appendToName,
  createProject,
  getProjectStatus,
  saveProjectResult,
} from '../../projects/services/projectRepository';

/** Returns the valid inputs of a source project, or null while they are a half-typed draft. */
export function readSourceInputs({ tool, inputs }) {
  return validateInputs(tool, JSON.parse(inputs)).inputs;
}

/** Returns `current`, `changed`, `invalid` or `deleted`. `source` is the linked project's record, or null. */
export function getLinkState(link, source) {
  if (!source) return 'deleted';
  const inputs = readSourceInputs(source);
  if (!inputs) return 'invalid';
  return getSourceFingerprint({ engineVersion: ENGINE_VERSION, inputs }) === link.fingerprint ? 'current' : 'changed';
}

/** The reactions always come from the source's present inputs, so a source that is not fresh is calculated here. */
function openSource(project) {
  const { id, tool } = project;
  const isFresh = getProjectStatus(project) === 'calculated';
  return {
    id,
    tool,
    result: isFresh ? JSON.parse(project.result) : calculateProject(tool, JSON.parse(project.inputs)),
  };
}

/** Returns `inputs` under the source `project`. A new link also chooses between spread footings and piles. */
export function linkToSource(inputs, project, columns) {
  const source = openSource(project);
  const trussColumns = project.tool === 'truss' ? (columns ?? getDefaultTrussColumns(source.result.inputs)) : null;
  const linkedInputs = importLoads(inputs, source, trussColumns);
  return inputs.link?.projectId === project.id ? linkedInputs : selectFootingType(linkedInputs);
}

/** Returns the message `{ key, values }` of an error that `linkToSource` or a database call threw. */
export function describeLinkError(error) {
  if (!(error instanceof InvalidInputsError)) return { key: 'link.failed' };
  const [{ path, key, values }] = error.issues;
  return path === 'footings' ? { key: `validation.${key}`, values } : { key: 'link.sourceInvalid' };
}

/** Returns `inputs` with the present loads of a source that has changed, or else unchanged. */
export async function refreshLinkedLoads(database, inputs) {
  const { link } = inputs;
  const source = link && (await database.projects.get(link.projectId));
  return source && getLinkState(link, source) === 'changed' ? linkToSource(inputs, source, link.columns) : inputs;
}

/** Creates and calculates the foundation under the project `source`, and returns its id. */
export async function createLinkedFoundation(database, source, nameSuffix) {
  const result = calculateProject('foundation', linkToSource(getDefaultInputs('foundation'), source));
  const name = appendToName(source.name, nameSuffix);
  const projectId = await createProject(database, { tool: 'foundation', name, inputs: result.inputs });
  await database.projects.update(projectId, { site: source.site, owner: source.owner });
  await saveProjectResult(database, projectId, result);
  return projectId;
}

async function readLink(database, foundationId) {
  const foundation = await database.projects.get(foundationId);
  const link = foundation && JSON.parse(foundation.inputs).link;
  return link ? { projectId: link.projectId, fingerprint: link.fingerprint } : null;
}

/** Returns the id of the most recently edited foundation under the project `sourceId`, or null. */
export async function findLinkedFoundationId(database, sourceId) {
  for (const { id } of await database.projects.list({ tool: 'foundation' })) {
    if ((await readLink(database, id))?.projectId === sourceId) return id;
  }
  return null;
}

/**
 * Stores the status `stale` on each calculated foundation whose source has changed, now and after every later write.
 * Lists, reports and estimates then need only the foundation's own status. Returns the function that stops watching.
 */
export function watchLoadLinks(database, onError) {
  const linkCache = new Map();

  async function getCachedLink({ id, updatedAt }) {
    if (linkCache.get(id)?.updatedAt !== updatedAt)
      linkCache.set(id, { updatedAt, link: await readLink(database, id) });
    return linkCache.get(id).link;
  }

  /** Without `changedId`, any project may have changed. */
  async function markStaleFoundations(changedId) {
    for (const foundation of await database.projects.list({ tool: 'foundation', status: 'calculated' })) {
      const link = await getCachedLink(foundation);
      if (!link || (changedId && changedId !== foundation.id && changedId !== link.projectId)) continue;
      const state = getLinkState(link, await database.projects.get(link.projectId));
      if (state === 'changed' || state === 'invalid')
        await database.projects.update(foundation.id, { status: 'stale' });
    }
  }

  markStaleFoundations().catch(onError);
  return database.subscribe(({ collection, id, changes }) => {
    if (collection === 'projects' && (!changes || 'inputs' in changes)) markStaleFoundations(id).catch(onError);
  });
}
