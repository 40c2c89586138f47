import { createStore } from 'zustand/vanilla';

const STATE_KEY = 'entitlement';

/**
 * Returns a zustand store of the `lastKnown` entitlement, `{ entitlement, receivedAt }` or null, which is saved in the
 * account's database. `status` is that of the latest refresh: `idle`, `refreshing` or `failed`.
 */
export async function loadEntitlementStore(syncStore, billing) {
  const savedState = await syncStore.readState(STATE_KEY);

  return createStore((set, get) => ({
    lastKnown: savedState,
    status: 'idle',

    /** Ignores an entitlement whose `serverTime` is older than the stored one. */
    async saveEntitlement(entitlement) {
      set({ status: 'idle' });
      if (entitlement.serverTime < get().lastKnown?.entitlement.serverTime) return;
      set({ lastKnown: { entitlement, receivedAt: Date.now() } });
      await syncStore.writeState(STATE_KEY, get().lastKnown);
    },

    async refresh() {
      set({ status: 'refreshing' });
      try {
        await get().saveEntitlement(await billing.getEntitlement());
      } catch {
        set({ status: 'failed' });
      }
    },
  }));
}
