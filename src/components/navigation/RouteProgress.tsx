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
import type { Guidance } from '@/lib/navigation/guidance';
import { formatDistanceAhead } from '@/lib/navigation/maneuverText';
import { toLocalIsoDateTime } from '@/lib/time';
import type { RouteNavigator } from '@/services/routeNavigator/routeNavigator';

/** Off route, the bar holds the last progress that was ridden, not that of the nearest point. */
function getProgressFraction(guidance: Guidance | null, lengthM: number): number {
  return guidance?.status === 'arrived' ? 1 : (guidance?.match.anchor?.progressM ?? 0) / lengthM;
}

export function RouteProgressBar({ navigator }: { navigator: RouteNavigator }): ReactElement {
  const { store, route } = navigator;
  const fraction = useStore(store, (state) =>
    getProgressFraction(state.guidance, route.line.lengthM),
  );
  return <ProgressBar label="Route progress" fraction={fraction} />;
}

/** The distance left and the time of arrival. */
export function RouteRemainder({ navigator }: { navigator: RouteNavigator }): ReactElement {
  const formatter = useFormatter();
  const { getNowMs } = useServices().adapters;
  const totals = useRecorder((state) => state.totals);
  const { store, route } = navigator;
  const remainingM = useStore(store, (state) => state.guidance?.remainingM ?? route.line.lengthM);
  const arrivalMs = remainingM > 0 ? estimateArrivalMs(remainingM, totals, getNowMs()) : null;
  const distance = joinMeasurement(formatDistanceAhead(remainingM, formatter));

  return (
    <Fill>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
        {remainingM > 0 ? `${distance} to go` : 'Route complete'}
      </AppText>
      {arrivalMs !== null && (
        <AppText variant="secondary">
          {`Arrive ${formatter.formatDate(toLocalIsoDateTime(arrivalMs), 'time')}`}
        </AppText>
      )}
    </Fill>
  );
}
