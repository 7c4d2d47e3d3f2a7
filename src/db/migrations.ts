/**
 * Migration N takes `user_version` from N - 1 to N. Append only: a released migration never changes.
 * Foreign keys are deferred so that a ChangeSet can be written in any order. None cascades, since
 * undo cannot restore rows that the ChangeSet does not list.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE employees (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    aliases TEXT NOT NULL,
    archived INTEGER NOT NULL,
    roleIds TEXT NOT NULL,
    contractMinutes INTEGER,
    hourlyRate REAL,
    availability TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE roles (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT;

  CREATE TABLE shifts (
    id TEXT PRIMARY KEY,
    employeeId TEXT REFERENCES employees (id) DEFERRABLE INITIALLY DEFERRED,
    date TEXT NOT NULL,
    start TEXT,
    "end" TEXT,
    crossesMidnight INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('work', 'break', 'off')),
    status TEXT NOT NULL CHECK (status IN ('confirmed', 'pending')),
    source TEXT NOT NULL CHECK (source IN ('ai', 'manual', 'import')),
    note TEXT NOT NULL,
    roleId TEXT REFERENCES roles (id) DEFERRABLE INITIALLY DEFERRED,
    commandId TEXT,
    originTeamId TEXT,
    editedLocally INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX shiftsByDate ON shifts (date);
  CREATE INDEX shiftsByEmployee ON shifts (employeeId, date);
  CREATE INDEX shiftsByRole ON shifts (roleId) WHERE roleId IS NOT NULL;

  CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    breakRange TEXT
  ) STRICT;

  CREATE TABLE needs (
    id TEXT PRIMARY KEY,
    presetId TEXT NOT NULL REFERENCES presets (id) DEFERRABLE INITIALLY DEFERRED,
    roleId TEXT REFERENCES roles (id) DEFERRABLE INITIALLY DEFERRED,
    countByWeekday TEXT NOT NULL
  ) STRICT;

  CREATE TABLE templates (id TEXT PRIMARY KEY, name TEXT NOT NULL, entries TEXT NOT NULL) STRICT;

  CREATE TABLE employeeLinks (
    id TEXT PRIMARY KEY,
    teamId TEXT NOT NULL,
    employeeId TEXT NOT NULL REFERENCES employees (id) DEFERRABLE INITIALLY DEFERRED,
    name TEXT NOT NULL
  ) STRICT;

  CREATE TABLE importRecords (
    id TEXT PRIMARY KEY,
    teamId TEXT NOT NULL,
    weekStart TEXT NOT NULL,
    exportedAt TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    changes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX importRecordsByWeek ON importRecords (weekStart);

  CREATE TABLE shareRecords (
    id TEXT PRIMARY KEY,
    employeeId TEXT,
    "from" TEXT NOT NULL,
    "to" TEXT NOT NULL,
    sharedAt TEXT NOT NULL,
    people TEXT NOT NULL,
    shifts TEXT NOT NULL
  ) STRICT;

  CREATE TABLE aiCommands (
    id TEXT PRIMARY KEY,
    inputText TEXT NOT NULL,
    inputMode TEXT NOT NULL CHECK (inputMode IN ('voice', 'text')),
    detectedLang TEXT NOT NULL,
    referenceDate TEXT NOT NULL,
    operations TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('parsed', 'applied', 'discarded', 'failed')),
    error TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE modelInstalls (
    id TEXT PRIMARY KEY,
    displayName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    version TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('absent', 'downloading', 'ready', 'failed')),
    progress REAL NOT NULL,
    localPath TEXT,
    problem TEXT,
    hasUnfinishedLoad INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  `,
];
