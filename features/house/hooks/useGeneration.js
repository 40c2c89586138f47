import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { useEntitlement, useMeteredCall } from '../../plan/hooks/useEntitlement';
import { storeRendering } from '../services/renderingRepository';
import { getImageQuery } from './useRenderingImage';

const RENDER_TIMEOUT_MS = 190000;
const POLL_INTERVAL_MS = 5000;

/**
 * Returns `generate(house)`, `hasRequested` and `unfinished`, which is null or the `{ house, submittedAt, error }` of a
 * request that is running or has failed. A request outlives the screen. `renderings` are those of the project.
 */
export function useGeneration(projectId, renderings) {
  const { createId } = useServices();
  const { mediaStore, sync } = useSession();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const callRenderHouse = useMeteredCall('renderHouse');
  const { refresh: refreshEntitlement } = useEntitlement();
  const mutationKey = ['renderHouse', projectId];

  async function renderHouse({ requestId, house }) {
    const { rendering } = await callRenderHouse({ requestId, projectId, house }, { timeout: RENDER_TIMEOUT_MS });
    await queryClient.prefetchQuery(getImageQuery(mediaStore, rendering));
    await storeRendering(database, rendering);
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: renderHouse,
    gcTime: Infinity,
    // The server ends a request at its timeout, which bounds these retries.
    retry: (_failureCount, error) => error.reason === 'requestInProgress',
    retryDelay: POLL_INTERVAL_MS,
    // A rendering whose response was lost arrives by sync, and has used units.
    onError: () => {
      sync.syncNow();
      refreshEntitlement();
    },
  });

  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  const hasArrived = renderings.some(({ id }) => id === latest?.variables.requestId);
  const isUnfinished = Boolean(latest) && latest.status !== 'success' && !hasArrived;

  // Otherwise a failure would show again once its rendering is deleted.
  useEffect(() => {
    const cache = queryClient.getMutationCache();
    if (hasArrived)
      cache.findAll({ mutationKey: ['renderHouse', projectId] }).forEach((mutation) => cache.remove(mutation));
  }, [hasArrived, projectId, queryClient]);

  /** Repeats the id of an identical failed request, so that a lost response is not charged twice. */
  function generate(house) {
    const isRepeat = isUnfinished && JSON.stringify(latest.variables.house) === JSON.stringify(house);
    mutate(isRepeat ? latest.variables : { requestId: createId(), house });
  }

  const unfinished = isUnfinished
    ? { house: latest.variables.house, submittedAt: latest.submittedAt, error: latest.error }
    : null;
  return { generate, unfinished, hasRequested: Boolean(latest) };
}
