import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppSizeContext } from '@/hooks/useAppSize';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { type AppDependencies, DependenciesContext } from '@/hooks/useServices';
import { AppThemeProvider } from './AppThemeProvider';
import { FormatterProvider } from './FormatterProvider';
import { SnackbarProvider } from './SnackbarProvider';
import { StartupGate } from './StartupGate';

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Queries read the phone's own database: they work offline, and only actions outdate them.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

export function AppProviders({
  services,
  viewAdapters,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { size, onLayout } = useLayoutSize();
  const dependencies = useMemo(() => ({ services, viewAdapters }), [services, viewAdapters]);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView onLayout={onLayout}>
          <AppSizeContext value={size}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <FormatterProvider>
                <AppThemeProvider>
                  <SnackbarProvider>
                    <StartupGate>{children}</StartupGate>
                  </SnackbarProvider>
                </AppThemeProvider>
              </FormatterProvider>
            </SafeAreaProvider>
          </AppSizeContext>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
