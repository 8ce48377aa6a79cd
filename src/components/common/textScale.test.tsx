import { renderHook } from '@testing-library/react-native';
import { typography } from '@/constants/theme';
import { TextScaleLimit, useMaxTextScale } from './textScale';

function getLargestFontSize(variant) {
  return typography[variant].fontSize * renderHook(() => useMaxTextScale(variant)).result.current;
}

test.each([
  ['screenTitle', 'heading'],
  ['heading', 'rowTitle'],
  ['rowTitle', 'body'],
  ['smallFigure', 'secondary'],
  ['largeFigure', 'mediumFigure'],
])('%s stays larger than %s at the largest text size', (largerVariant, smallerVariant) => {
  expect(getLargestFontSize(largerVariant)).toBeGreaterThan(getLargestFontSize(smallerVariant));
});

test('TextScaleLimit overrides a higher maxScale', () => {
  const wrapper = ({ children }) => <TextScaleLimit value={1.2}>{children}</TextScaleLimit>;
  expect(renderHook(() => useMaxTextScale('body', 1.5), { wrapper }).result.current).toBe(1.2);
});
