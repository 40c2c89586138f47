import { DELETION_CONFIRMATION } from '@saoek/engine/account.js';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { z } from 'zod';
import { defineUserCallable } from '../common/callable.js';
import { getDeletionMarker, getDeletionMarkers, getUserDocument } from '../common/documents.js';
import { HOUR_MS } from '../common/time.js';

const deleteAccountSchema = z.object({ confirmation: z.literal(DELETION_CONFIRMATION) });

export function createAccountFunctions(dependencies) {
  const { auth, firestore, getTime, mediaRepository } = dependencies;

  /** Every step is idempotent. The auth record is last, so the address cannot register again while data remains. */
  async function eraseAccount(uid) {
    await mediaRepository.removeAll(uid);
    await firestore.recursiveDelete(getUserDocument(firestore, uid));
    await auth.deleteUser(uid).catch((error) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  }

  async function deleteAccount({ uid }) {
    await getDeletionMarker(firestore, uid).set({ requestedAt: getTime(), finished: false });
    // The marker has already closed the account, and finishDeletions repeats the erasure.
    await eraseAccount(uid).catch((error) => logger.error('eraseAccount failed.', { uid }, error));
    return {};
  }

  /** A call that began before the marker can still write after the erasure, so a marker stays open for an hour. */
  async function finishDeletion(marker) {
    await eraseAccount(marker.id);
    if (getTime() - marker.get('requestedAt') >= HOUR_MS) await marker.ref.update({ finished: true });
  }

  async function finishDeletions() {
    const markers = await getDeletionMarkers(firestore).where('finished', '==', false).get();
    for (const marker of markers.docs) {
      await finishDeletion(marker).catch((error) => logger.error('finishDeletion failed.', { uid: marker.id }, error));
    }
  }

  return {
    deleteAccount: defineUserCallable(
      dependencies,
      { schema: deleteAccountSchema, options: { timeoutSeconds: 300 } },
      deleteAccount,
    ),
    finishDeletions: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, finishDeletions),
  };
}
