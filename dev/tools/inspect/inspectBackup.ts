import type { FileAdapter, FileReference } from '@/adapters/types';
import { REQUIRED_COLLECTIONS } from '@/lib/backup/backupFormat';
import { createServices } from '@/services/createServices';
import { importBackup, previewBackup } from '@/services/dataImporter/dataImporter';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';

/** Imports a backup into an empty in-memory database, and counts what it added. */
export async function inspectBackup(
  files: FileAdapter,
  file: FileReference,
): Promise<{ kind: 'backup'; counts: Record<string, number> }> {
  const services = createServices({ ...createFakeAdapters(), files });
  const { newCounts } = await importBackup(services, await previewBackup(services, file));
  const counts = Object.fromEntries(REQUIRED_COLLECTIONS.map((key) => [key, newCounts[key]]));
  return { kind: 'backup', counts };
}
