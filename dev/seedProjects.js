import { calculateProject, CALCULATOR_TOOLS, getDefaultInputs } from '@saoek/engine';
import { createProject, saveProjectResult } from '../features/projects/services/projectRepository';

/**
 * Stores `projects`: `[{ tool, name, inputs?, status?, conflictOf? }]`. `inputs` override a calculator's defaults, and `status` is
 * draft (the default), calculated or stale. Returns the ids.
 */
export async function seedProjects(database, projects) {
  const projectIds = [];
  for (const { tool, name, inputs: overrides, status = 'draft', conflictOf } of projects) {
    const inputs = { ...(CALCULATOR_TOOLS.includes(tool) && getDefaultInputs(tool)), ...overrides };
    const projectId = await createProject(database, { tool, name, inputs });
    if (status !== 'draft') await saveProjectResult(database, projectId, calculateProject(tool, inputs));
    if (status === 'stale') await database.projects.update(projectId, { status });
    if (conflictOf) await database.projects.update(projectId, { conflictOf });
    projectIds.push(projectId);
  }
  return projectIds;
}
