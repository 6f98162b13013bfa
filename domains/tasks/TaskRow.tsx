import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ProgressRing } from '@/components/meters/ProgressRing';
import type { Task } from '@/core/api/generated/endpoints';
import { useToday } from '@/core/session/clock';
import type { ColorName } from '@/tokens/colors';
import { spacing } from '@/tokens/layout';

import { COMPLETE_PROGRESS, isOverdue, isUnfinished } from './taskRules';
import { describeDueDate, priorityLabels, statusLabels, statusTones } from './wording';

type RingProps = { task: Task; progress?: number; size: number; isAnimated?: boolean };

export function TaskRing({ task, progress = task.progress, ...ringProps }: RingProps) {
  const today = useToday();
  function selectColor(): ColorName {
    if (task.status === 'cancelled') return 'neutralFill';
    if (progress === COMPLETE_PROGRESS) return 'successFill';
    return isOverdue(task, today) ? 'dangerFill' : 'primary';
  }
  return <ProgressRing percentage={progress} label={`${progress}%`} color={selectColor()} {...ringProps} />;
}

function TaskBadge({ task }: { task: Task }) {
  if (!isUnfinished(task)) return <Badge label={statusLabels[task.status]} tone={statusTones[task.status]} />;
  if (task.priority === 'normal') return null;
  return <Badge label={priorityLabels[task.priority]} tone={task.priority === 'high' ? 'danger' : 'neutral'} />;
}

/** `counterpart` is the person whom the row names: the one that the list does not already imply. */
export function TaskRow({ task, counterpart }: { task: Task; counterpart: 'assigner' | 'assignee' }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const isTaskOverdue = isOverdue(task, today);
  const assigneeText = task.assigneeActive ? task.assigneeName : `${task.assigneeName} (deactivated)`;
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/tasks/${task.id}`)}>
      <TaskRing task={task} size={56} isAnimated={false} />
      <Column grow style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {task.title}
        </AppText>
        <AppText variant={isTaskOverdue ? 'captionStrong' : 'caption'} color={isTaskOverdue ? 'danger' : 'muted'}>
          {describeDueDate(task, today)}
        </AppText>
        <Row gap="xs" spread wrap>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {counterpart === 'assigner' ? `From ${task.assignerName}` : assigneeText}
          </AppText>
          {isNarrow && <TaskBadge task={task} />}
        </Row>
      </Column>
      {!isNarrow && <TaskBadge task={task} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: 14 },
  text: { gap: 2 },
});
