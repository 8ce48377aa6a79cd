import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={{ gap: spacing.sm, paddingTop: spacing.xs }}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
