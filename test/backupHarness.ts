import { COLLECTIONS } from '@/lib/backup/backupFormat';
import { createServices, type Services } from '@/services/createServices';
import { importBackup, previewBackup } from '@/services/dataImporter/dataImporter';
import type { TransferOptions } from '@/services/dataTransfer';
import { createFakeAdapters, type FakeAdapters } from './fakes/fakeAdapters';

/** Services on an empty database, with shortcuts that import a backup given as text or a value. */
export function createBackupHarness(overrides: Partial<FakeAdapters> = {}) {
  const adapters = createFakeAdapters(overrides);
  const services = createServices(adapters);

  function previewContent(content: string | object, options?: TransferOptions) {
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    return previewBackup(services, adapters.files.addFile('backup.json', text), options);
  }

  async function importContent(content: string | object, options?: TransferOptions) {
    return importBackup(services, await previewContent(content), options);
  }

  return { services, files: adapters.files, previewContent, importContent };
}

/** Returns every column of every row that a backup covers. */
export function dumpDatabase({ database }: Pick<Services, 'database'>) {
  return database.read(async (sql) => {
    const rowsByTable: Record<string, Record<string, unknown>[]> = {};
    for (const table of COLLECTIONS)
      rowsByTable[table] = await sql.getAll(`SELECT * FROM ${table}`);
    return rowsByTable;
  });
}
