import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { iconSizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCount, joinMeasurement } from '@/lib/format/numberFormatter';
import type { ImportPlan } from '@/lib/fuelCsv/importPlan';

const INITIAL_LINE_COUNT = 5;
const LINE_COUNT_STEP = 50;

/** Lists the rows that the import leaves out, and the tanks that it keeps out of the average. */
export function FuelPlanProblems({ plan }: { plan: ImportPlan }): ReactElement {
  const formatter = useFormatter();
  const { skippedRows, implausibleFillUps } = plan;
  return (
    <>
      {skippedRows.length > 0 && (
        <Notice
          icon="alert-outline"
          title={`${formatCount(formatter, skippedRows.length, 'row')} cannot be used`}
          message="The rest can be imported. A tank with a row missing stays out of the average."
        >
          <ProblemLines
            lines={skippedRows.map(({ rowNumber, reason }) => `Row ${rowNumber}: ${reason}`)}
          />
        </Notice>
      )}
      {implausibleFillUps.length > 0 && (
        <Notice
          icon="chart-line-variant"
          title={`${formatCount(formatter, implausibleFillUps.length, 'tank')} left out of the average`}
          message="The consumption is far from your usual. These fill-ups are kept, with “Missed a fill-up before this” switched on."
        >
          <ProblemLines
            lines={implausibleFillUps.map(({ date, odometerM, volumeL }) =>
              [
                formatter.formatDate(date, 'dayYear'),
                joinMeasurement(formatter.formatOdometer(odometerM)),
                joinMeasurement(formatter.formatVolume(volumeL)),
              ].join(' · '),
            )}
          />
        </Notice>
      )}
    </>
  );
}

function ProblemLines({ lines }: { lines: readonly string[] }): ReactElement {
  const [shownCount, setShownCount] = useState(INITIAL_LINE_COUNT);
  return (
    <>
      {lines.slice(0, shownCount).map((line, index) => (
        <AppText key={index} variant="secondaryStrong" style={styles.line}>
          {line}
        </AppText>
      ))}
      {lines.length > shownCount && (
        <Button
          label="Show more"
          variant="outlined"
          onPress={() => setShownCount(shownCount + LINE_COUNT_STEP)}
        />
      )}
    </>
  );
}

// Aligned with the notice's text, after its icon.
const styles = StyleSheet.create({ line: { marginLeft: iconSizes.regular + spacing.md } });
