import { randomUUID } from 'node:crypto';
import { calculateProject, getDefaultInputs } from '@saoek/engine';
import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore/lite';
import { createEmulatorServices } from '../../dev/emulatorServices';
import { createAccount, emulatorSettings, listServerDocuments } from '../support/emulators';
import { createDevice, expectConvergence, playScenario, scenarioArbitrary } from '../support/syncDevices';
import { createTestServer } from '../support/testServer';

setLogLevel('silent');

let account;
let cloud;
let device;

beforeEach(async () => {
  account = await createAccount();
  const services = createEmulatorServices(emulatorSettings, { appName: randomUUID() });
  await services.auth.signInWithPassword(account);
  cloud = services.connectCloud(account.uid);
  device = await createDevice(cloud, account.email);
});

const listServerProjects = () => listServerDocuments(`users/${account.uid}/projects`);

test.each(fc.sample(scenarioArbitrary, { seed: 2566, numRuns: 3 }))(
  'random scenario %# converges through Firestore with no edit lost',
  async (scenario) => {
    expectConvergence(await playScenario(scenario, cloud, account.email));
  },
);

test.each([
  ['the rules', 900000],
  ['the document size limit', 1100000],
])('a record that is refused by %s does not block the others', async (_name, inputsLength) => {
  const oversizedId = await device.createProject('Oversized');
  await device.projects.update(oversizedId, { inputs: 'x'.repeat(inputsLength) });
  await device.createProject('Valid');

  expect(await device.sync()).toBe(1);
  expect(await listServerProjects()).toMatchObject([{ name: 'Valid' }]);
  expect(await device.countPending()).toBe(1);
});

test('a result that exceeds the rules as plain JSON reaches another phone unchanged', async () => {
  const { checks, ...rest } = calculateProject('truss', getDefaultInputs('truss'));
  const result = JSON.stringify({ ...rest, checks: Array(4000).fill(checks[0]) });
  expect(result.length).toBeGreaterThan(800000);
  const projectId = await device.createProject('Large');
  await device.projects.update(projectId, { result });
  await device.sync();

  const otherDevice = await createDevice(cloud, account.email);
  await otherDevice.sync();
  expect((await otherDevice.projects.get(projectId)).result === result).toBe(true);
});

test('the first sync pages through 1,000 projects that share a server timestamp', async () => {
  await device.createProject('Template');
  await device.sync();
  const [template] = await listServerProjects();
  const { firestore } = createTestServer();
  const batch = firestore.batch();
  const serverUpdatedAt = Timestamp.now();
  for (let index = 1; index < 1000; index += 1) {
    batch.set(firestore.doc(`users/${account.uid}/projects/p${index}`), {
      ...template,
      id: `p${index}`,
      serverUpdatedAt,
    });
  }
  await batch.commit();

  const pullPage = jest.fn(cloud.pullPage);
  const newDevice = await createDevice({ ...cloud, pullPage }, account.email);
  await newDevice.sync();

  expect(await newDevice.listProjects()).toHaveLength(1000);
  expect(pullPage).toHaveBeenCalledTimes(41);
});

test('a device that still holds a token of a deleted account cannot upload', async () => {
  await device.createProject('Unsynced');
  await createTestServer().call('deleteAccount', { confirmation: 'DELETE' }, account);

  await expect(device.sync()).rejects.toMatchObject({ reason: 'accountDeleted' });
  const tombstone = { id: 'p1', updatedAt: 1, deleted: true, writerId: 'phone' };
  await expect(cloud.pushRecord('projects', tombstone, null)).rejects.toMatchObject({ reason: 'refused' });
  expect(await listServerProjects()).toEqual([]);
});
