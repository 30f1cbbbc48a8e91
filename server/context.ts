import type {Store} from './database/tables';

/** Whether the app store confirms that this receipt gives this user premium. */
export type ReceiptVerifier = (
  receipt: string,
  userId: string,
) => Promise<boolean>;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Everything that a route may use. None of it holds state between requests. */
export interface Context {
  store: Store;
  secret: Uint8Array;
  sendMail(mail: Mail): Promise<unknown>;
  now(): number;
  verifyReceipt?: ReceiptVerifier;
}
