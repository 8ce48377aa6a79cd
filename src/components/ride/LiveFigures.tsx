import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, Divider } from '@/components/common/Card';
import { Figure, FigureRow } from '@/components/common/Figure';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecorder } from '@/hooks/useRecorder';
import { formatCompactStopwatch } from '@/lib/format/duration';

interface LiveFiguresProps {
  /** `grid` adds the average and maximum speed to distance and moving time. */
  layout: 'row' | 'column' | 'grid';
  style?: StyleProp<ViewStyle>;
}

export function LiveFigures({ layout, style }: LiveFiguresProps): ReactElement {
  const { formatDistance, formatSpeed } = useFormatter();
  const totals = useRecorder((state) => state.totals);
  const distance = <Figure label="Distance" size="live" value={formatDistance(totals.distanceM)} />;
  const movingTime = (
    <Figure label="Moving time" size="live" value={formatCompactStopwatch(totals.movingTimeS)} />
  );

  return (
    <Card style={[{ gap: spacing.sm, paddingBottom: spacing.sm }, style]}>
      {layout === 'column' ? (
        <>
          {distance}
          <Divider />
          {movingTime}
        </>
      ) : (
        <FigureRow>
          {distance}
          {movingTime}
        </FigureRow>
      )}
      {layout === 'grid' && (
        <>
          <Divider />
          <FigureRow>
            <Figure label="Average" size="live" value={formatSpeed(totals.avgSpeedMps)} />
            <Figure label="Max" size="live" value={formatSpeed(totals.maxSpeedMps)} />
          </FigureRow>
        </>
      )}
    </Card>
  );
}
