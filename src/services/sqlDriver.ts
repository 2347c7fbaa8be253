export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters?: readonly SqlValue[]): Promise<void>;
  query<Row>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the app's database file, and creates it when it is missing. */
  open(): Promise<SqlConnection>;
}
