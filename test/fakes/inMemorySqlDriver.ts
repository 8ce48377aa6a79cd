import initSqlJs from 'sql.js';
import type { SqlDriver, SqlValue } from '@/adapters/types';

const sqlJs = initSqlJs();

/** Opens an empty SQLite database that lives in memory. */
export async function openInMemorySqlDriver(): Promise<SqlDriver> {
  const database = new (await sqlJs).Database();

  return {
    async execute(statements) {
      database.run(statements);
    },
    async run(statement, parameters = []) {
      database.run(statement, parameters);
    },
    async getAll<Row>(statement: string, parameters: SqlValue[] = []) {
      const preparedStatement = database.prepare(statement, parameters);
      try {
        const columns = preparedStatement.getColumnNames();
        const rows: Row[] = [];
        while (preparedStatement.step()) {
          const values = preparedStatement.get();
          const row: Record<string, unknown> = {};
          for (let index = 0; index < columns.length; index++) row[columns[index]] = values[index];
          rows.push(row as Row);
        }
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
  };
}
