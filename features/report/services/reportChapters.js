import { loadCalculatorChapter } from './calculator/calculatorChapter';
import { CHAPTER_LOADERS } from './chapterLoaders';

// Structures precede the foundations that carry their loads, and estimates come last.
const CHAPTER_ORDER = ['truss', 'peb', 'cellular', 'simple', 'foundation', 'boq'];

/** Returns null for a deleted project. */
async function loadChapter(database, projectId) {
  const project = await database.projects.get(projectId);
  if (!project) return null;
  const load = CHAPTER_LOADERS[project.tool] ?? loadCalculatorChapter;
  return { project, ...(await load({ database, project })) };
}

/** Loads every project that can take data from another. A duplicate that a sync conflict left is not part of the job. */
async function loadDependentChapters(database) {
  const projects = await database.projects.list();
  const dependents = projects.filter(({ tool, conflictOf }) => tool in CHAPTER_LOADERS && !conflictOf);
  return (await Promise.all(dependents.map(({ id }) => loadChapter(database, id)))).filter(Boolean);
}

function compareChapters({ project: first }, { project: second }) {
  return CHAPTER_ORDER.indexOf(first.tool) - CHAPTER_ORDER.indexOf(second.tool) || first.createdAt - second.createdAt;
}

/**
 * Returns the chapters of `projectId` and of every project that is linked to it, in either direction and through any
 * number of links, in print order. The list is empty if the project is deleted.
 */
export async function loadLinkedChapters(database, projectId) {
  const dependents = await loadDependentChapters(database);
  const chapters = [];
  // Iterating a Set also visits the ids that are added on the way.
  const linkedIds = new Set([projectId]);
  for (const id of linkedIds) {
    const chapter = dependents.find(({ project }) => project.id === id) ?? (await loadChapter(database, id));
    if (!chapter) continue;
    chapters.push(chapter);
    chapter.sourceProjectIds.forEach((sourceId) => linkedIds.add(sourceId));
    dependents
      .filter(({ sourceProjectIds }) => sourceProjectIds.includes(id))
      .forEach(({ project }) => linkedIds.add(project.id));
  }
  return chapters.sort(compareChapters);
}

/** Returns the chapters that a report with `options` prints. */
export function selectChapters(linkedChapters, projectId, { isCombined }) {
  return linkedChapters.filter(({ project }) => isCombined || project.id === projectId);
}
