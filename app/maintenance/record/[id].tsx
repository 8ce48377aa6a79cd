import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RecordForm } from '@/components/maintenance/RecordForm';
import { useMaintenanceRecord } from '@/hooks/useMaintenance';

export default function EditRecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <BackHeader title="Edit service record" />
      <QueryContent
        query={useMaintenanceRecord(id)}
        skeletonHeights={[72, 78, 78, 78, 78]}
        recordName="Service record"
      >
        {({ vehicle, task, record }) => (
          <RecordForm vehicle={vehicle} task={task} record={record} />
        )}
      </QueryContent>
    </Screen>
  );
}
