export type SqlValue = string | number | null;

/** One SQLite connection. Callers never overlap calls: src/db/database.ts queues them. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  executeQuery: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}
