import { ensureString } from 'ensure-string';
import type { FileAdapter, FileReference } from '@/adapters/types';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';

export const BYTES_PER_MB = 1_000_000;

/** Leaves room for the extension within the 255 bytes that file systems allow a name. */
const MAX_FILE_STEM_LENGTH = 60;

/** Reads a whole file as text. A file over `maxSizeMb` is refused before any of it is read. */
export async function readTextFile(
  files: FileAdapter,
  file: FileReference,
  maxSizeMb: number,
): Promise<string> {
  if (file.sizeBytes > maxSizeMb * BYTES_PER_MB) {
    throw new UnsupportedFileError(`This file is larger than the limit of ${maxSizeMb} MB.`);
  }
  return ensureString(await files.readBytes(file, 0, file.sizeBytes));
}

interface TextFile {
  /** The name without its extension. It may be the rider's text; unsafe characters are removed. */
  stem: string;
  extension: string;
  mimeType: string;
  text: string;
}

/** Opens the share sheet for `textFile`. The next launch deletes the temporary copy. */
export async function shareTextFile(files: FileAdapter, textFile: TextFile): Promise<void> {
  const safeStem = textFile.stem.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  const shortStem = [...safeStem].slice(0, MAX_FILE_STEM_LENGTH).join('');
  const file = await files.createTemporaryFile(`${shortStem || 'Waywiser'}.${textFile.extension}`);
  await files.appendText(file, textFile.text);
  await files.shareFile(file, textFile.mimeType);
}
