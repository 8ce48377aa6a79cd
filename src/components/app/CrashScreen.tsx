import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { useIsRideActive } from '@/hooks/useRecorder';

/** Replaces the navigator after a render error. The recorder runs outside React and carries on. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const isRideActive = useIsRideActive();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This screen stopped working"
        message={isRideActive ? 'Your ride is still being recorded.' : 'Your saved rides are safe.'}
      />
      <ScreenFooter>
        <Button label="Back to Waywiser" size="large" onPress={retry} />
      </ScreenFooter>
    </Screen>
  );
}
