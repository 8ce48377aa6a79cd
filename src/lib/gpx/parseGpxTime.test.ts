import { parseGpxTime } from './parseGpxTime';

describe('parseGpxTime', () => {
  it.each([
    '2024-05-01T10:00:00Z',
    '2024-05-01T10:00:00.000000Z',
    '2024-05-01T12:00:00+02:00',
    '2024-05-01T04:30:00-0530',
    '2024-05-01T11:00:00+01',
    '2024-05-01T10:00:00',
    '2024-05-01 10:00',
  ])('reads %s', (text) => {
    expect(parseGpxTime(text)).toBe(Date.UTC(2024, 4, 1, 10));
  });

  it.each(['', '42', '2024-05-01', '01/05/2024 10:00', '2024-13-01T10:00:00Z'])(
    'returns null for %j',
    (text) => {
      expect(parseGpxTime(text)).toBeNull();
    },
  );
});
