import type {Billing, Entitlement} from '../src/shared/services';

/** A store that charges nothing. `confirm` stands for its payment sheet. */
export function createLocalBilling(confirm: () => Promise<boolean>): Billing {
  let owned: Entitlement | null = null;
  return {
    getProducts: async () => [{id: 'premium', price: '$0.00'}],
    async purchase(productId) {
      if (!(await confirm())) {
        return null;
      }
      owned = {productId, receipt: `local:${productId}`};
      return owned;
    },
    restore: async () => owned,
  };
}
