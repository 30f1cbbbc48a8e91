const SYNCED = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER`;

export const RECORD_TABLES = `
CREATE TABLE localValues (
  name TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);

CREATE TABLE settings (${SYNCED},
  name TEXT NOT NULL,
  value TEXT
);

CREATE TABLE sessions (${SYNCED},
  name TEXT NOT NULL,
  puzzle TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);

CREATE TABLE solves (${SYNCED},
  sessionId TEXT NOT NULL,
  timeMs INTEGER NOT NULL,
  penalty TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  source TEXT NOT NULL,
  inspectionMs INTEGER,
  challengeDate TEXT,
  incomplete INTEGER NOT NULL,
  startState TEXT,
  scramble TEXT NOT NULL,
  comment TEXT NOT NULL,
  splitsMs TEXT,
  phases TEXT,
  moves TEXT
);
CREATE INDEX solvesInOrder ON solves (sessionId, createdAt, id)
  WHERE deletedAt IS NULL;

CREATE TABLE challengeAttempts (${SYNCED},
  date TEXT NOT NULL,
  solveId TEXT NOT NULL,
  attemptNo INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
);
CREATE INDEX challengeAttemptsByDate ON challengeAttempts (date);

CREATE TABLE userAlgs (${SYNCED},
  caseId TEXT NOT NULL,
  alg TEXT NOT NULL,
  status TEXT NOT NULL,
  isPrimary INTEGER NOT NULL
);

CREATE TABLE reviewCards (${SYNCED},
  caseId TEXT NOT NULL,
  ease REAL NOT NULL,
  intervalDays INTEGER NOT NULL,
  reps INTEGER NOT NULL,
  dueDate TEXT NOT NULL,
  lastGrade TEXT
);

CREATE TABLE taskResults (${SYNCED},
  task TEXT NOT NULL,
  score REAL NOT NULL,
  metrics TEXT NOT NULL,
  durationMs INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
);
CREATE INDEX taskResultsInOrder ON taskResults (task, createdAt);
`;
