import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/useAction';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { type Task, useTakeOverTaskMutation } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

import { TaskRing } from './TaskRow';
import { isOverdue, isUnfinished } from './taskRules';
import { describeDueDate, priorityLabels, statusLabels, statusTones, taskErrorMessages } from './wording';

export function TaskSummary({ task, progress }: { task: Task; progress: number }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Row gap="card">
        <TaskRing task={task} progress={progress} size={isNarrow ? 64 : 84} />
        <Column gap="sm" grow>
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
            {task.title}
          </AppText>
          <Row gap="sm" wrap>
            <Badge label={statusLabels[task.status]} tone={statusTones[task.status]} />
            <Badge
              label={`${priorityLabels[task.priority]} priority`}
              tone={task.priority === 'high' ? 'danger' : 'neutral'}
            />
          </Row>
        </Column>
      </Row>
      {isOverdue(task, today) && <Notice tone="danger" icon={AlarmClock} message={describeDueDate(task, today)} />}
      {!!task.description && (
        <Card>
          <AppText selectable>{task.description}</AppText>
        </Card>
      )}
    </>
  );
}

function TakeoverNotice({ task }: { task: Task }) {
  const [takeOverTask] = useTakeOverTaskMutation();
  const takeover = useAction(() => takeOverTask({ id: task.id }).unwrap(), taskErrorMessages);
  return (
    <Notice
      tone="warning"
      message={`${task.assignerName}, who assigned this, has been deactivated. Take it over to edit or cancel it.`}
      action={{ label: 'Take over', onPress: takeover.run }}
    />
  );
}

export function TaskDetails({ task }: { task: Task }) {
  const canReassign = useCan('reassignTasks');
  const canTakeOver = useCan('takeOverTask') && !task.assignerActive && isUnfinished(task);
  return (
    <>
      {!task.assigneeActive && isUnfinished(task) && (
        <Notice
          tone="warning"
          message={`${task.assigneeName} has been deactivated`}
          action={
            canReassign ? { label: 'Reassign', onPress: () => router.push(`/staff/${task.assigneeId}`) } : undefined
          }
        />
      )}
      {canTakeOver && <TakeoverNotice task={task} />}
      <ListGroup>
        <DetailRow label="Due" value={formatDate(task.dueDate, 'EEE, d MMM yyyy')} />
        <DetailRow label="Assignee" value={task.assigneeName} />
        <DetailRow label="Assigned by" value={task.assignerName} />
      </ListGroup>
    </>
  );
}
