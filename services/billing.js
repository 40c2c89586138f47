import { ServiceError } from './serviceError';

/**
 * Creates the production `Billing`. `purchase` opens `checkoutUrl` and returns null, because the payment is recorded
 * outside the app and arrives with a later refresh. Without a `checkoutUrl` it rejects with the reason `notOnSale`.
 */
export function createBilling({ functions, checkoutUrl, openUrl }) {
  const getEntitlement = () => functions.call('refreshEntitlement');
  return {
    getEntitlement,
    restore: getEntitlement,
    getOffers: async () => (await functions.call('getOffers')).offers,
    startTrial: () => functions.call('startTrial'),

    async purchase(tier, period) {
      if (!checkoutUrl) throw new ServiceError('notOnSale');
      await openUrl(`${checkoutUrl}${checkoutUrl.includes('?') ? '&' : '?'}tier=${tier}&period=${period}`);
      return null;
    },
  };
}
