import { CALCULATOR_TOOLS, ENGINE_VERSION, getDefaultInputs } from '@saoek/engine';
import { z } from 'zod';
import { truncateText } from '../../../utils/truncateText';

export const MAXIMUM_NAME_LENGTH = 80;

/** Each issue's message is a key of the projects namespace. */
export const projectNameSchema = z.string().trim().min(1, 'nameRequired').max(MAXIMUM_NAME_LENGTH, 'nameTooLong');

/** Returns draft, calculated or stale. A result from another engine version is stale. */
export function getProjectStatus({ status, engineVersion }) {
  return status === 'calculated' && engineVersion !== ENGINE_VERSION ? 'stale' : status;
}

/** Returns the calculator projects whose result is fresh. */
export async function listCalculatedProjects(database) {
  return (await database.projects.list()).filter(
    (project) => CALCULATOR_TOOLS.includes(project.tool) && getProjectStatus(project) === 'calculated',
  );
}

/** Creates a draft project and returns its id. A calculator starts from its default inputs. */
export function createProject(database, { tool, name, inputs }) {
  return database.projects.create({
    tool,
    name: projectNameSchema.parse(name),
    site: '',
    owner: '',
    status: 'draft',
    createdAt: Date.now(),
    inputs: JSON.stringify(inputs ?? (CALCULATOR_TOOLS.includes(tool) ? getDefaultInputs(tool) : {})),
  });
}

export function renameProject(database, projectId, name) {
  return database.projects.update(projectId, { name: projectNameSchema.parse(name) });
}

/** Returns `name` followed by `suffix`, shortening the name if needed. */
export function appendToName(name, suffix) {
  return truncateText(name, MAXIMUM_NAME_LENGTH - suffix.length) + suffix;
}

/** Copies a project and its BOQ items under its name followed by `suffix`. Returns the new id. */
export async function duplicateProject(database, projectId, suffix) {
  const project = await database.projects.get(projectId);
  // An unresolved conflict refers to an item of the original project, so the copy could not resolve it.
  const items = (await database.boqItems.list({ projectId })).filter((item) => !item.conflictOf);
  const copyId = await database.projects.create({
    ...project,
    name: appendToName(project.name, suffix),
    conflictOf: null,
    createdAt: Date.now(),
  });
  await database.boqItems.writeBatch({ creations: items.map((item) => ({ ...item, projectId: copyId })) });
  return copyId;
}

/** The items go first, because the sync restores a deleted project that still has items. */
export async function deleteProject(database, projectId) {
  const items = await database.boqItems.list({ projectId });
  await database.boqItems.writeBatch({ removedIds: items.map((item) => item.id) });
  await database.projects.remove(projectId);
}

/** Removes the mark of a conflicting copy. */
export function keepConflictingCopy(database, projectId) {
  return database.projects.update(projectId, { conflictOf: null });
}

function describeSeenInputs(seenInputs) {
  return seenInputs && { column: 'inputs', values: seenInputs };
}

/**
 * Saves edited inputs, which may be invalid drafts. A project that has been run becomes stale. `seenInputs` lists the
 * JSON that the editor knows of; any other stored inputs came from another phone, and are kept as a conflicting copy.
 */
export function saveProjectInputs(database, project, inputs, seenInputs) {
  return database.projects.update(
    project.id,
    {
      inputs: JSON.stringify(inputs),
      status: project.status === 'draft' ? 'draft' : 'stale',
    },
    describeSeenInputs(seenInputs),
  );
}

/** Saves a result together with the inputs that it was calculated from. */
export function saveProjectResult(database, projectId, result, seenInputs) {
  return database.projects.update(
    projectId,
    {
      inputs: JSON.stringify(result.inputs),
      result: JSON.stringify(result),
      status: 'calculated',
      maxRatio: result.maxRatio,
      engineVersion: result.engineVersion,
    },
    describeSeenInputs(seenInputs),
  );
}
