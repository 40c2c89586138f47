import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { getCurrentEntitlement } from '../services/currentEntitlement';

/** Returns `{ entitlement, status, refresh, saveEntitlement }`. `entitlement` is null until it has been received once. */
export function useEntitlement() {
  const { lastKnown, ...state } = useStore(useSession().entitlementStore);
  return { ...state, entitlement: lastKnown && getCurrentEntitlement(lastKnown) };
}

/** Returns a mutation that runs `request(variables)` and saves the entitlement that it returns, if any. */
export function useEntitlementMutation(request, options) {
  const { saveEntitlement } = useEntitlement();
  async function requestAndSave(variables) {
    const entitlement = await request(variables);
    if (entitlement) await saveEntitlement(entitlement);
    return entitlement;
  }
  return useMutation({ ...options, mutationFn: requestAndSave });
}

/** Returns a mutation that takes `hasAiConsent`. */
export function useConsentMutation(options) {
  const { functions } = useServices();
  return useEntitlementMutation((hasAiConsent) => functions.call('setAiConsent', { hasAiConsent }), options);
}

/**
 * Returns `callMetered(data, options)` for the metered function `name`. It returns the reply, and saves the entitlement
 * that comes with a reply or a refusal. A retry must repeat `data.requestId`.
 */
export function useMeteredCall(name) {
  const { functions } = useServices();
  const { saveEntitlement } = useEntitlement();
  return async function callMetered(data, options) {
    const { reply, entitlement } = await functions.call(name, data, options).catch(async (error) => {
      if (error.details?.entitlement) await saveEntitlement(error.details.entitlement);
      throw error;
    });
    await saveEntitlement(entitlement);
    return reply;
  };
}
