import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card, Divider } from '@/components/common/Card';
import { Figure, FigureRow } from '@/components/common/Figure';
import { Fill, Row } from '@/components/common/Row';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { formatStopwatch } from '@/lib/format/duration';
import type { RideTotals } from '@/lib/models';

interface RideFiguresCardProps {
  totals: RideTotals;
  /** Short lines beside the distance, such as the date and the vehicle. */
  captions: string[];
}

export function RideFiguresCard({ totals, captions }: RideFiguresCardProps): ReactElement {
  const { formatDistance, formatSpeed } = useFormatter();
  return (
    <Card style={styles.card}>
      <Row style={styles.topRow}>
        <Figure label="Distance" size="large" value={formatDistance(totals.distanceM)} />
        <TextScaleLimit value={textScaleLimits.narrowColumn}>
          <Fill style={styles.captions}>
            {captions.map((caption, index) => (
              <AppText key={index} variant="secondary" numberOfLines={2} style={styles.caption}>
                {caption}
              </AppText>
            ))}
          </Fill>
        </TextScaleLimit>
      </Row>
      <Divider />
      <FigureRow>
        <Figure label="Moving time" size="medium" value={formatStopwatch(totals.movingTimeS)} />
        <Figure label="Total time" size="medium" value={formatStopwatch(totals.totalTimeS)} />
      </FigureRow>
      <FigureRow>
        <Figure label="Average" size="medium" value={formatSpeed(totals.avgSpeedMps)} />
        <Figure label="Max" size="medium" value={formatSpeed(totals.maxSpeedMps)} />
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  topRow: { alignItems: 'flex-end' },
  captions: { paddingBottom: spacing.xs },
  caption: { textAlign: 'right' },
});
