import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/types/dependencies';

/** Adapts a sql.js database to `SqlDatabase`. `onCommit` runs after each write outside a transaction. */
export function adaptSqlJsDatabase(database: Database, onCommit: () => void = () => undefined): SqlDatabase {
  let isInTransaction = false;

  function notifyCommit(): void {
    if (!isInTransaction) {
      onCommit();
    }
  }

  return {
    async execAsync(source) {
      database.exec(source);
      notifyCommit();
    },

    async runAsync(source, params) {
      database.run(source, params);
      notifyCommit();
    },

    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = database.prepare(source, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async withTransactionAsync(task) {
      database.exec('BEGIN');
      isInTransaction = true;
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
      }
      notifyCommit();
    },

    // The sql.js database stands for the file, which outlives its handle.
    closeAsync: async () => undefined,
  };
}
