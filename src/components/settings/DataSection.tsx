import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Divider, ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useImportPicker } from '@/hooks/useImportPicker';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { describeLastExport } from '@/lib/backup/exportAge';

export function DataSection(): ReactElement {
  const { adapters } = useServices();
  const lastExportAtMs = useSetting('lastExportAtMs');
  const pickFiles = useImportPicker();
  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Export data"
          description={describeLastExport(lastExportAtMs, adapters.getNowMs())}
          trailing={<Icon name="tray-arrow-up" />}
          onPress={() => router.navigate('/backup/export')}
        />
        <Divider />
        <ListRow
          title="Import data"
          description="Backup, GPX rides or a fuel log"
          trailing={<Icon name="tray-arrow-down" />}
          onPress={pickFiles}
        />
      </ListCard>
    </Section>
  );
}
