import { router } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { Divider, ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { type Formatter, useFormatter } from '@/hooks/useFormatter';
import { joinMeasurement } from '@/lib/format/numberFormatter';
import type { MaintenanceLog } from '@/lib/maintenance/taskProgress';
import type { MaintenanceRecord } from '@/lib/models';

const RECORDS_PER_PAGE = 20;

function describeRecord(formatter: Formatter, record: MaintenanceRecord): string {
  const parts = [
    formatter.formatDate(record.date, 'dayYear'),
    joinMeasurement(formatter.formatOdometer(record.odometerM)),
  ];
  if (record.cost !== null) parts.push(formatter.formatCost(record.cost));
  const figuresText = parts.join(' · ');
  return record.note === null ? figuresText : `${figuresText}\n${record.note}`;
}

export function RecordHistory({ tasks, records }: MaintenanceLog): ReactElement {
  const formatter = useFormatter();
  const [visibleCount, setVisibleCount] = useState(RECORDS_PER_PAGE);
  const taskNamesById = Object.fromEntries(tasks.map(({ id, name }) => [id, name]));
  return (
    <Section title="Service history">
      <ListCard>
        {records.slice(0, visibleCount).map((record, index) => (
          <Fragment key={record.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={taskNamesById[record.taskId]}
              description={describeRecord(formatter, record)}
              trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
              onPress={() =>
                router.push({ pathname: '/maintenance/record/[id]', params: { id: record.id } })
              }
            />
          </Fragment>
        ))}
      </ListCard>
      {records.length > visibleCount && (
        <Button
          label="Show older records"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + RECORDS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
