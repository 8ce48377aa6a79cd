import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileAdapter } from './types';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** Where exports, the picker's copies and iOS's "Open with" copies are written. */
function getTemporaryDirectories(): Directory[] {
  return [
    new Directory(Paths.cache, EXPORT_DIRECTORY_NAME),
    new Directory(Paths.cache, 'DocumentPicker'),
    new Directory(Paths.document, 'Inbox'),
  ];
}

export const expoFiles: FileAdapter = {
  async pickFiles() {
    // A MIME filter would disable valid GPX files, so files are recognised by their content.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name, sizeBytes: new File(uri).size }));
  },

  async resolveUri(uri) {
    const { name, size } = new File(uri);
    return { uri, name, sizeBytes: size };
  },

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
    return { uri: file.uri, name, sizeBytes: 0 };
  },

  appendText: async (file, text) => new File(file.uri).write(text, { append: true }),

  shareFile: (file, mimeType) => shareAsync(file.uri, { mimeType }),

  async deleteTemporaryFile({ uri }) {
    const file = new File(uri);
    const isTemporary = getTemporaryDirectories().some((directory) =>
      uri.startsWith(directory.uri),
    );
    if (isTemporary && file.exists) file.delete();
  },

  async deleteAllTemporaryFiles() {
    for (const directory of getTemporaryDirectories()) {
      if (directory.exists) directory.delete();
    }
  },

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
