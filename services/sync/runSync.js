import { ServiceError } from '../serviceError';
import { pullCollection } from './pullCollection';
import { pushCollection } from './pushCollection';

async function readProfile(cloud) {
  try {
    return await cloud.readProfile();
  } catch (error) {
    if (error.reason === 'refused' && (await cloud.isAccountDeleted())) throw new ServiceError('accountDeleted');
    throw error;
  }
}

/** Sends the fields that changed on this device and takes the others from the server. */
async function syncProfile({ profileStore, cloud }) {
  const remote = await readProfile(cloud);
  const { profile, changes } = profileStore.getState();
  if (!remote) {
    await cloud.createProfile(profile);
  } else if (Object.keys(changes).length > 0) {
    await cloud.updateProfile(changes);
  }
  await profileStore.getState().applySync({ ...(remote ?? profile), ...changes }, changes);
}

/**
 * Syncs the profile and each of `collections` once, and returns how many records the server refused. It rejects with a
 * `ServiceError` when the server cannot be reached or the account is deleted, and can be repeated after any failure.
 */
export async function runSync({ collections, ...context }) {
  await syncProfile(context);
  for (const collection of collections) await pullCollection({ ...context, collection });
  await context.syncStore.restoreProjectsOfEditedItems();
  let refusedCount = 0;
  for (const collection of collections) refusedCount += await pushCollection({ ...context, collection });
  return refusedCount;
}
