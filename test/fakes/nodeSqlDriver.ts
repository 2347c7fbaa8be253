import Sqlite, { type Statement } from 'better-sqlite3';

import type { SqlDriver } from '../../src/services/sqlDriver';

export interface NodeSqlDriver extends SqlDriver {
  /** Called before each statement. Throwing from it makes that statement fail. */
  onStatement?: (statement: string) => void;
}

/** Real SQLite for tests and benchmarks. Like expo-sqlite, it prepares each statement anew. */
export function createNodeSqlDriver(filePath = ':memory:'): NodeSqlDriver {
  const driver: NodeSqlDriver = {
    async open() {
      const database = wrapError(() => new Sqlite(filePath));
      function runStatement<Result>(sql: string, run: (statement: Statement) => Result): Result {
        driver.onStatement?.(sql);
        return wrapError(() => run(database.prepare(sql)));
      }
      return {
        async execute(script) {
          driver.onStatement?.(script);
          wrapError(() => database.exec(script));
        },
        async run(sql, parameters = []) {
          runStatement(sql, (statement) => statement.run(parameters));
        },
        query: async <Row>(sql: string, parameters: readonly unknown[] = []) =>
          runStatement(sql, (statement) => Array.from(statement.all(parameters), copyRow<Row>)),
        async close() {
          database.close();
        },
      };
    },
  };
  return driver;
}

// better-sqlite3 creates rows and errors outside Jest's context, where `instanceof` rejects them.
function copyRow<Row>(row: unknown): Row {
  return { ...(row as object) } as Row;
}

function wrapError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}
