import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { RouteRide } from '@/components/navigation/RouteRide';
import { getRoute } from '@/db/routeRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RouteDirection } from '@/lib/navigation/preparedRoute';

export default function NavigationScreen(): ReactElement {
  const { id, direction } = useLocalSearchParams<{ id: string; direction?: RouteDirection }>();
  const query = useDatabaseQuery(['route', id], (sql) => getRoute(sql, id), { isImmutable: true });

  if (query.data) {
    return <RouteRide key={`${id} ${direction}`} route={query.data} direction={direction} />;
  }
  return (
    <Screen>
      <BackHeader title="Navigation" />
      <QueryContent query={query} recordName="Route" skeletonHeights={[112, 240, 200]}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
