import type { ReactElement } from 'react';
import { MonthlyDistanceCard } from '@/components/chart/MonthlyDistanceCard';
import { Card, Divider } from '@/components/common/Card';
import { Figure, FigureRow } from '@/components/common/Figure';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenContent } from '@/components/common/Screen';
import type { VehicleStatistics } from '@/db/vehicleStatisticsRepository';
import { type Formatter, useFormatter } from '@/hooks/useFormatter';
import { useFuelSummary } from '@/hooks/useFuelSummary';
import { useVehicleStatistics } from '@/hooks/useVehicles';
import { formatDuration } from '@/lib/format/duration';
import type { Measurement } from '@/lib/format/numberFormatter';
import { formatAverageConsumption, formatCostPerDistance } from '@/lib/fuel/fuelFigures';
import type { VehicleWithTotals } from '@/lib/models';
import { SECONDS_PER_HOUR } from '@/lib/time';
import { ArchivedNotice } from './ArchivedNotice';
import { OdometerCard } from './OdometerCard';

/** From this total on, minutes are omitted. */
const WHOLE_HOURS_THRESHOLD = 10;

function formatMovingTime(formatter: Formatter, durationS: number): Measurement | string {
  const hours = durationS / SECONDS_PER_HOUR;
  return durationS > 0 && hours < WHOLE_HOURS_THRESHOLD
    ? formatDuration(durationS)
    : { value: formatter.formatNumber(hours), unit: 'h' };
}

interface TotalsCardProps {
  vehicle: VehicleWithTotals;
  statistics: VehicleStatistics;
}

function TotalsCard({ vehicle, statistics }: TotalsCardProps): ReactElement {
  const formatter = useFormatter();
  const { avgConsumptionLPer100Km: consumption, costPerMetre } = useFuelSummary(vehicle);
  return (
    <Card>
      <FigureRow>
        <Figure label="Rides" value={formatter.formatNumber(vehicle.rideCount)} />
        <Figure label="Moving time" value={formatMovingTime(formatter, statistics.movingTimeS)} />
      </FigureRow>
      <Divider />
      <FigureRow>
        <Figure
          label="Average ride"
          value={formatter.formatDistance(vehicle.appDistanceM / Math.max(1, vehicle.rideCount))}
        />
        <Figure label="Average speed" value={formatter.formatSpeed(statistics.avgSpeedMps)} />
      </FigureRow>
      <Divider />
      <FigureRow>
        <Figure label="Longest ride" value={formatter.formatDistance(statistics.longestRideM)} />
        <Figure label="Top speed" value={formatter.formatSpeed(statistics.maxSpeedMps)} />
      </FigureRow>
      {vehicle.motorised && (
        <>
          <Divider />
          <FigureRow>
            <Figure label="Consumption" value={formatAverageConsumption(formatter, consumption)} />
            <Figure
              label={`Cost per ${formatter.units.distance.symbol}`}
              value={formatCostPerDistance(formatter, costPerMetre)}
            />
          </FigureRow>
        </>
      )}
    </Card>
  );
}

export function StatisticsTab({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  return (
    <QueryContent query={useVehicleStatistics(vehicle.id)} skeletonHeights={[184, 240, 220]}>
      {(statistics) => (
        <ScreenContent>
          {vehicle.archived && <ArchivedNotice vehicle={vehicle} />}
          <OdometerCard vehicle={vehicle} />
          <MonthlyDistanceCard distances={statistics.monthlyDistances} />
          <TotalsCard vehicle={vehicle} statistics={statistics} />
        </ScreenContent>
      )}
    </QueryContent>
  );
}
