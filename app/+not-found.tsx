import type { ReactElement } from 'react';
import { NotFoundState } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState recordName="Page" />
    </Screen>
  );
}
