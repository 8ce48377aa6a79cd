import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { BackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { StartPrompt } from '@/components/ride/StartPrompt';
import { useRouteRide } from '@/hooks/useRouteRide';
import type { Route } from '@/lib/models';
import type { RouteDirection } from '@/lib/navigation/preparedRoute';
import { NavigationView } from './NavigationView';
import { RoutePreview } from './RoutePreview';

interface RouteRideProps {
  route: Route;
  direction?: RouteDirection;
}

/** Navigates `route` once its ride is being recorded; until then, shows what is missing. */
export function RouteRide({ route, direction }: RouteRideProps): ReactElement {
  const { hasStarted, blocker, hasStartFailed, retryStart } = useRouteRide(route.id);
  if (hasStarted) return <NavigationView route={route} direction={direction} />;

  return (
    <Screen>
      <BackHeader title={route.name} />
      <ScreenContent>
        <RoutePreview points={route.points} />
        {blocker && <StartPrompt blocker={blocker} />}
        {!blocker && hasStartFailed && (
          <Notice
            tone="error"
            icon="alert-circle-outline"
            title="The ride could not start"
            message="Check that your phone has free storage."
          >
            <Button label="Try again" onPress={retryStart} />
          </Notice>
        )}
      </ScreenContent>
    </Screen>
  );
}
