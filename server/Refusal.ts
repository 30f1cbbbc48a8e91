import {REFUSAL_STATUS, type RefusalCode} from '../src/entities/Account/model';

/** A request that the server turns down on purpose. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = REFUSAL_STATUS[code];
  }
}

export const signInRequired = (): Refusal =>
  new Refusal('signInRequired', 'The token is missing, expired or ended.');
