import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { FigureValue } from '@/components/common/Figure';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Row } from '@/components/common/Row';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { Touchable } from '@/components/common/Touchable';
import { Thumbnail } from '@/components/map/Thumbnail';
import { spacing } from '@/constants/theme';
import type { RouteSummary } from '@/db/routeRepository';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCount, joinMeasurement } from '@/lib/format/numberFormatter';
import { SparseRouteWarning } from './SparseRouteWarning';

interface RouteRowProps {
  route: RouteSummary;
  /** The running ride follows this route. */
  isActive: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function RouteRow({ route, isActive, onPress, onOpenMenu }: RouteRowProps): ReactElement {
  const formatter = useFormatter();
  const length = formatter.formatDistance(route.lengthM);
  const turnsText = formatCount(formatter, route.turnCount, 'turn');
  const label = `${route.name}, ${joinMeasurement(length)}, ${turnsText}`;

  return (
    <Card style={styles.card}>
      <Row style={styles.controls}>
        <Touchable
          label={isActive ? `${label}, riding now` : label}
          onPress={onPress}
          style={styles.summary}
        >
          <Thumbnail thumbnail={route.thumbnail} />
          <TextScaleLimit value={textScaleLimits.narrowColumn}>
            <Fill style={styles.text}>
              <AppText variant="rowTitle" numberOfLines={2}>
                {route.name}
              </AppText>
              <Row style={styles.figures}>
                <FigureValue value={length} />
                <AppText variant="secondary">{turnsText}</AppText>
              </Row>
              {isActive && <Badge label="Riding now" tone="positive" icon="navigation" />}
            </Fill>
          </TextScaleLimit>
        </Touchable>
        <IconButton icon="dots-vertical" label={`Options for ${route.name}`} onPress={onOpenMenu} />
      </Row>
      {route.isSparse && (
        <View style={styles.warning}>
          <SparseRouteWarning />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: spacing.md },
  controls: { gap: 0, paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: { alignItems: 'flex-start', gap: 2 },
  figures: { alignItems: 'baseline', flexWrap: 'wrap', rowGap: 0 },
  warning: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
