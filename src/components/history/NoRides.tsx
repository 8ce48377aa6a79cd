import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenFooter } from '@/components/common/Screen';

export function NoRides(): ReactElement {
  return (
    <>
      <EmptyState
        icon="map-marker-path"
        title="No rides yet"
        message="Every ride that you save appears here, with its track and figures."
      />
      <ScreenFooter>
        <Button
          label="Go to Ride"
          icon="speedometer"
          size="large"
          onPress={() => router.navigate('/')}
        />
      </ScreenFooter>
    </>
  );
}

export function NoMatchingRides({ onClear }: { onClear(): void }): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matching rides"
      message="Try other words or another vehicle."
    >
      <Button label="Show all rides" variant="tonal" onPress={onClear} />
    </EmptyState>
  );
}
