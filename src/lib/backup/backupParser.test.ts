import { Buffer } from 'node:buffer';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { buildBackup, buildBackupPoint, buildBackupTask } from '@test/builders/backups';
import { buildRide, buildVehicle } from '@test/builders/records';
import { mapCollections } from './backupFormat';
import { createBackupParser } from './backupParser';

function parseBytes(bytes: Uint8Array, chunkSize = 65_536) {
  const records = mapCollections((): unknown[] => []);
  const parser = createBackupParser(
    mapCollections((collection) => (record: unknown) => records[collection].push(record)),
  );
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    parser.write(bytes.subarray(offset, offset + chunkSize));
  }
  return { ...parser.end(), ...records };
}

const parseText = (text: string) => parseBytes(Buffer.from(text));
const parseObject = (value: unknown) => parseText(JSON.stringify(value));

test('decodes characters whose bytes are in different chunks', () => {
  const vehicles = [buildVehicle({ name: 'Ténéré 🏍️' })];
  const bytes = Buffer.from(JSON.stringify(buildBackup({ vehicles })));
  expect(parseBytes(bytes, 1).vehicles).toEqual(vehicles);
});

test('ignores a byte order mark, indentation and Windows line ends', () => {
  const text = `\ufeff${JSON.stringify(buildBackup(), null, 4).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseText(text)).toEqual(parseObject(buildBackup()));
});

test('reads UTF-16 with a byte order mark, as PowerShell and Notepad save it', () => {
  const bytes = Buffer.from(`\ufeff${JSON.stringify(buildBackup())}`, 'utf16le');
  expect(parseBytes(bytes, 7)).toEqual(parseObject(buildBackup()));
});

test('ignores unknown members and fields', () => {
  const backup = buildBackup({ photos: [1], rides: [{ ...buildRide(), weather: 'rain' }] });
  expect(parseObject(backup).rides).toEqual([buildRide()]);
});

test.each([
  ['an unknown version', { version: 2 }, 'This backup is version 2'],
  ['no version', { version: undefined }, 'not a Waywiser backup'],
  ['a version that is text', { version: '1.0.0' }, 'not a Waywiser backup'],
  ['no export time', { exportedAt: undefined }, 'no valid “exportedAt”'],
  ['a missing collection', { routes: undefined }, 'no list of “routes”'],
  ['a collection that is no array', { maintenanceTasks: {} }, 'no list of “maintenanceTasks”'],
  ['a record that is no object', { rides: [null] }, 'ride 1 is not a record'],
  [
    'a latitude out of range',
    { trackPoints: [buildBackupPoint(), buildBackupPoint({ lat: 91 })] },
    'track point 2 has no valid “lat”',
  ],
  [
    'a day that does not exist',
    { rides: [buildRide({ startedAt: '2027-02-30T08:00:00Z' })] },
    'ride 1 has no valid “startedAt”',
  ],
  [
    'a service reminder without an interval',
    { maintenanceTasks: [buildBackupTask({ intervalM: null })] },
    'service reminder 1 has no valid “intervalM”',
  ],
])('refuses %s', (_name, overrides, cause) => {
  expect(() => parseObject(buildBackup(overrides))).toThrow(cause);
});

test('names an unknown version, not its records, when the version comes last', () => {
  expect(() => parseObject({ rides: [{ km: 5 }], version: 2 })).toThrow('This backup is version 2');
});

test('names a bad record when the version comes last', () => {
  expect(() => parseObject({ rides: [{ km: 5 }], version: 1 })).toThrow('ride 1 has no valid “id”');
});

test('refuses a collection that appears twice', () => {
  expect(() => parseText('{"version":1,"rides":[],"rides":[]}')).toThrow('“rides” appears twice');
});

test('refuses a JSON array', () => {
  expect(() => parseObject([buildBackup()])).toThrow('not a Waywiser backup');
});

test('names truncation, also within a character', () => {
  const bytes = Buffer.from(JSON.stringify(buildBackup()));
  expect(() => parseBytes(bytes.subarray(0, bytes.indexOf('é') + 1))).toThrow(
    new UnsupportedFileError('This backup is cut short. Copy or download the whole file again.'),
  );
});

test('refuses text that is not UTF-8', () => {
  expect(() => parseBytes(Buffer.from(JSON.stringify(buildBackup()), 'latin1'))).toThrow('UTF-8');
});

test('refuses a record over 32 MB', () => {
  const rides = [buildRide({ note: 'x'.repeat(32_000_000) })];
  expect(() => parseObject(buildBackup({ rides }))).toThrow('limit of 32 MB');
});
