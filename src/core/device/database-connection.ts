export type SqlValue = string | number | null;

/** One SQLite connection. Callers run one statement at a time. */
export interface DatabaseConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
