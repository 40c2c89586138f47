import { createMemoryCloud } from '../../../dev/standIns/memoryCloud';
import { deleteProject } from '../../../features/projects/services/projectRepository';
import { COLLECTIONS } from '../../../services/database/collections';
import { createStoredItem } from '../../support/boqItems';
import { createDevice } from '../../support/syncDevices';

let deleter;
let editor;
let projectId;

async function syncInTurn(devices) {
  for (const device of devices) await device.sync({ collections: COLLECTIONS });
}

function addItem({ database }, description) {
  return database.boqItems.create(createStoredItem({ projectId, description }));
}

async function readEstimate(device) {
  const items = await device.database.boqItems.list({ projectId });
  return { projects: await device.listProjects(), descriptions: items.map((item) => item.description) };
}

beforeEach(async () => {
  const cloud = createMemoryCloud();
  [deleter, editor] = [await createDevice(cloud), await createDevice(cloud)];
  projectId = await deleter.createProject('Estimate');
  await addItem(deleter, 'Concrete');
  await syncInTurn([deleter, editor]);
  await deleteProject(deleter.database, projectId);
});

test.each([
  ['deleting', () => [deleter, editor, deleter]],
  ['editing', () => [editor, deleter, editor]],
])(
  'an item added to an estimate that another phone deleted is kept when the %s phone syncs first',
  async (_, getOrder) => {
    await addItem(editor, 'Gutter');
    await syncInTurn(getOrder());
    const expected = {
      projects: [{ id: projectId, name: 'Estimate', conflictOf: projectId }],
      descriptions: ['Gutter'],
    };
    expect([await readEstimate(deleter), await readEstimate(editor)]).toEqual([expected, expected]);
  },
);

test('unedited items do not restore a deleted estimate', async () => {
  await syncInTurn([editor, deleter, editor]);
  expect(await readEstimate(editor)).toEqual({ projects: [], descriptions: [] });
});
