import { useIsFocused } from 'expo-router';
import { useIsAppActive } from './useIsAppActive';

/** Whether the rider can see this screen: it is focused, and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
