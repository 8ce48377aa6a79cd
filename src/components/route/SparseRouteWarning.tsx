import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { iconSizes, spacing } from '@/constants/theme';

export const SPARSE_ROUTE_WARNING =
  'Points are too far apart for reliable turn prompts. Export it from your planner as a track.';

export function SparseRouteWarning(): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon name="alert-outline" size={iconSizes.small} color="warning" />
      <AppText variant="secondary" color="warning" style={styles.text}>
        {SPARSE_ROUTE_WARNING}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
