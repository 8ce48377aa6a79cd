import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Fill } from '@/components/common/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecorder } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useServices';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import { estimateArrivalMs } from '@/lib/navigation/arrivalTime';
import { formatDistanceAhead } from '@/lib/navigation/maneuverText';
import { toLocalIsoDateTime } from '@/lib/time';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';
import { MAX_OVERLAY_TEXT_SCALE } from './textScale';

function useRemainingM({ store, route }: RouteNavigator): number {
  return useStore(store, (state) => state.guidance?.remainingM ?? route.line.lengthM);
}

export function RouteProgressBar({ navigator }: { navigator: RouteNavigator }): ReactElement {
  const fraction = 1 - useRemainingM(navigator) / navigator.route.line.lengthM;
  return <ProgressBar label="Route progress" fraction={fraction} />;
}

/** The distance left and the time of arrival. */
export function RouteRemainder({ navigator }: { navigator: RouteNavigator }): ReactElement {
  const formatter = useFormatter();
  const { getNowMs } = useServices().adapters;
  const totals = useRecorder((state) => state.totals);
  const remainingM = useRemainingM(navigator);
  const arrivalMs = remainingM > 0 ? estimateArrivalMs(remainingM, totals, getNowMs()) : null;
  const distance = joinMeasurement(formatDistanceAhead(remainingM, formatter));

  return (
    <Fill>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
        {remainingM > 0 ? `${distance} to go` : 'Route complete'}
      </AppText>
      {arrivalMs !== null && (
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
          {`Arrive ${formatter.formatDate(toLocalIsoDateTime(arrivalMs), 'time')}`}
        </AppText>
      )}
    </Fill>
  );
}
