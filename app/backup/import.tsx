import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { FileImport } from '@/components/import/FileImport';
import type { ImportSource } from '@/hooks/useImportFiles';

interface ImportParams extends ImportSource {
  /** Another app can hand over a changed file under the same `uri` while this screen is open. */
  openedAtMs?: string;
}

export default function ImportScreen(): ReactElement {
  // useLocalSearchParams decodes a second time, which corrupts the escapes within a content: URI.
  const { uri, files, openedAtMs }: ImportParams = useRoute().params ?? {};
  return (
    <Screen>
      <BackHeader title="Import data" />
      <FileImport key={files ?? `${uri} ${openedAtMs}`} source={{ uri, files }} />
    </Screen>
  );
}
