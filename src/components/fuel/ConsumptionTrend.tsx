import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrendChart } from '@/components/chart/TrendChart';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting } from '@/hooks/useSettings';
import { CONSUMPTION_SYMBOLS, convertConsumption } from '@/lib/format/units';
import { type FuelInterval, getConsumption } from '@/lib/fuel/consumption';

/** More points than this crowd a narrow phone. */
const MAX_POINT_COUNT = 12;

/** Three captions share one line. */
const MAX_CAPTION_SCALE = 1.2;

interface ConsumptionTrendProps {
  intervals: readonly FuelInterval[];
  avgConsumptionLPer100Km: number;
}

/** The consumption of the latest tanks, in the rider's unit. A line needs two of them. */
export function ConsumptionTrend({
  intervals,
  avgConsumptionLPer100Km,
}: ConsumptionTrendProps): ReactElement | null {
  const { formatDate, formatNumber } = useFormatter();
  const consumptionUnit = useSetting('consumptionUnit');
  const shownIntervals = intervals.slice(-MAX_POINT_COUNT);
  if (shownIntervals.length < 2) return null;

  const values = shownIntervals.map((interval) =>
    convertConsumption(getConsumption(interval), consumptionUnit),
  );
  const dates = shownIntervals.map(({ closingEntry }) => closingEntry.date);
  const title = `Last ${values.length} tanks`;
  const valueTexts = values.map((value) => formatNumber(value, 1));

  return (
    <View style={styles.trend}>
      <TrendChart
        values={values}
        average={convertConsumption(avgConsumptionLPer100Km, consumptionUnit)}
        label={`${title}, oldest first: ${valueTexts.join('; ')} ${CONSUMPTION_SYMBOLS[consumptionUnit]}`}
      />
      <Row aria-hidden style={styles.captions}>
        {[
          formatDate(dates[0], 'dayYear'),
          title,
          formatDate(dates[dates.length - 1], 'dayYear'),
        ].map((caption, index) => (
          <AppText key={index} variant="caption" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {caption}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: spacing.xs },
  captions: { justifyContent: 'space-between' },
});
