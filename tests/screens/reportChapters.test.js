import { seedProjects } from '../../dev/seedProjects';
import { loadLinkedChapters } from '../../features/report/services/reportChapters';
import { openDatabase } from '../../services/database/openDatabase';
import { createTestServices } from '../support/renderApp';

let database;

beforeEach(async () => {
  database = await openDatabase(createTestServices(), 'report.db');
});

async function addProject(project) {
  return (await seedProjects(database, [project]))[0];
}

function addFoundation(name, projectId, fields) {
  return addProject({ tool: 'foundation', name, inputs: { link: { projectId } }, ...fields });
}

async function listLinkedNames(projectId) {
  return (await loadLinkedChapters(database, projectId)).map((chapter) => chapter.project.name);
}

test("a foundation's set starts with its source", async () => {
  const foundationId = await addFoundation('Footings', await addProject({ tool: 'peb', name: 'Frame' }));
  expect(await listLinkedNames(foundationId)).toEqual(['Frame', 'Footings']);
});

test('a set follows links through a shared source', async () => {
  const frameId = await addProject({ tool: 'peb', name: 'Frame' });
  const foundationId = await addFoundation('Footings', frameId);
  await addFoundation('Piles', frameId);
  expect(await listLinkedNames(foundationId)).toContain('Piles');
});

test('a set leaves out the projects of another job', async () => {
  const frameId = await addProject({ tool: 'peb', name: 'Frame' });
  await addFoundation('Other footings', await addProject({ tool: 'truss', name: 'Other roof' }));
  expect(await listLinkedNames(frameId)).toEqual(['Frame']);
});

test('a set leaves out the duplicate of a sync conflict', async () => {
  const frameId = await addProject({ tool: 'peb', name: 'Frame' });
  await addFoundation('Duplicate', frameId, { conflictOf: await addFoundation('Footings', frameId) });
  expect(await listLinkedNames(frameId)).toEqual(['Frame', 'Footings']);
});

test('a set leaves out a deleted source', async () => {
  const frameId = await addProject({ tool: 'peb', name: 'Frame' });
  const foundationId = await addFoundation('Footings', frameId);
  await database.projects.remove(frameId);
  expect(await listLinkedNames(foundationId)).toEqual(['Footings']);
});
