import { Buffer } from 'node:buffer';
import type { FileAdapter, FileReference } from '@/adapters/types';

export interface FakeFiles extends FileAdapter {
  /** What the picker returns; empty stands for a cancelled picker. */
  pickedFiles: FileReference[];
  sharedFiles: { name: string; mimeType: string; text: string }[];
  freeSpaceBytes: number;
  /** Stores a copy in the app's temporary directory, as the picker does. */
  addFile(name: string, content: string | Uint8Array): FileReference;
  getTemporaryFileCount(): number;
}

export function createFakeFiles(): FakeFiles {
  const chunksByUri = new Map<string, Buffer[]>();

  function getChunks(uri: string): Buffer[] {
    const chunks = chunksByUri.get(uri);
    if (!chunks) throw new Error(`No file at ${uri}`);
    return chunks;
  }

  function getContent(uri: string): Buffer {
    const chunks = getChunks(uri);
    if (chunks.length !== 1) chunksByUri.set(uri, [Buffer.concat(chunks)]);
    return getChunks(uri)[0];
  }

  const files: FakeFiles = {
    pickedFiles: [],
    sharedFiles: [],
    freeSpaceBytes: 64e9,
    addFile(name, content) {
      const uri = `file:///temporary/${name}`;
      chunksByUri.set(uri, [Buffer.from(content)]);
      return { uri, name, sizeBytes: getContent(uri).length };
    },
    getTemporaryFileCount: () => chunksByUri.size,
    pickFiles: async () => files.pickedFiles,
    resolveUri: async (uri) => ({
      uri,
      name: uri.slice(uri.lastIndexOf('/') + 1),
      sizeBytes: getContent(uri).length,
    }),
    readBytes: async (file, offsetBytes, lengthBytes) =>
      new Uint8Array(getContent(file.uri).subarray(offsetBytes, offsetBytes + lengthBytes)),
    createTemporaryFile: async (name) => files.addFile(name, ''),
    async appendText(file, text) {
      getChunks(file.uri).push(Buffer.from(text));
    },
    async shareFile({ uri, name }, mimeType) {
      files.sharedFiles.push({ name, mimeType, text: getContent(uri).toString() });
    },
    async deleteTemporaryFile(file) {
      chunksByUri.delete(file.uri);
    },
    deleteAllTemporaryFiles: async () => chunksByUri.clear(),
    getFreeSpaceBytes: async () => files.freeSpaceBytes,
  };
  return files;
}
