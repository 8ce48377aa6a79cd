import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import {
  formatAverageConsumption,
  formatCostPerDistance,
  formatRange,
} from '@/lib/fuel/fuelFigures';
import type { FuelSummary } from '@/lib/fuel/fuelSummary';
import { getRangeLeftM } from '@/lib/fuel/range';
import type { FuelEntry, VehicleWithTotals } from '@/lib/models';
import { ConsumptionTrend } from './ConsumptionTrend';

interface FuelSummaryCardProps {
  vehicle: VehicleWithTotals;
  entries: readonly FuelEntry[];
  summary: FuelSummary;
}

export function FuelSummaryCard({ vehicle, entries, summary }: FuelSummaryCardProps): ReactElement {
  const formatter = useFormatter();
  const { intervals, avgConsumptionLPer100Km, costPerMetre, range } = summary;
  const rangeLeftM = getRangeLeftM(range, useLiveOdometer(vehicle));
  const average = formatAverageConsumption(formatter, avgConsumptionLPer100Km);

  if (avgConsumptionLPer100Km === null) {
    return (
      <Card>
        <Figure label="Average" size="large" value={average} />
        <AppText variant="secondary">
          Consumption appears once you have logged two full tanks in a row.
        </AppText>
      </Card>
    );
  }

  const totalCost = entries.reduce((total, entry) => total + (entry.cost ?? 0), 0);
  return (
    <Card>
      <Row style={styles.figures}>
        <Figure label="Average" size="large" value={average} style={styles.figure} />
        {rangeLeftM !== null && (
          <Figure
            label="Range left"
            size="large"
            value={formatRange(formatter, rangeLeftM)}
            style={styles.figure}
          />
        )}
      </Row>
      <ConsumptionTrend intervals={intervals} avgConsumptionLPer100Km={avgConsumptionLPer100Km} />
      {rangeLeftM === null && (
        <AppText variant="secondary">
          {vehicle.tankCapacityL === null
            ? 'Edit this vehicle and add its tank size to see the range left.'
            : 'The range left returns with your next full tank.'}
        </AppText>
      )}
      {costPerMetre !== null && (
        <>
          <Divider />
          <Row style={styles.figures}>
            <Figure
              label={`Cost per ${formatter.units.distance.symbol}`}
              value={formatCostPerDistance(formatter, costPerMetre)}
              style={styles.figure}
            />
            <Figure
              label="Total spent"
              value={formatter.formatCost(totalCost)}
              style={styles.figure}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', gap: spacing.sm },
  // Two columns like those of a `FigureRow`, except that a long figure moves to its own line.
  figure: { flexGrow: 1, minWidth: '48%' },
});
