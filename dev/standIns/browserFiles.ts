import { getDocumentAsync } from 'expo-document-picker';
import type { FileAdapter, FileReference } from '@/adapters/types';

/** Keeps temporary files as blobs, and shares a file by downloading it. */
export function createBrowserFiles(): FileAdapter {
  const filesByUri = new Map<string, File>();
  let fileCount = 0;

  function addFile(file: File): FileReference {
    const uri = `file:///temporary/${++fileCount}`;
    filesByUri.set(uri, file);
    return { uri, name: file.name, sizeBytes: file.size };
  }

  function getFile(uri: string): File {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No temporary file at ${uri}`);
    return file;
  }

  return {
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, base64: false });
      return (assets ?? []).flatMap(({ file }) => (file ? [addFile(file)] : []));
    },
    resolveUri: async (uri) => ({ uri, name: getFile(uri).name, sizeBytes: getFile(uri).size }),
    async readBytes({ uri }, offsetBytes, lengthBytes) {
      const slice = getFile(uri).slice(offsetBytes, offsetBytes + lengthBytes);
      return new Uint8Array(await slice.arrayBuffer());
    },
    createTemporaryFile: async (name) => addFile(new File([], name)),
    async appendText({ uri, name }, text) {
      filesByUri.set(uri, new File([getFile(uri), text], name));
    },
    async shareFile({ uri, name }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(getFile(uri));
      link.download = name;
      link.click();
    },
    async deleteTemporaryFile({ uri }) {
      filesByUri.delete(uri);
    },
    deleteAllTemporaryFiles: async () => filesByUri.clear(),
    async getFreeSpaceBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
