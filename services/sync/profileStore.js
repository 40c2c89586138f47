import { createStore } from 'zustand/vanilla';

const STATE_KEY = 'profile';

/**
 * Returns a zustand store of the user's `profile`, saved in the account's database. `changes` holds the fields that the
 * server does not have yet. `initialProfile` applies until the first sync.
 */
export async function loadProfileStore(syncStore, initialProfile) {
  const savedState = (await syncStore.readState(STATE_KEY)) ?? { profile: initialProfile, changes: {} };

  return createStore((set, get) => {
    function saveState(state) {
      set(state);
      return syncStore.writeState(STATE_KEY, state);
    }

    return {
      ...savedState,

      updateProfile: (fields) =>
        saveState({ profile: { ...get().profile, ...fields }, changes: { ...get().changes, ...fields } }),

      /** Takes the server's profile, and keeps the changes that were made after `sentChanges` was read. */
      applySync(serverProfile, sentChanges) {
        const unsentEntries = Object.entries(get().changes).filter(([field, value]) => sentChanges[field] !== value);
        const changes = Object.fromEntries(unsentEntries);
        return saveState({ profile: { ...serverProfile, ...changes }, changes });
      },
    };
  });
}
