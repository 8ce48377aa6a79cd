import { parseTrace } from './parseTrace';

const EXPECTED_FIX = {
  timestampMs: 1_799_000_000_000,
  lat: 47.5,
  lon: -11.25,
  speedMps: null,
  accuracyM: 5,
};

test.each([
  ['a clean file', 'timestampMs,lat,lon,speedMps,accuracyM\n1799000000000,47.5,-11.25,,\n'],
  ['semicolons and decimal commas', 'timestampMs;lat;lon\r\n1799000000000;47,5;-11,25\r\n'],
  [
    'a title row and other letter case',
    'My ride\n\nTIMESTAMP MS,Lat,Lon\n1799000000000,47.5,-11.25',
  ],
])('%s gives the fix', (_name, csvText) => {
  expect(parseTrace(csvText)).toMatchObject([EXPECTED_FIX]);
});

test.each([
  ['timestampMs,lat,lon\n1799000000,47,11', 'is in seconds'],
  ['timestampMs,lat,lon\n1799000000000,north,11', 'Row 1: lat is not a number'],
  ['time,lat,lon\n1799000000000,47,11', 'no timestampMs column'],
])('%p is refused with its cause', (csvText, expectedMessage) => {
  expect(() => parseTrace(csvText)).toThrow(expectedMessage);
});
