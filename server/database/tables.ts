import type {Generated, Kysely} from 'kysely';

/** Times are epoch milliseconds, as in the app. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    language: string;
    is_premium: Generated<boolean>;
    created_at: number;
    /** The `seq` of the account's latest change. */
    last_seq: Generated<number>;
  };
  /** One row per signed-in phone. */
  logins: {
    id: Generated<string>;
    user_id: string;
    /** How many times its refresh token has been replaced. */
    rotation: Generated<number>;
    expires_at: number;
  };
  sign_in_codes: {
    email_hash: string;
    code_hash: string;
    tries: number;
    expires_at: number;
  };
  rate_limits: {key: string; uses: number; expires_at: number};
  records: {
    user_id: string;
    kind: string;
    id: string;
    seq: number;
    /** When it was last edited, or deleted. */
    changed_at: number;
    /** The other fields as JSON, or null once deleted. */
    fields: string | null;
  };
}

export type Store = Kysely<Tables>;
