import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { NewerSchemaError } from '@/db/migrations';
import { useStartup } from '@/hooks/useStartup';

const NEWER_SCHEMA_TEXT = {
  title: 'Update Waywiser',
  message:
    'Your rides were saved by a newer version of the app. They are untouched, and open again once you update.',
};

const UNREADABLE_DATABASE_TEXT = {
  title: 'Your rides could not be opened',
  message:
    'Nothing has been changed or deleted. Free some storage or restart your phone, then try again. Reinstalling the app would erase your rides.',
};

/** Keeps the splash screen up until fonts, settings and the database are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { isSuccess, isFetched, isFetching, error, refetch } = useStartup();

  useEffect(() => {
    if (isFetched) hideSplashScreen();
  }, [isFetched]);

  if (isSuccess) return children;
  if (!isFetched) return null;
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="error"
        {...(error instanceof NewerSchemaError ? NEWER_SCHEMA_TEXT : UNREADABLE_DATABASE_TEXT)}
      />
      <ScreenFooter>
        <Button label="Try again" size="large" isBusy={isFetching} onPress={() => refetch()} />
      </ScreenFooter>
    </Screen>
  );
}
