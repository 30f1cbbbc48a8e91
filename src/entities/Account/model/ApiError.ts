import type {RefusalCode} from './protocol';

export type ApiFailure = RefusalCode | 'unreachable' | 'serverFailed';

export class ApiError extends Error {
  constructor(
    readonly code: ApiFailure,
    readonly retryAfterMs = 0,
  ) {
    super(`The server call failed: ${code}`);
  }
}

/** Null when the fault lies on the phone, not with the server or the network. */
export const failureOf = (error: unknown): ApiFailure | null =>
  error instanceof ApiError ? error.code : null;
