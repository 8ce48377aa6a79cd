import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { expoFiles } from './expoFiles';

// jest-expo supplies expo-file-system's own in-memory native module.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT_URI = 'content://provider/document/primary%3ACoast%20road.gpx';
const LARGE_SIZE_BYTES = 4_000_000_000;

function writeFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write('0123456789');
  return file;
}

function selectInPicker(asset) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Picked.gpx', ...asset }] });
}

async function readText(file, offsetBytes = 0, lengthBytes = 100) {
  return new TextDecoder().decode(await expoFiles.readBytes(file, offsetBytes, lengthBytes));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  await expoFiles.deleteAllTemporaryFiles();
});

describe('pickFiles', () => {
  it('offers every type, and keeps the picker from copying', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await expoFiles.pickFiles()).toEqual([]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it('copies a content URI of unknown size, and measures the copy', async () => {
    selectInPicker({ uri: writeFile(CONTENT_URI).uri, size: null });
    expect(await expoFiles.pickFiles()).toEqual([
      { uri: expect.stringContaining(Paths.cache.uri), name: 'Picked.gpx', sizeBytes: 10 },
    ]);
  });

  it('does not copy a large file', async () => {
    selectInPicker({ uri: CONTENT_URI, size: LARGE_SIZE_BYTES });
    expect(await expoFiles.pickFiles()).toEqual([
      { uri: CONTENT_URI, name: 'Picked.gpx', sizeBytes: LARGE_SIZE_BYTES },
    ]);
  });

  it('treats a call while the picker is open as cancelled', async () => {
    selectInPicker({ uri: writeFile(CONTENT_URI).uri });
    const results = await Promise.all([expoFiles.pickFiles(), expoFiles.pickFiles()]);
    expect(results.map((result) => result.length)).toEqual([1, 0]);
    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the picker again after a failure', async () => {
    selectInPicker({ uri: writeFile(CONTENT_URI).uri });
    getDocumentAsync.mockRejectedValueOnce(new Error('no Activity'));
    await expect(expoFiles.pickFiles()).rejects.toThrow('no Activity');
    expect(await expoFiles.pickFiles()).toHaveLength(1);
  });
});

describe('resolveUri', () => {
  it('makes a content URI readable in chunks, from a copy', async () => {
    const file = await expoFiles.resolveUri(writeFile(CONTENT_URI).uri);
    expect(file).toMatchObject({ uri: expect.stringContaining(Paths.cache.uri), sizeBytes: 10 });
    expect(await readText(file, 0, 4)).toBe('0123');
    expect(await readText(file, 8, 4)).toBe('89');
    expect(await readText(file, 10, 4)).toBe('');
  });

  it.each([
    [CONTENT_URI, 'Coast road.gpx'],
    ['content://provider/document/primary%3ADownload%2FHills.gpx', 'Hills.gpx'],
    ['content://media/external/downloads/1042', 'Shared file'],
  ])('names %s %s', async (uri, expectedName) => {
    expect((await expoFiles.resolveUri(writeFile(uri).uri)).name).toBe(expectedName);
  });

  it('refuses a large content URI without copying it', async () => {
    const { uri } = writeFile(CONTENT_URI);
    jest
      .spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get')
      .mockReturnValue(LARGE_SIZE_BYTES);
    await expect(expoFiles.resolveUri(uri)).rejects.toThrow(UnsupportedFileError);
    expect(new Directory(Paths.cache, 'Imports').exists).toBe(false);
  });

  it('moves a file out of the Inbox, given its /private path', async () => {
    const inboxFile = writeFile(Paths.document, 'Inbox', 'Coast road.gpx');
    const file = await expoFiles.resolveUri(inboxFile.uri.replace('file:///', 'file:///private/'));
    expect(file).toMatchObject({ name: 'Coast road.gpx', sizeBytes: 10 });
    expect(await readText(file)).toBe('0123456789');
    expect(inboxFile.exists).toBe(false);
  });
});

describe('exports', () => {
  it('replaces a file of the same name, and appends text', async () => {
    await expoFiles.appendText(await expoFiles.createTemporaryFile('My ride.gpx'), 'old');
    const file = await expoFiles.createTemporaryFile('My ride.gpx');
    await expoFiles.appendText(file, 'Café ');
    await expoFiles.appendText(file, 'stop');
    expect(await readText(file)).toBe('Café stop');
  });

  it('shares with the MIME type', async () => {
    const file = await expoFiles.createTemporaryFile('Fuel.csv');
    await expoFiles.shareFile(file, 'text/csv');
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes the copy and keeps the original', async () => {
    const original = writeFile(CONTENT_URI);
    const copy = await expoFiles.resolveUri(original.uri);
    await expoFiles.deleteTemporaryFile(copy);
    expect([new File(copy.uri).exists, original.exists]).toEqual([false, true]);
  });

  it('deletes the copy that the iOS picker made', async () => {
    const copy = writeFile('file:///mock/tmp/app.waywiser-Inbox/Picked.gpx');
    selectInPicker({ uri: copy.uri, size: 10 });
    await expoFiles.deleteTemporaryFile((await expoFiles.pickFiles())[0]);
    expect(copy.exists).toBe(false);
  });

  it('keeps a large file that was read in place', async () => {
    const original = writeFile(CONTENT_URI);
    selectInPicker({ uri: original.uri, size: LARGE_SIZE_BYTES });
    await expoFiles.deleteTemporaryFile((await expoFiles.pickFiles())[0]);
    expect(original.exists).toBe(true);
  });

  it('keeps the database when a URI leads to it through the export directory', async () => {
    const database = writeFile(Paths.document, 'SQLite', 'waywiser.db');
    const uri = `${Paths.cache.uri}Exports/../../document/SQLite/waywiser.db`;
    await expoFiles.deleteTemporaryFile(await expoFiles.resolveUri(uri));
    expect(database.exists).toBe(true);
  });
});

describe('deleteAllTemporaryFiles', () => {
  it('deletes exports and copies', async () => {
    const leftovers = [
      await expoFiles.createTemporaryFile('Backup.json'),
      await expoFiles.resolveUri(writeFile(CONTENT_URI).uri),
    ];
    await expoFiles.deleteAllTemporaryFiles();
    expect(leftovers.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
  });

  it('keeps only the Inbox file that launched the app', async () => {
    const staleFile = writeFile(Paths.document, 'Inbox', 'Old.gpx');
    const openedFile = writeFile(Paths.document, 'Inbox', 'Coast road.gpx');
    getLinkingURL.mockReturnValue(openedFile.uri.replace('file:///', 'file:///private/'));
    await expoFiles.deleteAllTemporaryFiles();
    expect([staleFile.exists, openedFile.exists]).toEqual([false, true]);
  });
});
