import { decodeThumbnail, encodeThumbnail } from './thumbnail';

test('a straight line keeps only its ends', () => {
  const line = Array.from({ length: 101 }, (_, index) => ({ lat: 47 + index / 1000, lon: 11 }));
  expect(decodeThumbnail(encodeThumbnail(line))).toEqual([line[0], line[100]]);
});

test('a track without points has an empty thumbnail', () => {
  expect(decodeThumbnail(encodeThumbnail([]))).toEqual([]);
});
