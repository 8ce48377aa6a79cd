import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RideLifecycle } from '@/components/ride/RideLifecycle';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** A screen opened by a link has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="ride/summary" options={{ gestureEnabled: false }} />
      </Stack>
      <RideLifecycle />
    </>
  );
}
