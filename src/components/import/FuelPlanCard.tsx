import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Figure, FigureRow } from '@/components/common/Figure';
import { useFormatter } from '@/hooks/useFormatter';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { ImportPlan } from '@/lib/fuelCsv/importPlan';

interface FuelPlanCardProps {
  plan: ImportPlan;
  /** The import has been carried out. */
  isComplete?: boolean;
}

/** The counts of one vehicle's import, in the preview and again in the result. */
export function FuelPlanCard({ plan, isComplete = false }: FuelPlanCardProps): ReactElement {
  const { formatNumber, formatDate, formatConsumption } = useFormatter();
  const { newFillUps, avgConsumptionLPer100Km } = plan;
  const dateTexts = [...newFillUps.slice(0, 1), ...newFillUps.slice(-1)].map(({ date }) =>
    formatDate(date, 'dayYear'),
  );
  const details = [[...new Set(dateTexts)].join(' – ') || 'No new fill-ups'];
  if (avgConsumptionLPer100Km !== null) {
    details.push(joinMeasurement(formatConsumption(avgConsumptionLPer100Km)));
  }

  return (
    <Card>
      <View>
        <AppText variant="rowTitle">{plan.vehicle.name}</AppText>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
      </View>
      <Divider />
      <FigureRow>
        <Figure
          label={isComplete ? 'Added' : 'New'}
          size="medium"
          value={formatNumber(newFillUps.length)}
        />
        <Figure label="Skipped" size="medium" value={formatNumber(plan.duplicateCount)} />
        <Figure label="Unusable" size="medium" value={formatNumber(plan.skippedRows.length)} />
      </FigureRow>
    </Card>
  );
}
