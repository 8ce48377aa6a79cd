import { Buffer } from 'node:buffer';
import { createFakeFiles } from '@test/fakes/fakeFiles';
import { recognizeFiles } from './recognizeFiles';

const BACKUP = '{"version":1}';
const GPX = '<?xml version="1.0"?><gpx></gpx>';
const CSV = 'Date;Odometer;Litres\n';

function recognizeContents(...contents: (string | Uint8Array)[]) {
  const files = createFakeFiles();
  const pickedFiles = contents.map((content, index) => files.addFile(`${index}.dat`, content));
  return recognizeFiles(files, pickedFiles);
}

test.each([
  ['JSON', BACKUP, 'backup'],
  ['JSON after much whitespace', ' '.repeat(100_000) + BACKUP, 'backup'],
  ['XML after a blank line', `\r\n${GPX}`, 'gpx'],
  ['XML in UTF-16', Buffer.from(`\ufeff${GPX}`, 'utf16le'), 'gpx'],
  ['XML whose head ends within a character', `\ufeff<gpx> ${'é'.repeat(20_000)}`, 'gpx'],
  ['CSV', CSV, 'fuelLog'],
])('recognises %s by its content', async (_name, content, expectedKind) => {
  await expect(recognizeContents(content)).resolves.toBe(expectedKind);
});

test('accepts several GPX files', async () => {
  await expect(recognizeContents(GPX, GPX)).resolves.toBe('gpx');
});

test.each([
  ['an empty file', [''], 'This file is empty'],
  ['a zip file', ['PK\x03\x04\x14\x00'], 'Unzip it'],
  ['an image', [Buffer.from('89504e470d0a1a0a00002c', 'hex')], 'not a Waywiser backup, a GPX'],
  ['prose', ['Buy chain oil'], 'not a Waywiser backup, a GPX'],
  ['a mix of kinds', [GPX, CSV], 'different kinds'],
  ['two backups', [BACKUP, BACKUP], 'one backup at a time'],
  ['two fuel logs', [CSV, CSV], 'one fuel log at a time'],
  ['an empty file beside a backup, by name', [BACKUP, ''], '1.dat: This file is empty'],
])('refuses %s', async (_name, contents, cause) => {
  await expect(recognizeContents(...contents)).rejects.toThrow(cause);
});
