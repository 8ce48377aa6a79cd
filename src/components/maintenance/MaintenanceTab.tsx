import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { useLiveOdometer } from '@/hooks/useLiveOdometer';
import { useMaintenanceLog } from '@/hooks/useMaintenance';
import { useToday } from '@/hooks/useToday';
import { listTaskProgress } from '@/lib/maintenance/taskProgress';
import type { VehicleWithTotals } from '@/lib/models';
import { RecordHistory } from './RecordHistory';
import { TaskCard } from './TaskCard';

export function MaintenanceTab({ vehicle }: { vehicle: VehicleWithTotals }): ReactElement {
  const now = { date: useToday(), odometerM: useLiveOdometer(vehicle) };
  return (
    <>
      <QueryContent query={useMaintenanceLog(vehicle.id)} skeletonHeights={[208, 208]}>
        {(log) =>
          log.tasks.length > 0 ? (
            <ScreenContent>
              {listTaskProgress(log, now).map((progress) => (
                <TaskCard key={progress.task.id} {...progress} />
              ))}
              {log.records.length > 0 && <RecordHistory {...log} />}
            </ScreenContent>
          ) : (
            <EmptyState
              icon="wrench-outline"
              title="No reminders yet"
              message="Add a service reminder, and every ride you record counts towards it."
            />
          )
        }
      </QueryContent>
      <ScreenFooter>
        <Button
          label="Add reminder"
          icon="plus"
          size="large"
          onPress={() =>
            router.push({ pathname: '/maintenance/task/new', params: { vehicleId: vehicle.id } })
          }
        />
      </ScreenFooter>
    </>
  );
}
