import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlDriver } from './expoSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = { runAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => openDatabaseAsync.mockResolvedValue(database));

it('opens a connection of its own in the default directory, which backups exclude', async () => {
  await openExpoSqlDriver('rides.db');
  expect(openDatabaseAsync.mock.lastCall).toEqual(['rides.db', { useNewConnection: true }]);
});

test('run passes its parameters on', async () => {
  const sql = await openExpoSqlDriver('rides.db');
  await sql.run('DELETE FROM rides WHERE id = ?', ['a']);
  expect(database.runAsync).toHaveBeenCalledWith('DELETE FROM rides WHERE id = ?', ['a']);
});

it('binds an empty list, not undefined, to a query without parameters', async () => {
  const sql = await openExpoSqlDriver('rides.db');
  await sql.getAll('SELECT 1');
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT 1', []);
});
