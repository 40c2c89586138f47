import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../serviceError';

const EDIT_DELAY_MS = 1500;
const FIRST_RETRY_DELAY_MS = 2000;
const MAXIMUM_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Decides when to call `runSync({ timeoutCount })`, one run at a time. `status` is a zustand store whose `state` is
 * `synced`, `syncing`, `offline`, `failed` or `refused`, with the `pendingCount` of records that are only on this device.
 */
export function createSyncJob({ runSync, countPending, onAccountDeleted, reportError }) {
  const status = createStore(() => ({ state: 'syncing', pendingCount: 0 }));
  let isOnline = null;
  let isStopped = false;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let timeoutCount = 0;
  let timer = null;

  function scheduleRun(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(syncNow, delayMs);
  }

  async function publishState(state) {
    const pendingCount = await countPending();
    status.setState({ state: isOnline ? state : 'offline', pendingCount });
  }

  function handleError(error) {
    if (isStopped) return;
    if (error.reason === 'accountDeleted') onAccountDeleted();
    if (error.reason === 'timeout') timeoutCount += 1;
    if (!(error instanceof ServiceError)) reportError(error);
  }

  /** Returns the state that the run ends in. */
  async function attemptRun() {
    try {
      await publishState('syncing');
      const refusedCount = await runSync({ timeoutCount });
      timeoutCount = 0;
      if (refusedCount > 0) return 'refused';
      return (await countPending()) > 0 ? 'syncing' : 'synced';
    } catch (error) {
      handleError(error);
      return 'failed';
    }
  }

  function scheduleNextRun(state) {
    failureCount = state === 'failed' || state === 'refused' ? failureCount + 1 : 0;
    if (isRerunRequested || state === 'syncing') {
      scheduleRun(EDIT_DELAY_MS);
    } else if (failureCount > 0) {
      scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAXIMUM_RETRY_DELAY_MS));
    }
  }

  async function syncNow() {
    if (isStopped) return;
    clearTimeout(timer);
    isRerunRequested = isRunning;
    if (isRunning) return;

    isRunning = true;
    const state = isOnline ? await attemptRun() : 'offline';
    isRunning = false;
    if (isStopped) return;
    scheduleNextRun(state);
    await publishState(state).catch(handleError);
  }

  return {
    status,
    syncNow,

    setOnline(isConnected) {
      if (isConnected === isOnline) return;
      isOnline = isConnected;
      if (!isOnline) status.setState({ state: 'offline' });
      syncNow();
    },

    /** Syncs once the edits pause. */
    notifyEdit() {
      if (isStopped) return;
      if (status.getState().state === 'synced') status.setState({ state: 'syncing' });
      scheduleRun(EDIT_DELAY_MS);
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
