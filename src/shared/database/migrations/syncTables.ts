/** A later change to a row replaces its entry, under a higher `seq`. */
export const SYNC_TABLES = `
CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  refused INTEGER NOT NULL DEFAULT 0,
  UNIQUE (kind, id)
);
`;
