import { ensureString } from 'ensure-string';
import type { FileAdapter, FileReference } from '@/adapters/types';
import { detectFileKind, type FileKind, getCommonFileKind } from '@/lib/backup/fileKind';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';

/** Enough to get past a byte order mark, blank lines and a spreadsheet's title rows. */
const HEAD_SIZE_BYTES = 16 * 1024;

async function recognizeFile(files: FileAdapter, file: FileReference): Promise<FileKind> {
  const headText = ensureString(await files.readBytes(file, 0, HEAD_SIZE_BYTES));
  // JSON may start with any amount of whitespace.
  if (headText.trim() === '' && file.sizeBytes > HEAD_SIZE_BYTES) return 'backup';
  return detectFileKind(headText);
}

/**
 * Returns the kind of files that are imported together, or throws `UnsupportedFileError`. Beside
 * GPX files, an unrecognised file is tolerated: the GPX preview lists it as unsupported.
 */
export async function recognizeFiles(
  files: FileAdapter,
  pickedFiles: readonly FileReference[],
): Promise<FileKind> {
  const kinds: FileKind[] = [];
  let firstRefusal: string | undefined;
  for (const file of pickedFiles) {
    try {
      kinds.push(await recognizeFile(files, file));
    } catch (error) {
      if (!(error instanceof UnsupportedFileError) || pickedFiles.length === 1) throw error;
      firstRefusal ??= `${file.name}: ${error.message}`;
    }
  }
  if (firstRefusal && !kinds.includes('gpx')) throw new UnsupportedFileError(firstRefusal);
  return getCommonFileKind(kinds);
}
