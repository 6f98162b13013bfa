import { router } from 'expo-router';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { ProgressRing } from '@/components/meters/ProgressRing';
import type { Task } from '@/core/api/generated/endpoints';
import { useToday } from '@/core/session/clock';
import type { ColorName } from '@/tokens/colors';

import { COMPLETE_PROGRESS, isOverdue, isUnfinished } from './taskRules';
import { describeDueDate, priorityLabels, statusLabels, statusTones } from './taskText';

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
  const dueText = describeDueDate(task, today);
  const assigneeText = task.assigneeActive ? task.assigneeName : `${task.assigneeName} (deactivated)`;
  return (
    <ListRow
      title={task.title}
      leading={<TaskRing task={task} size={56} isAnimated={false} />}
      subtitle={
        <>
          {isOverdue(task, today) ? (
            <AppText variant="captionStrong" color="danger">
              {dueText}
            </AppText>
          ) : (
            dueText
          )}
          {`\n${counterpart === 'assigner' ? `From ${task.assignerName}` : assigneeText}`}
        </>
      }
      trailing={<TaskBadge task={task} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}
