/**
 * Values derived from the solves. They never leave the device. A session is cut
 * into blocks of consecutive solves, each keyed by the place of its first one.
 */
export const STATS_TABLES = `
CREATE TABLE solveBlocks (
  sessionId TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  id TEXT NOT NULL,
  solves INTEGER NOT NULL,
  counted INTEGER NOT NULL,
  finished INTEGER NOT NULL,
  sumMs INTEGER NOT NULL,
  outline TEXT NOT NULL,
  PRIMARY KEY (sessionId, createdAt, id)
) WITHOUT ROWID;

CREATE TABLE blockBests (
  sessionId TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  id TEXT NOT NULL,
  category TEXT NOT NULL,
  valueMs INTEGER NOT NULL,
  personal INTEGER NOT NULL,
  PRIMARY KEY (sessionId, createdAt, id, category)
) WITHOUT ROWID;
CREATE INDEX sessionBests
  ON blockBests (sessionId, category, valueMs, createdAt, id);
CREATE INDEX personalBests
  ON blockBests (category, valueMs, createdAt, id) WHERE personal;
`;
