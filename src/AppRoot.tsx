import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import type { AppDependencies } from '@/hooks/useServices';

// `StartupGate` hides the splash screen once the first screen can be drawn in the right theme.
preventAutoHideAsync();

const routeContext = require.context('../app', true, /\.tsx?$/);

export function AppRoot(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
