import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { createDatabase } from './database';
import { NewerSchemaError } from './migrations';

async function createCounterDatabase() {
  const database = createDatabase(openInMemorySqlDriver);
  await database.write((sql) => sql.execute('CREATE TABLE numbers (value INTEGER)'));
  return database;
}

const insertNumber = (sql, value) => sql.run('INSERT INTO numbers VALUES (?)', [value]);
const listNumbers = (sql) => sql.getAll('SELECT value FROM numbers');

test('a failed write is rolled back without affecting an overlapping write', async () => {
  const database = await createCounterDatabase();

  await Promise.allSettled([
    database.write(async (sql) => {
      await insertNumber(sql, 1);
      throw new Error('Injected failure');
    }),
    database.write((sql) => insertNumber(sql, 2)),
  ]);

  expect(await database.read(listNumbers)).toEqual([{ value: 2 }]);
});

test('foreign keys are enforced', async () => {
  const database = createDatabase(openInMemorySqlDriver);
  const insertOrphan = (sql) =>
    sql.run("INSERT INTO maintenanceRecords VALUES ('a', 'missing', '2027-01-01', 0, NULL, NULL)");

  await expect(database.write(insertOrphan)).rejects.toThrow('FOREIGN KEY');
});

test('a newer schema is refused and left as it is', async () => {
  const driver = await openInMemorySqlDriver();
  await driver.execute('PRAGMA user_version = 99');

  await expect(createDatabase(async () => driver).read(listNumbers)).rejects.toThrow(
    NewerSchemaError,
  );
  expect(await driver.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('the next operation tries again after a failed open', async () => {
  const openSqlDriver = jest.fn(openInMemorySqlDriver).mockRejectedValueOnce(new Error('Locked'));
  const database = createDatabase(openSqlDriver);
  const listVehicles = (sql) => sql.getAll('SELECT id FROM vehicles');
  await database.read(listVehicles).catch(() => undefined);

  expect(await database.read(listVehicles)).toEqual([]);
});
