import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const SessionContext = createContext(null);

/** Returns the signed-in session: `user`, `sync.syncNow()`, `updateProfile(fields)`, `signOut()` and `deleteAccount()`. */
export function useSession() {
  return use(SessionContext);
}

/** Returns `{ email, displayName, language, disclaimerAcceptedAt }`. */
export function useProfile() {
  return useStore(useSession().profileStore, (state) => state.profile);
}

/** Returns `{ state, pendingCount }`. `state` is synced, syncing, offline, failed or refused. */
export function useSyncStatus() {
  return useStore(useSession().sync.status);
}

/** Returns the account's `MediaStore`, which docs/report.md describes. */
export function useMediaStore() {
  return useSession().mediaStore;
}
