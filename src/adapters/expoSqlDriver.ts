import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from './types';

export async function openExpoSqlDriver(fileName: string): Promise<SqlDriver> {
  // Android shares one native handle among default connections, and closes it with any of them.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    execute: (statements) => database.execAsync(statements),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    getAll: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}
