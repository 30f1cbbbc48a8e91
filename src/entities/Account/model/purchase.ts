import {
  readLocal,
  writeLocal,
  type LocalKey,
  type Profiles,
} from '../../../shared/database';
import type {Entitlement} from '../../../shared/services';
import {failureOf} from './ApiError';
import {rememberAccount} from './knownAccounts';
import {userSchema} from './protocol';
import type {CallServer} from './serverCalls';

export interface Purchase extends Entitlement {
  /** Whether the server has judged the receipt. It goes to one account only. */
  submitted: boolean;
}

/** What the phone's store says that its user owns. */
export const PURCHASE: LocalKey<Purchase | null> = {
  name: 'purchase',
  scope: 'device',
  initial: null,
};

/** A receipt that the server could not judge waits for the next call. */
export async function submitPurchase(
  profiles: Profiles,
  callAsUser: CallServer,
): Promise<void> {
  const purchase = await readLocal(profiles.device, PURCHASE);
  if (!purchase || purchase.submitted) {
    return;
  }
  try {
    const data = {receipt: purchase.receipt};
    const user = await callAsUser(
      {method: 'POST', url: '/account/receipt', data},
      userSchema,
    );
    await rememberAccount(profiles, user);
  } catch (error) {
    const failure = failureOf(error);
    if (!failure) {
      throw error;
    }
    if (failure !== 'badReceipt') {
      return;
    }
  }
  await profiles.device.write(tx =>
    writeLocal(tx, PURCHASE, {...purchase, submitted: true}),
  );
}
