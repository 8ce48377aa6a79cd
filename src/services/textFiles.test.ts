import { createFakeFiles } from '@test/fakes/fakeFiles';
import { readTextFile, shareTextFile } from './textFiles';

test('a UTF-16 file is read as text', async () => {
  const files = createFakeFiles();
  const file = files.addFile('log.csv', Buffer.from('\ufeffTénéré', 'utf16le'));

  expect(await readTextFile(files, file, 1)).toBe('Ténéré');
});

test('a file over the limit is refused with the limit named', async () => {
  const files = createFakeFiles();
  const file = { ...files.addFile('big.gpx', ''), sizeBytes: 25_000_001 };

  await expect(readTextFile(files, file, 25)).rejects.toThrow('25 MB');
});

test('path characters are removed from a shared file name', async () => {
  const files = createFakeFiles();

  await shareTextFile(files, { stem: '../A/B: é', extension: 'gpx', mimeType: 'x/y', text: '' });

  expect(files.sharedFiles[0].name).toBe('A B é.gpx');
});
