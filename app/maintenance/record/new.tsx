import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RecordForm } from '@/components/maintenance/RecordForm';
import { useMaintenanceTask } from '@/hooks/useMaintenance';

export default function NewRecordScreen(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <Screen>
      <BackHeader title="Mark done" />
      <QueryContent
        query={useMaintenanceTask(taskId)}
        skeletonHeights={[72, 78, 78, 78, 78]}
        recordName="Reminder"
      >
        {({ vehicle, task }) => <RecordForm vehicle={vehicle} task={task} record={null} />}
      </QueryContent>
    </Screen>
  );
}
