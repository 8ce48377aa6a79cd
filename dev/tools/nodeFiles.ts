import { appendFile, mkdir, open, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FileAdapter, FileReference } from '@/adapters/types';

async function resolvePath(filePath: string): Promise<FileReference> {
  return { uri: filePath, name: path.basename(filePath), sizeBytes: (await stat(filePath)).size };
}

/** A file adapter for command-line tools: a URI is a path, and there is no picker or share sheet. */
export function createNodeFiles(): FileAdapter {
  const temporaryDirectory = path.join(tmpdir(), `waywiser-${process.pid}`);

  return {
    pickFiles: async () => [],
    resolveUri: resolvePath,
    async readBytes(file, offsetBytes, lengthBytes) {
      const handle = await open(file.uri);
      try {
        const bytes = new Uint8Array(lengthBytes);
        const { bytesRead } = await handle.read(bytes, 0, lengthBytes, offsetBytes);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    async createTemporaryFile(name) {
      const filePath = path.join(temporaryDirectory, name);
      await mkdir(temporaryDirectory, { recursive: true });
      await writeFile(filePath, '');
      return resolvePath(filePath);
    },
    appendText: (file, text) => appendFile(file.uri, text),
    shareFile: async () => undefined,
    async deleteTemporaryFile(file) {
      if (path.dirname(file.uri) === temporaryDirectory) await rm(file.uri, { force: true });
    },
    deleteAllTemporaryFiles: () => rm(temporaryDirectory, { recursive: true, force: true }),
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await statfs(tmpdir());
      return bavail * bsize;
    },
  };
}
