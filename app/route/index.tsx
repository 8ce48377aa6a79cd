import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { RouteImport } from '@/components/route/RouteImport';
import { RouteList } from '@/components/route/RouteList';
import { usePickedFiles } from '@/hooks/usePickedFiles';
import { useRouteSummaries } from '@/hooks/useRoutes';

export default function RoutePickerScreen(): ReactElement {
  const routesQuery = useRouteSummaries();
  const { selection, pickFiles, clearSelection } = usePickedFiles();

  return (
    <Screen>
      <BackHeader title="Routes" />
      {selection ? (
        <RouteImport
          key={selection.key}
          files={selection.files}
          onChooseFile={pickFiles}
          onClose={clearSelection}
        />
      ) : (
        <>
          <QueryContent query={routesQuery} skeletonHeights={[90, 90, 90]}>
            {(routes) => <RouteList routes={routes} />}
          </QueryContent>
          <ScreenFooter>
            <Button
              label="Import GPX route"
              icon="file-import-outline"
              size="large"
              onPress={pickFiles}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
