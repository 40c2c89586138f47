import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createMemorySqlite } from '../../dev/standIns/memorySqlite';
import { createProject } from '../../features/projects/services/projectRepository';
import { COLLECTIONS } from '../../services/database/collections';
import { openDatabase } from '../../services/database/openDatabase';
import { ServiceError } from '../../services/serviceError';
import { loadProfileStore } from '../../services/sync/profileStore';
import { runSync } from '../../services/sync/runSync';

const collections = COLLECTIONS.filter(({ name }) => name === 'projects');

/** Runs `write` while `Date.now` returns `time`. */
export async function writeAt(time, write) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
  return write().finally(() => clock.mockRestore());
}

/** Returns one phone of an account: its `projects` store on real SQLite, and `sync`, which runs the sync once. */
export async function createDevice(cloud, email = 'owner@saoek.test') {
  const database = await openDatabase({ ...createMemorySqlite(), createId: randomUUID }, 'device.db');
  const { syncStore, projects } = database;
  const initialProfile = { email, displayName: '', language: 'th', disclaimerAcceptedAt: 1, createdAt: 1 };
  const profileStore = await loadProfileStore(syncStore, initialProfile);
  return {
    database,
    projects,
    profileStore,
    countPending: syncStore.countPending,
    createProject: (name) => createProject(database, { tool: 'boq', name }),
    sync: (overrides) =>
      runSync({ syncStore, profileStore, cloud, collections, getTime: Date.now, timeoutCount: 0, ...overrides }),
    /** Returns `{ id, name, conflictOf }` of each project, by name. */
    async listProjects() {
      const records = (await projects.list()).map(({ id, name, conflictOf }) => ({ id, name, conflictOf }));
      return records.sort(
        (first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id),
      );
    },
  };
}

/** Returns `cloud` with one fault in its first push: a lost `request`, a lost `response`, or `onPush` in the middle. */
export function injectFault(cloud, fault, onPush) {
  let pushCount = 0;
  return {
    ...cloud,
    async pushRecord(...parameters) {
      pushCount += 1;
      if (pushCount > 1) return cloud.pushRecord(...parameters);
      if (fault === 'request') throw new ServiceError('unreachable');
      await onPush?.();
      const remote = await cloud.pushRecord(...parameters);
      if (fault === 'response') throw new ServiceError('timeout');
      return remote;
    },
  };
}

export const scenarioArbitrary = fc.record({
  clockSkews: fc.array(fc.constantFrom(0, 5, -3600000, 3600000), { minLength: 2, maxLength: 2 }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(1),
      action: fc.constantFrom('create', 'edit', 'edit', 'edit', 'remove', 'sync', 'sync', 'sync'),
      projectIndex: fc.nat(1),
      fault: fc.constantFrom('none', 'none', 'request', 'response', 'editDuringPush', 'otherSyncsDuringPush'),
    }),
    { minLength: 25, maxLength: 50 },
  ),
});

/**
 * Plays a scenario on two devices, then syncs them until nothing is pending. Each edit writes a unique name. Returns both
 * project lists, and the `expectedNames` that no user replaced or deleted while seeing them.
 */
export async function playScenario({ clockSkews, steps }, cloud, email) {
  const devices = [await createDevice(cloud, email), await createDevice(cloud, email)];
  const expectedNames = new Set();
  const startTime = Date.now();
  let editCount = 0;

  async function applyEdit({ deviceIndex, projectIndex }, action) {
    const device = devices[deviceIndex];
    editCount += 1;
    const name = `Edit ${String(editCount).padStart(3, '0')}`;
    const project = action === 'create' ? undefined : (await device.listProjects())[projectIndex];
    await writeAt(startTime + editCount + clockSkews[deviceIndex], () => {
      if (!project) return device.createProject(name);
      return action === 'remove' ? device.projects.remove(project.id) : device.projects.update(project.id, { name });
    });
    expectedNames.delete(project?.name);
    if (!project || action !== 'remove') expectedNames.add(name);
  }

  async function syncWithFault(step) {
    const interruptions = {
      editDuringPush: () => applyEdit(step, 'edit'),
      otherSyncsDuringPush: () => devices[1 - step.deviceIndex].sync(),
    };
    const faultyCloud = injectFault(cloud, step.fault, interruptions[step.fault]);
    await devices[step.deviceIndex].sync({ cloud: faultyCloud }).catch((error) => {
      if (!(error instanceof ServiceError)) throw error;
    });
  }

  for (const step of steps) {
    await (step.action === 'sync' ? syncWithFault(step) : applyEdit(step, step.action));
  }
  for (const device of [...devices, ...devices]) await device.sync();

  return {
    expectedNames: [...expectedNames],
    projectLists: await Promise.all(devices.map((device) => device.listProjects())),
    pendingCounts: await Promise.all(devices.map((device) => device.countPending())),
  };
}

export function expectConvergence({ expectedNames, projectLists: [firstList, secondList], pendingCounts }) {
  expect(pendingCounts).toEqual([0, 0]);
  expect(secondList).toEqual(firstList);
  expect(firstList.map((project) => project.name)).toEqual(expect.arrayContaining(expectedNames));
}
