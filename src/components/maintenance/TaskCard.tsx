import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Fill, Row } from '@/components/common/Row';
import { TONES } from '@/components/common/tones';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { TaskProgress } from '@/lib/maintenance/taskProgress';
import { describeDuePoint, describeIntervals, describeRemainder } from '@/lib/maintenance/taskText';
import { TASK_STATUS_DISPLAY } from './taskStatuses';

function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function TaskCard({ task, intervals }: TaskProgress): ReactElement {
  const formatter = useFormatter();
  const [urgentInterval] = intervals;
  const display = TASK_STATUS_DISPLAY[urgentInterval.status];
  const color = TONES[display.tone].content;
  return (
    <Card>
      <Row style={styles.header}>
        <View style={styles.title}>
          <AppText variant="rowTitle" role="heading">
            {task.name}
          </AppText>
          <AppText variant="secondary">{describeIntervals(formatter, task)}</AppText>
        </View>
        <Badge {...display} />
      </Row>
      <ProgressBar label={task.name} fraction={urgentInterval.fraction} color={color} />
      <View>
        <AppText variant="bodyStrong" color={urgentInterval.status === 'ok' ? 'onSurface' : color}>
          {capitalizeSentence(describeRemainder(formatter, urgentInterval))}
        </AppText>
        <AppText variant="secondary">
          {capitalizeSentence(describeDuePoint(formatter, intervals))}
        </AppText>
      </View>
      <Row style={styles.actions}>
        <Fill>
          <Button
            label="Mark done"
            accessibilityLabel={`Mark done: ${task.name}`}
            icon="check"
            variant="tonal"
            onPress={() =>
              router.push({ pathname: '/maintenance/record/new', params: { taskId: task.id } })
            }
          />
        </Fill>
        <IconButton
          icon="pencil-outline"
          label={`Edit ${task.name}`}
          onPress={() =>
            router.push({ pathname: '/maintenance/task/[id]', params: { id: task.id } })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  // The badge wraps under the title when less than the basis would remain beside it.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  actions: { gap: spacing.sm },
});
