import { UnsupportedFileError } from '@/lib/unsupportedFileError';

export type FileKind = 'backup' | 'gpx' | 'fuelLog';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** Control characters that no text file holds. */
const BINARY_CHARACTER = /[\x00-\x06\x0e-\x19]/;
const PRINTABLE_ASCII_CHARACTER = /[!-~]/;
const CSV_DELIMITER = /[,;\t|]/;

/**
 * Chooses the reader for a file from the text at its start. The reader names the cause if the file
 * turns out to be other JSON, XML or CSV.
 */
export function detectFileKind(headText: string): FileKind {
  if (headText.trim() === '') {
    throw new UnsupportedFileError('This file is empty. Export or download it again.');
  }
  if (headText.startsWith(ZIP_SIGNATURE)) {
    throw new UnsupportedFileError(
      'This is a zip file or a spreadsheet. Unzip it, or save it as CSV, then choose the file that you get.',
    );
  }
  if (!BINARY_CHARACTER.test(headText)) {
    const firstCharacter = PRINTABLE_ASCII_CHARACTER.exec(headText)?.[0];
    if (firstCharacter === '{' || firstCharacter === '[') return 'backup';
    if (firstCharacter === '<') return 'gpx';
    if (CSV_DELIMITER.test(headText)) return 'fuelLog';
  }
  throw new UnsupportedFileError(
    'This is not a Waywiser backup, a GPX file or a fuel log in CSV format.',
  );
}

/** Returns the one kind of the files that were picked together; only GPX files come in groups. */
export function getCommonFileKind(kinds: readonly FileKind[]): FileKind {
  if (kinds.some((kind) => kind !== kinds[0])) {
    throw new UnsupportedFileError(
      'These files are of different kinds. Choose one backup, one fuel log, or GPX files only.',
    );
  }
  if (kinds.length > 1 && kinds[0] !== 'gpx') {
    const noun = kinds[0] === 'backup' ? 'backup' : 'fuel log';
    throw new UnsupportedFileError(`Choose one ${noun} at a time.`);
  }
  return kinds[0];
}
