import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import type { IsoDateTime } from '@/lib/models';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import {
  BACKUP_VERSION,
  type BackupRecord,
  type Collection,
  COLLECTIONS,
  dateOrTimeSchema,
  RECORD_NAMES,
  RECORD_SCHEMAS,
  REQUIRED_COLLECTIONS,
} from './backupFormat';
import { createJsonScanner, JsonScanError } from './jsonScanner';

/** Bounds the memory that one record takes; a route of 50,000 points is about 2 MB. */
const MAX_RECORD_SIZE_MB = 32;
const MAX_RECORD_LENGTH = MAX_RECORD_SIZE_MB * 1_000_000;

const NOT_A_BACKUP_MESSAGE = 'This JSON file is not a Waywiser backup.';

const SCAN_MESSAGES: Record<JsonScanError['reason'], string> = {
  notAnObject: NOT_A_BACKUP_MESSAGE,
  syntax: 'This backup is damaged: it is not valid JSON.',
  truncated: 'This backup is cut short. Copy or download the whole file again.',
  valueTooLong: `One record in this backup is larger than the limit of ${MAX_RECORD_SIZE_MB} MB.`,
};

/** Receives validated records in file order. A collection without a handler is not validated. */
export type RecordHandlers = { [Key in Collection]?: (record: BackupRecord<Key>) => void };

export interface BackupHeader {
  exportedAt: IsoDateTime;
  /** Undefined if the file has none. */
  settings: unknown;
}

export interface BackupParser {
  /** Throws `UnsupportedFileError`, as does `end`. */
  write(bytes: Uint8Array): void;
  end(): BackupHeader;
}

export function createDamageError(cause: string): UnsupportedFileError {
  return new UnsupportedFileError(`This backup is damaged: ${cause}.`);
}

function assertSupportedVersion(version: unknown): void {
  if (typeof version !== 'number') throw new UnsupportedFileError(NOT_A_BACKUP_MESSAGE);
  if (version === BACKUP_VERSION) return;
  throw new UnsupportedFileError(
    `This backup is version ${version}, and this Waywiser reads version ${BACKUP_VERSION}. Look for an update of the app.`,
  );
}

/** Reads a backup from chunks of bytes, whatever its whitespace and key order. */
export function createBackupParser(handlers: RecordHandlers): BackupParser {
  const scanner = createJsonScanner({ onValue, onArrayStart, onElement }, MAX_RECORD_LENGTH);
  const valuesByKey = new Map<string, unknown>();
  let decoder: TextDecoder | undefined;
  let collection: Collection | undefined;
  let recordNumber = 0;
  /** Deferred until `version` is known, because another version may have other schemas. */
  let damageCause: string | undefined;

  function reportDamage(cause: string): void {
    damageCause ??= cause;
    if (valuesByKey.has('version')) throw createDamageError(damageCause);
  }

  function onValue(key: string, value: unknown): void {
    if (key === 'version') assertSupportedVersion(value);
    if (valuesByKey.has(key)) reportDamage(`“${key}” appears twice`);
    valuesByKey.set(key, value);
  }

  function onArrayStart(key: string): void {
    onValue(key, []);
    collection = COLLECTIONS.find((candidate) => candidate === key);
    recordNumber = 0;
  }

  function onElement(element: unknown): void {
    if (collection === undefined || damageCause !== undefined) return;
    const handleRecord = handlers[collection] as ((record: unknown) => void) | undefined;
    if (handleRecord === undefined) return;
    recordNumber++;
    const result = RECORD_SCHEMAS[collection].safeParse(element);
    if (result.success) return handleRecord(result.data);
    const recordName = `${RECORD_NAMES[collection]} ${recordNumber}`;
    const [field] = result.error.issues[0].path;
    reportDamage(
      field ? `${recordName} has no valid “${String(field)}”` : `${recordName} is not a record`,
    );
  }

  /** Without `bytes`, flushes the decoder. */
  function decode(bytes?: Uint8Array): string {
    decoder ??= new TextDecoder((bytes && getBOMEncoding(bytes)) ?? 'utf-8', { fatal: true });
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new UnsupportedFileError(
        'This backup is damaged, or was saved again in an encoding other than UTF-8.',
      );
    }
  }

  function runScanner(scan: () => void): void {
    try {
      scan();
    } catch (error) {
      throw error instanceof JsonScanError
        ? new UnsupportedFileError(SCAN_MESSAGES[error.reason])
        : error;
    }
  }

  function end(): BackupHeader {
    runScanner(scanner.end);
    decode();
    assertSupportedVersion(valuesByKey.get('version'));
    if (damageCause !== undefined) throw createDamageError(damageCause);
    for (const key of COLLECTIONS) {
      const value = valuesByKey.get(key) ?? (REQUIRED_COLLECTIONS.includes(key) ? null : []);
      if (!Array.isArray(value)) throw createDamageError(`it has no list of “${key}”`);
    }
    const exportedAt = dateOrTimeSchema.safeParse(valuesByKey.get('exportedAt'));
    if (!exportedAt.success) throw createDamageError('it has no valid “exportedAt”');
    return { exportedAt: exportedAt.data, settings: valuesByKey.get('settings') ?? undefined };
  }

  return { write: (bytes) => runScanner(() => scanner.write(decode(bytes))), end };
}
