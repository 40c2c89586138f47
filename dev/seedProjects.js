import { calculateProject, CALCULATOR_TOOLS, getDefaultInputs } from '@saoek/engine';
import { prepareNewItems } from '../features/boq/services/itemRepository';
import { createProject, saveProjectResult } from '../features/projects/services/projectRepository';

const BLANK_ITEM = { category: 'other', description: 'Item', unit: 'm', quantity: 1 };

/**
 * Stores `projects`: `[{ tool, name, inputs?, status?, conflictOf?, items? }]`. `inputs` override a calculator's
 * defaults, `status` is draft (the default), calculated or stale, and `items` hold fields of BOQ items. Returns the ids.
 */
export async function seedProjects(database, projects) {
  const projectIds = [];
  for (const { tool, name, inputs: overrides, status = 'draft', conflictOf, items = [] } of projects) {
    const inputs = { ...(CALCULATOR_TOOLS.includes(tool) && getDefaultInputs(tool)), ...overrides };
    const projectId = await createProject(database, { tool, name, inputs });
    if (status !== 'draft') await saveProjectResult(database, projectId, calculateProject(tool, inputs));
    if (status === 'stale') await database.projects.update(projectId, { status });
    if (conflictOf) await database.projects.update(projectId, { conflictOf });
    const newItems = items.map((fields) => ({ ...BLANK_ITEM, ...fields }));
    await database.boqItems.writeBatch({ creations: prepareNewItems(projectId, [], newItems) });
    projectIds.push(projectId);
  }
  return projectIds;
}
