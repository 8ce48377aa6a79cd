import { getFirstRideStartMs } from '@/db/backupRepository';
import { isExportReminderDue } from '@/lib/backup/exportAge';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';
import { useSetting, useUpdateSettings } from './useSettings';

export function useExportReminder(): { isDue: boolean; dismiss(): void } {
  const { adapters } = useServices();
  const updateSettings = useUpdateSettings();
  const lastExportAtMs = useSetting('lastExportAtMs');
  const dismissedAtMs = useSetting('exportReminderDismissedAtMs');
  const { data: firstRideAtMs = null } = useDatabaseQuery(
    ['firstUnexportedRide', lastExportAtMs],
    (sql) => getFirstRideStartMs(sql, lastExportAtMs),
  );
  return {
    isDue: isExportReminderDue(firstRideAtMs, dismissedAtMs, adapters.getNowMs()),
    dismiss: () => updateSettings({ exportReminderDismissedAtMs: adapters.getNowMs() }),
  };
}
