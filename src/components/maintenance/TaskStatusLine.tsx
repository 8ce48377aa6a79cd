import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { TONES } from '@/components/common/tones';
import { iconSizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { TaskProgress } from '@/lib/maintenance/taskProgress';
import { describeTask } from '@/lib/maintenance/taskText';
import { getReminderTone, TASK_STATUS_DISPLAY } from './taskStatuses';

/** One line of a vehicle's card. */
export function TaskStatusLine({ progress }: { progress: TaskProgress }): ReactElement {
  const formatter = useFormatter();
  const { status } = progress.intervals[0];
  const color = TONES[getReminderTone(status)].content;
  return (
    <Row style={styles.line}>
      <Icon name={TASK_STATUS_DISPLAY[status].icon} size={iconSizes.small} color={color} />
      <Fill>
        <AppText variant="bodyStrong" color={color}>
          {describeTask(formatter, progress)}
        </AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { gap: spacing.sm, paddingTop: spacing.xs } });
