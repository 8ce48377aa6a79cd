import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { type MenuItem, MenuSheet } from '@/components/common/Sheet';
import { spacing } from '@/constants/theme';
import type { RouteSummary } from '@/db/routeRepository';
import { useRecorder } from '@/hooks/useRecorder';
import { useDeleteRoute } from '@/hooks/useRoutes';
import type { RouteDirection } from '@/lib/navigation/preparedRoute';
import { RenameRouteSheet } from './RenameRouteSheet';
import { RouteRow } from './RouteRow';

interface Overlay {
  kind: 'menu' | 'rename' | 'delete';
  route: RouteSummary;
}

function openNavigation(route: RouteSummary, options?: { direction: RouteDirection }): void {
  router.navigate({ pathname: '/route/[id]', params: { id: route.id, ...options } });
}

const DIRECTION_ITEMS = {
  forward: { label: 'Ride forwards', icon: 'arrow-up' },
  reverse: { label: 'Ride in reverse', icon: 'swap-vertical' },
} as const;

function createRideItem(route: RouteSummary, direction: RouteDirection): MenuItem {
  return { ...DIRECTION_ITEMS[direction], onPress: () => openNavigation(route, { direction }) };
}

export function RouteList({ routes }: { routes: RouteSummary[] }): ReactElement {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const deleteRoute = useDeleteRoute();
  const activeRouteId = useRecorder((state) =>
    state.rideState === 'idle' ? null : state.currentRide?.routeId,
  );

  function closeOverlay(): void {
    setOverlay(null);
  }

  if (routes.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="No routes yet"
        message="Import a GPX file from any route planner, then follow it turn by turn, even offline."
      />
    );
  }

  return (
    <>
      <FlashList
        data={routes}
        extraData={activeRouteId}
        keyExtractor={(route) => route.id}
        contentContainerStyle={styles.list}
        // A route that is added at the top has to come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: route }) => (
          <RouteRow
            route={route}
            isActive={route.id === activeRouteId}
            onPress={() => openNavigation(route)}
            onOpenMenu={() => setOverlay({ kind: 'menu', route })}
          />
        )}
      />
      {overlay?.kind === 'menu' && (
        <MenuSheet
          isVisible
          title={overlay.route.name}
          onDismiss={closeOverlay}
          items={[
            // A tap on the active route's row resumes it in the direction that it was ridden in.
            ...(overlay.route.id === activeRouteId
              ? [createRideItem(overlay.route, 'forward')]
              : []),
            createRideItem(overlay.route, 'reverse'),
            {
              label: 'Rename route',
              icon: 'pencil-outline',
              onPress: () => setOverlay({ ...overlay, kind: 'rename' }),
            },
            {
              label: 'Delete route',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setOverlay({ ...overlay, kind: 'delete' }),
            },
          ]}
        />
      )}
      {overlay?.kind === 'rename' && (
        <RenameRouteSheet route={overlay.route} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'delete' && (
        <ConfirmDialog
          isVisible
          title="Delete this route?"
          message={`“${overlay.route.name}” will be removed from your routes. ${
            overlay.route.id === activeRouteId
              ? 'Your current ride keeps recording, without turn prompts.'
              : 'Rides that followed it stay in History.'
          }`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            closeOverlay();
            void deleteRoute.run(overlay.route.id);
          }}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
