import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import type { FileAdapter, FileReference } from './types';

const EXPORT_DIRECTORY_NAME = 'Exports';
const IMPORT_DIRECTORY_NAME = 'Imports';
/** Where iOS puts its copy for "Open with", within Documents. */
const INBOX_DIRECTORY_NAME = 'Inbox';

/** Above the GPX and fuel log limits: a larger file is a long backup, or will be refused. */
const MAX_COPY_SIZE_MB = 50;
const MAX_COPY_SIZE_BYTES = MAX_COPY_SIZE_MB * 1_000_000;

/** A link can put any URI into a route parameter, so only these are ever deleted by URI. */
const temporaryUris = new Set<string>();
let isPickerOpen = false;

function isContentUri(uri: string): boolean {
  return uri.startsWith('content:');
}

/** A `content:` URI may end in `volume:name`, or in an identifier without any name. */
function getSharedFileName(source: File): string {
  const name = source.name.slice(source.name.lastIndexOf(':') + 1);
  return /\.\w+$/.test(name) ? name : 'Shared file';
}

/** The name is generated because a content provider's display name can contain `../`. */
function createImportDestination(): File {
  const directory = new Directory(Paths.cache, IMPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, randomUUID());
}

/** Keeps the file that "Open with" is handing over: iOS copies it before the app starts. */
function deleteStaleInboxFiles(): void {
  const inbox = new Directory(Paths.document, INBOX_DIRECTORY_NAME);
  if (!inbox.exists) return;
  const launchUrl = getLinkingURL();
  const openedName = launchUrl?.startsWith('file:') ? Paths.basename(launchUrl) : null;
  for (const entry of inbox.list()) {
    if (entry.name !== openedName) entry.delete();
  }
}

function registerTemporaryFile(file: File, name: string): FileReference {
  temporaryUris.add(file.uri);
  return { uri: file.uri, name, sizeBytes: file.size };
}

/** A content provider may offer only a stream, which has no size and cannot be read by offset. */
async function copyToCache(source: File, name: string): Promise<FileReference> {
  const copy = createImportDestination();
  await source.copy(copy);
  return registerTemporaryFile(copy, name);
}

async function resolveAsset({ uri, name, size }: DocumentPickerAsset): Promise<FileReference> {
  // The iOS picker always returns a copy of its own.
  if (!isContentUri(uri)) return registerTemporaryFile(new File(uri), name);
  // Read in place, a video picked by mistake is refused from its first bytes.
  if (size && size > MAX_COPY_SIZE_BYTES) return { uri, name, sizeBytes: size };
  return copyToCache(new File(uri), name);
}

async function resolveContentUri(uri: string): Promise<FileReference> {
  const source = new File(uri);
  // Unlike the picker's URIs, those of other apps cannot be opened in place.
  if (source.size > MAX_COPY_SIZE_BYTES) {
    throw new UnsupportedFileError(
      `Another app can pass on files of up to ${MAX_COPY_SIZE_MB} MB. To import a larger backup, choose it here.`,
    );
  }
  return copyToCache(source, getSharedFileName(source));
}

async function resolveFileUri(uri: string): Promise<FileReference> {
  const { name, size } = new File(uri);
  // iOS spells the same path with and without `/private`, so the Inbox is searched by name.
  const inboxFile = new File(Paths.document, INBOX_DIRECTORY_NAME, name);
  if (!inboxFile.exists) return { uri, name, sizeBytes: size };
  // iCloud backs up the Inbox, but not the cache.
  const destination = createImportDestination();
  await inboxFile.move(destination);
  return registerTemporaryFile(destination, name);
}

export const expoFiles: FileAdapter = {
  async pickFiles() {
    // The native module rejects a second call; it counts as cancelled instead.
    if (isPickerOpen) return [];
    isPickerOpen = true;
    try {
      const { assets } = await getDocumentAsync({
        // A MIME filter would disable valid GPX files, so files are recognised by their content.
        type: '*/*',
        multiple: true,
        // The picker would copy a file of any size, on the UI thread.
        copyToCacheDirectory: false,
      });
      return await Promise.all((assets ?? []).map(resolveAsset));
    } finally {
      isPickerOpen = false;
    }
  },

  resolveUri: (uri) => (isContentUri(uri) ? resolveContentUri(uri) : resolveFileUri(uri)),

  async readBytes(file, offsetBytes, lengthBytes) {
    const handle = new File(file.uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offsetBytes;
      return handle.readBytes(lengthBytes);
    } finally {
      handle.close();
    }
  },

  async createTemporaryFile(name) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    return registerTemporaryFile(file, name);
  },

  appendText: async (file, text) => new File(file.uri).write(text, { append: true }),

  shareFile: (file, mimeType) => shareAsync(file.uri, { mimeType }),

  async deleteTemporaryFile({ uri }) {
    if (!temporaryUris.delete(uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteAllTemporaryFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, IMPORT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    deleteStaleInboxFiles();
  },

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
