import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenFooter } from '@/components/common/Screen';
import { useRecorder } from '@/hooks/useRecorder';

/** Shows `children` only while no ride is being recorded or waiting to be saved. */
export function RideGate({ children }: { children: ReactNode }): ReactNode {
  const hasCurrentRide = useRecorder((state) => state.currentRide !== null);
  if (!hasCurrentRide) return children;
  return (
    <>
      <EmptyState
        icon="speedometer"
        tone="warning"
        title="Finish your ride first"
        message="Backups cannot be exported or imported until your ride is saved or discarded."
      />
      <ScreenFooter>
        <Button label="Go to your ride" size="large" onPress={() => router.dismissTo('/')} />
      </ScreenFooter>
    </>
  );
}
