// Migration n moves the database from user_version n - 1 to n. A released migration never changes.
const MIGRATIONS = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    tool TEXT NOT NULL,
    name TEXT NOT NULL,
    site TEXT NOT NULL,
    owner TEXT NOT NULL,
    status TEXT NOT NULL,
    maxRatio REAL,
    engineVersion INTEGER,
    conflictOf TEXT,
    createdAt INTEGER NOT NULL,
    inputs TEXT NOT NULL,
    result TEXT
  );
  CREATE INDEX projectsByUpdatedAt ON projects (deleted, updatedAt);`,
  `CREATE TABLE syncState (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
  `CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    projectId TEXT NOT NULL,
    fileId TEXT NOT NULL,
    fileUrl TEXT,
    fileName TEXT NOT NULL,
    language TEXT NOT NULL,
    detail TEXT NOT NULL,
    size INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );`,
  `CREATE TABLE boqItems (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    projectId TEXT NOT NULL,
    position REAL NOT NULL,
    category TEXT NOT NULL,
    description TEXT NOT NULL,
    unit TEXT NOT NULL,
    note TEXT NOT NULL,
    quantity REAL NOT NULL,
    rate REAL,
    materialRate REAL,
    labourRate REAL,
    priceId TEXT,
    hasCustomRate INTEGER NOT NULL,
    source TEXT NOT NULL,
    sourceProjectId TEXT,
    sourceLine TEXT,
    needsReview INTEGER NOT NULL,
    conflictOf TEXT
  );
  CREATE INDEX boqItemsByProject ON boqItems (projectId, deleted);
  CREATE TABLE prices (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    priceId TEXT NOT NULL,
    materialRate REAL,
    labourRate REAL
  );`,
  `CREATE TABLE chatThreads (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    title TEXT NOT NULL,
    projectId TEXT,
    createdAt INTEGER NOT NULL
  );
  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    threadId TEXT NOT NULL,
    requestId TEXT NOT NULL,
    projectId TEXT,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    content TEXT,
    citations TEXT NOT NULL,
    tokens INTEGER NOT NULL,
    reportedAt INTEGER,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX chatMessagesByThread ON chatMessages (threadId, deleted);`,
  `CREATE TABLE renderings (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncedUpdatedAt INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    projectId TEXT NOT NULL,
    params TEXT NOT NULL,
    imageUrl TEXT NOT NULL,
    savedAt INTEGER,
    reportedAt INTEGER,
    createdAt INTEGER NOT NULL
  );`,
];

/** Applies each pending migration in its own transaction. Refuses a database from a newer release. */
export async function migrateDatabase(sqlite) {
  const { user_version: currentVersion } = await sqlite.getFirstAsync('PRAGMA user_version');
  if (currentVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${currentVersion} is newer than the supported version ${MIGRATIONS.length}.`,
    );
  }
  for (let version = currentVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await sqlite.withTransactionAsync(() =>
      sqlite.execAsync(`${MIGRATIONS[version - 1]} PRAGMA user_version = ${version};`),
    );
  }
}
