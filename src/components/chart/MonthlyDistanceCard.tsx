import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Row } from '@/components/common/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import {
  type CalendarMonth,
  getMonthlyPage,
  type MonthlyDistance,
  type MonthlyPage,
} from '@/lib/vehicles/monthlyDistances';
import { MonthlyBars } from './MonthlyBars';

interface PagerProps {
  page: MonthlyPage;
  onMove(pageCount: number): void;
}

function Pager({ page, onMove }: PagerProps): ReactElement {
  const formatter = useFormatter();
  const rangeText = [page.months[0], page.months[page.months.length - 1]]
    .map(({ month }) => formatter.formatDate(month, 'monthYear'))
    .join(' – ');
  const totalM = page.months.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Earlier months"
        variant="tonal"
        isDisabled={!page.hasPreviousPage}
        onPress={() => onMove(-1)}
      />
      <Fill accessible aria-live="polite">
        <AppText variant="bodyStrong" style={styles.centred}>
          {joinMeasurement(formatter.formatDistance(totalM))}
        </AppText>
        <AppText variant="caption" style={styles.centred}>
          {rangeText}
        </AppText>
      </Fill>
      <IconButton
        icon="chevron-right"
        label="Later months"
        variant="tonal"
        isDisabled={!page.hasNextPage}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

export function MonthlyDistanceCard({ distances }: { distances: MonthlyDistance[] }): ReactElement {
  const formatter = useFormatter();
  const [pageOffset, setPageOffset] = useState(0);
  const [pressedMonth, setPressedMonth] = useState<CalendarMonth | null>(null);
  const page = getMonthlyPage(distances, useToday(), pageOffset);
  const selection =
    page.months.find(({ month }) => month === pressedMonth) ?? page.months[page.months.length - 1];
  const distanceText = joinMeasurement(formatter.formatDistance(selection.distanceM));

  return (
    <Card>
      <Row style={styles.header}>
        <AppText variant="label" role="heading">
          Distance per month
        </AppText>
        {distances.length > 0 && (
          <AppText variant="rowTitle">
            {`${formatter.formatDate(selection.month, 'month')} · ${distanceText}`}
          </AppText>
        )}
      </Row>
      {distances.length > 0 ? (
        <MonthlyBars
          months={page.months}
          selectedMonth={selection.month}
          onSelect={setPressedMonth}
        />
      ) : (
        <AppText color="onSurfaceVariant">Record a ride to see your months add up here.</AppText>
      )}
      {(page.hasPreviousPage || page.hasNextPage) && (
        <Pager page={page} onMove={(pageCount) => setPageOffset(pageOffset + pageCount)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 0 },
  pager: { gap: 0 },
  centred: { textAlign: 'center' },
});
