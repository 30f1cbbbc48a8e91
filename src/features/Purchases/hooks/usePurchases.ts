import {useState} from 'react';
import {useSaveEntitlement} from '../../../entities/Account';
import {api, fromRuntime} from '../../../shared/api';
import type {Billing, Entitlement, Product} from '../../../shared/services';

interface Purchases {
  busy: boolean;
  problem: 'failed' | 'nothingToRestore' | null;
  buy(product: Product): void;
  restore(): void;
}

export const {useProductsQuery} = api.injectEndpoints({
  endpoints: build => ({
    products: build.query<Product[], void>({
      queryFn: fromRuntime(
        async ({services}) => services.billing?.getProducts() ?? [],
      ),
    }),
  }),
});

/** Nothing changes until the store hands over an entitlement. */
export function usePurchases(billing: Billing): Purchases {
  const saveEntitlement = useSaveEntitlement();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Purchases['problem']>(null);

  async function settle(
    answer: Promise<Entitlement | null>,
    ifNone: Purchases['problem'],
  ): Promise<void> {
    setBusy(true);
    try {
      const owned = await answer;
      if (owned) {
        await saveEntitlement(owned);
      }
      setProblem(owned ? null : ifNone);
    } catch {
      setProblem('failed');
    }
    setBusy(false);
  }

  return {
    busy,
    problem,
    buy: product => settle(billing.purchase(product.id), null),
    restore: () => settle(billing.restore(), 'nothingToRestore'),
  };
}
