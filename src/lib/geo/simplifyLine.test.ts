import { simplifyPoints } from './simplifyLine';

test('a long zigzag keeps every point without overflowing the stack', () => {
  const zigzag = Array.from({ length: 20_000 }, (_, index) => ({
    x: (index % 2) * 100,
    y: index * 10,
  }));
  expect(simplifyPoints(zigzag, 1)).toHaveLength(20_000);
});
