import { type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';
import { spacing } from '@/constants/theme';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/**
 * Returns the ref of a scroll view that keeps its focused field above the keyboard. iOS does that
 * by itself only for single-line fields.
 */
export function useFocusedFieldScroll(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (!isKeyboardVisible) return;
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !viewport?.contains(field)) return;
    const overlap =
      field.getBoundingClientRect().bottom + spacing.lg - viewport.getBoundingClientRect().bottom;
    if (overlap > 0) scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + overlap });
  }, [isKeyboardVisible]);
  return scrollViewRef;
}
