import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useColors } from '@/hooks/useColors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenContent } from './Screen';

export function Skeleton({ height }: { height: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ height, borderRadius: radii.card, backgroundColor: useColors().surfaceVariant }}
    />
  );
}

export function NotFoundState({ recordName }: { recordName: string }): ReactElement {
  return (
    <EmptyState
      icon="map-marker-question-outline"
      tone="neutral"
      title={`${recordName} not found`}
      message="It may have been deleted."
    >
      <Button label="Go back" variant="tonal" onPress={goBack} />
    </EmptyState>
  );
}

interface QueryContentProps<Data> {
  /** Null data means that the record does not exist. */
  query: { data: Data | null | undefined; isError: boolean; refetch(): unknown };
  /** Heights of the cards in the loaded layout. */
  skeletonHeights: number[];
  /** What the rider calls the record, for the not-found state: "Ride". */
  recordName?: string;
  children(data: Data): ReactNode;
}

/** Shows the loading, error and not-found states of a screen's query, and otherwise its data. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  recordName = 'Page',
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundState recordName={recordName} />;
  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This could not be loaded"
        message="Waywiser could not read its storage. Nothing has been changed."
      >
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <ScreenContent>
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </ScreenContent>
  );
}
