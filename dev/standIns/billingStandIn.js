import { createStore } from 'zustand/vanilla';
import { createBilling } from '../../services/billing';
import { injectFaults } from '../functions/faults';

/** Creates the stand-in `Billing`, whose purchases need no payment. `faultStore` holds its `fault`. */
export function createBillingStandIn(functions) {
  const billing = createBilling({ functions });
  const faultStore = createStore(() => ({ fault: 'none' }));

  async function purchase(tier, period) {
    await functions.call('devChangePlan', { action: 'purchase', tier, period });
    return billing.getEntitlement();
  }

  return { ...injectFaults({ ...billing, purchase }, () => faultStore.getState().fault), faultStore };
}
