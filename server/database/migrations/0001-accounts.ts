import {sql, type Migration} from 'kysely';

/**
 * `fields` is text because jsonb rejects some strings that a comment may hold.
 * `seq > 0` is always true. It keeps lookups by id off that index, where stale
 * statistics would have each of them scan the whole account.
 */
export const accounts: Migration = {
  async up(store) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        language text not null,
        is_premium boolean not null default false,
        created_at bigint not null,
        last_seq bigint not null default 0
      );
      create table logins (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        rotation integer not null default 0,
        expires_at bigint not null
      );
      create index logins_by_user on logins (user_id);
      create table sign_in_codes (
        email_hash text primary key,
        code_hash text not null,
        tries integer not null,
        expires_at bigint not null
      );
      create unlogged table rate_limits (
        key text primary key,
        uses integer not null,
        expires_at bigint not null
      );
      create table records (
        user_id uuid not null references users on delete cascade,
        kind text collate "C" not null,
        id text collate "C" not null,
        seq bigint not null,
        changed_at bigint not null,
        fields text,
        primary key (user_id, kind, id)
      );
      create unique index records_by_seq on records (user_id, seq)
        where seq > 0;
    `.execute(store);
  },
};
