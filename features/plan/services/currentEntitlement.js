const DAY_MS = 24 * 60 * 60 * 1000;
const EXPIRED_PLAN = { tier: 'none', period: null, quotaUnits: 0, usedUnits: 0, resetAt: null, expiresAt: null };

function applyElapsedTime(entitlement, time) {
  if (entitlement.tier === 'none') return entitlement;
  if (time >= entitlement.expiresAt) return { ...entitlement, ...EXPIRED_PLAN };
  return time >= entitlement.resetAt ? { ...entitlement, usedUnits: 0, resetAt: null } : entitlement;
}

/**
 * Advances the last known entitlement by the time since it was received, and adds `remainingUnits`, `trialDaysLeft` and
 * `canStartTrial`. It is for display only: the server decides again at every call.
 */
export function getCurrentEntitlement({ entitlement, receivedAt }, deviceTime = Date.now()) {
  const time = entitlement.serverTime + Math.max(0, deviceTime - receivedAt);
  const current = applyElapsedTime(entitlement, time);
  return {
    ...current,
    remainingUnits: Math.max(0, current.quotaUnits - current.usedUnits),
    trialDaysLeft: current.tier === 'trial' ? Math.ceil((current.trialEndsAt - time) / DAY_MS) : null,
    canStartTrial: current.tier === 'none' && current.trialEndsAt === null,
  };
}
