import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useIsRideActive, useRecorder } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useServices';
import { RideRecoveryDialog } from './RideRecoveryDialog';

const SUMMARY_PATH = '/ride/summary';

/** Android forgets the request when it recreates the Activity, so each foreground renews it. */
function useKeepAwakeWhileRiding(): void {
  const { keepAwake } = useServices().adapters;
  const isRideActive = useIsRideActive();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isRideActive || !isAppActive) return;
    keepAwake.activate().catch(() => undefined);
    return () => void keepAwake.deactivate().catch(() => undefined);
  }, [isRideActive, isAppActive, keepAwake]);
}

/** Updates end when location is switched off, and Android starts them only from the foreground. */
function useUpdateRestart(): void {
  const { rideRecorder } = useServices();
  const hasAccess = useLocationAccess() === 'granted';
  const isAppActive = useIsAppActive();
  useEffect(() => {
    // A failure leaves `updateMode` null, which `RecordingNotices` reports.
    if (hasAccess && isAppActive) rideRecorder.restartUpdates().catch(() => undefined);
  }, [hasAccess, isAppActive, rideRecorder]);
}

/** Opens Ride summary for a stopped ride, whether it has just stopped or the app has restarted. */
function useSummaryRedirect(): void {
  const pathname = usePathname();
  const isAwaitingSummary = useRecorder(
    (state) => state.currentRide !== null && state.rideState === 'idle',
  );
  const openSummary = useEffectEvent(() => {
    if (pathname.startsWith('/route/')) router.replace(SUMMARY_PATH);
    else if (pathname !== SUMMARY_PATH) router.push(SUMMARY_PATH);
  });
  useEffect(() => {
    if (isAwaitingSummary) openSummary();
  }, [isAwaitingSummary]);
}

/** What a ride needs from the UI, whichever screen is open. */
export function RideLifecycle(): ReactElement | null {
  useKeepAwakeWhileRiding();
  useUpdateRestart();
  useSummaryRedirect();
  return useRecorder((state) => state.isInterrupted) ? <RideRecoveryDialog /> : null;
}
