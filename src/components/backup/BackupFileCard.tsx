import type { ReactElement } from 'react';
import { ListCard } from '@/components/common/Card';
import { IconCircle } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { toLocalIsoDateTime } from '@/lib/time';

interface BackupFileCardProps {
  fileName: string;
  exportedAtMs: number;
}

export function BackupFileCard({ fileName, exportedAtMs }: BackupFileCardProps): ReactElement {
  const { formatDate } = useFormatter();
  const exportedAt = toLocalIsoDateTime(exportedAtMs);
  return (
    <ListCard>
      <ListRow
        title={`Backup of ${formatDate(exportedAt, 'dayYear')}, ${formatDate(exportedAt, 'time')}`}
        description={fileName}
        leading={<IconCircle name="archive-outline" />}
      />
    </ListCard>
  );
}
