import fc from 'fast-check';
import { createMemoryCloud } from '../../../dev/standIns/memoryCloud';
import {
  createDevice,
  expectConvergence,
  injectFault,
  playScenario,
  scenarioArbitrary,
  writeAt,
} from '../../support/syncDevices';

let cloud;
let first;
let second;
let id;

beforeEach(async () => {
  cloud = createMemoryCloud();
  [first, second] = [await createDevice(cloud), await createDevice(cloud)];
  id = await writeAt(1000, () => first.createProject('Original'));
  await first.sync();
  await second.sync();
});

const renameAt = (device, time, name) => writeAt(time, () => device.projects.update(id, { name }));
const removeAt = (device, time) => writeAt(time, () => device.projects.remove(id));
const describeOriginal = (name) => ({ id, name, conflictOf: null });
const describeDuplicate = (name) => ({ id: expect.any(String), name, conflictOf: id });

async function expectOnBothDevices(projects) {
  for (const device of [first, second, first]) await device.sync();
  expect(await first.listProjects()).toEqual(projects);
  expect(await second.listProjects()).toEqual(projects);
}

test('an edit reaches the other device, even from a clock that is behind', async () => {
  await renameAt(first, 500, 'Renamed');
  await expectOnBothDevices([describeOriginal('Renamed')]);
});

describe('when both devices changed a project', () => {
  test('an earlier local edit becomes a marked duplicate', async () => {
    await renameAt(first, 3000, 'Later');
    await renameAt(second, 2000, 'Earlier');
    await expectOnBothDevices([describeDuplicate('Earlier'), describeOriginal('Later')]);
  });

  test('an earlier remote edit becomes a marked duplicate', async () => {
    await renameAt(first, 2000, 'Earlier');
    await renameAt(second, 3000, 'Later');
    await expectOnBothDevices([describeDuplicate('Earlier'), describeOriginal('Later')]);
  });

  test('the server wins a tie', async () => {
    await renameAt(first, 2000, 'First');
    await renameAt(second, 2000, 'Second');
    await expectOnBothDevices([describeOriginal('First'), describeDuplicate('Second')]);
  });

  test('identical edits leave no duplicate', async () => {
    await renameAt(first, 2000, 'Same');
    await renameAt(second, 3000, 'Same');
    await expectOnBothDevices([describeOriginal('Same')]);
  });

  test('a later deletion wins, and the edit becomes a marked duplicate', async () => {
    await removeAt(first, 3000);
    await renameAt(second, 2000, 'Edited');
    await expectOnBothDevices([describeDuplicate('Edited')]);
  });

  test('a later edit wins over a deletion', async () => {
    await removeAt(first, 2000);
    await renameAt(second, 3000, 'Edited');
    await expectOnBothDevices([describeOriginal('Edited')]);
  });

  test('the losing edit stays on the server until its duplicate is there', async () => {
    await renameAt(first, 2000, 'Earlier');
    await first.sync();
    await renameAt(second, 3000, 'Later');
    await expect(second.sync({ cloud: injectFault(cloud, 'request') })).rejects.toThrow();
    expect(cloud.listRecords('projects')).toMatchObject([{ name: 'Earlier' }]);
  });
});

test('a stale copy does not bring a deleted project back', async () => {
  await removeAt(first, 2000);
  await expectOnBothDevices([]);
});

test('a tombstone on the server holds no project content', async () => {
  await removeAt(first, 2000);
  await first.sync();
  expect(Object.keys(cloud.listRecords('projects')[0]).sort()).toEqual([
    'deleted',
    'id',
    'serverTime',
    'updatedAt',
    'writerId',
  ]);
});

test('a push whose response was lost does not conflict with the next edit', async () => {
  await renameAt(first, 2000, 'Pushed');
  await expect(first.sync({ cloud: injectFault(cloud, 'response') })).rejects.toThrow();
  await renameAt(first, 3000, 'Edited again');
  await expectOnBothDevices([describeOriginal('Edited again')]);
});

test('an edit during a push stays pending', async () => {
  await renameAt(first, 2000, 'Pushed');
  await first.sync({ cloud: injectFault(cloud, 'none', () => renameAt(first, 3000, 'Typed meanwhile')) });
  await expectOnBothDevices([describeOriginal('Typed meanwhile')]);
});

test('a record that commits behind the cursor is still pulled', async () => {
  const [original] = cloud.listRecords('projects');
  const late = { ...original, id: 'late', name: 'Late', serverTime: original.serverTime - 1 };
  const pullPage = async (_name, position) =>
    [late, original].filter((record) => record.serverTime > position.serverTime);
  await second.sync({ cloud: { ...cloud, pullPage } });
  expect(await second.projects.get('late')).toMatchObject({ name: 'Late' });
});

test('an idle device stops downloading the records that it has', async () => {
  await second.sync({ getTime: () => Date.now() + 60000 });
  const pullPage = jest.fn(cloud.pullPage);
  await second.sync({ cloud: { ...cloud, pullPage } });
  expect(await pullPage.mock.results[0].value).toEqual([]);
});

test('two timeouts reduce the page size to a quarter', async () => {
  const pullPage = jest.fn(cloud.pullPage);
  await second.sync({ cloud: { ...cloud, pullPage }, timeoutCount: 2 });
  expect(pullPage).toHaveBeenCalledWith('projects', expect.anything(), 7);
});

test('profile fields that two devices changed are merged', async () => {
  await first.profileStore.getState().updateProfile({ displayName: 'Site office' });
  await second.profileStore.getState().updateProfile({ language: 'en' });
  for (const device of [first, second, first]) await device.sync();
  expect(first.profileStore.getState().profile).toMatchObject({ displayName: 'Site office', language: 'en' });
});

test('two devices with random edits, deletions, dropped connections and skewed clocks converge with no edit lost', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    expectConvergence(await playScenario(scenario, createMemoryCloud()));
  });
  await fc.assert(property, { seed: 1311, numRuns: 100 });
});
