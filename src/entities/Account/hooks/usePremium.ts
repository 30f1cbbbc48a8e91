import {useCallback} from 'react';
import {useLocalValue} from '../../../shared/api';
import type {Entitlement} from '../../../shared/services';
import {PURCHASE} from '../model';
import {useAccount} from './useAccount';

/** True when this phone's store or the account says so. */
export function useIsPremium(): boolean {
  const [purchase] = useLocalValue(PURCHASE);
  const account = useAccount();
  return Boolean(purchase || account?.isPremium);
}

/**
 * Keeps what the store reported, and resolves to whether it was saved. Premium
 * is on at once here, and the receipt goes to the server with the next sync.
 */
export function useSaveEntitlement(): (owned: Entitlement) => Promise<boolean> {
  const [, save] = useLocalValue(PURCHASE);
  return useCallback(owned => save({...owned, submitted: false}), [save]);
}
