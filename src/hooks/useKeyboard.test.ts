import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { hideKeyboard, showKeyboard } from '@test/fakes/fakeSystemEvents';
import { useFocusedFieldScroll, useIsKeyboardVisible } from './useKeyboard';

beforeEach(hideKeyboard);

describe('useIsKeyboardVisible', () => {
  test('is true once the keyboard shows', () => {
    const { result } = renderHook(useIsKeyboardVisible);
    showKeyboard();
    expect(result.current).toBe(true);
  });

  test('is false once the keyboard hides', () => {
    const { result } = renderHook(useIsKeyboardVisible);
    showKeyboard();
    hideKeyboard();
    expect(result.current).toBe(false);
  });
});

describe('useFocusedFieldScroll', () => {
  /** Renders the hook for a viewport that ends at y = 400 and is scrolled by 100. */
  function renderScrollView({ fieldBottom, containsField = true }) {
    const field = { getBoundingClientRect: () => ({ bottom: fieldBottom }) };
    const viewport = {
      scrollTop: 100,
      contains: () => containsField,
      getBoundingClientRect: () => ({ bottom: 400 }),
    };
    const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
    renderHook(useFocusedFieldScroll).result.current.current = scrollView;
    return scrollView;
  }

  test('scrolls a covered field to 16 points above the end of the viewport', () => {
    const scrollView = renderScrollView({ fieldBottom: 450 });
    showKeyboard();
    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 166 });
  });

  test('does not scroll for a visible field', () => {
    const scrollView = renderScrollView({ fieldBottom: 300 });
    showKeyboard();
    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });

  test('does not scroll for a field of another scroll view', () => {
    const scrollView = renderScrollView({ fieldBottom: 450, containsField: false });
    showKeyboard();
    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });
});
