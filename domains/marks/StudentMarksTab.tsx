import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Card } from '@/components/base/Card';
import { Column } from '@/components/base/Stack';
import { BarsPlaceholder, RingPlaceholder } from '@/components/charts/placeholders';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { MarkRecord, Student } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useCan, useMe } from '@/core/session/MeContext';

import { ExamCard } from './ExamCard';
import { MarkFormSheet } from './MarkFormSheet';
import { MarksSummary } from './MarksSummary';
import { groupExamsByTerm } from './markRules';

const skeleton = (
  <LoadingRegion>
    <RingPlaceholder />
    <BarsPlaceholder />
  </LoadingRegion>
);

export function StudentMarksTab({ student }: { student: Student }) {
  const canEdit = useCan('createMark');
  const { academicYear } = useMe().institution;
  const studentMarks = useResource('listStudentMarks', { id: student.id });
  const [sheet, setSheet] = useState<{ mark?: MarkRecord; template?: MarkRecord }>();

  function addMark() {
    const latestMarkId = studentMarks.data?.exams.at(-1)?.markIds[0];
    const latestMark = studentMarks.data?.items.find((mark) => mark.id === latestMarkId);
    const continuesLatestExam = latestMark?.academicYear === academicYear || student.status !== 'active';
    setSheet({ template: continuesLatestExam ? latestMark : undefined });
  }

  const addAction = canEdit ? { label: 'Add mark', icon: Plus, onPress: addMark } : undefined;
  return (
    <>
      <ResourceView resource={studentMarks} subject="marks" skeleton={skeleton} hideOfflineNotice>
        {({ items, exams }) =>
          exams.length === 0 ? (
            <Card>
              <EmptyState
                compact
                icon={NotebookText}
                title="No marks yet"
                message="Exam results appear here by term, with totals and a trend."
                action={addAction}
              />
            </Card>
          ) : (
            <>
              <MarksSummary exams={exams} />
              {addAction && <Button compact variant="tinted" {...addAction} />}
              {groupExamsByTerm(exams).map((term) => (
                <Column key={term.title}>
                  <SectionHeader title={term.title} />
                  {term.exams.map((exam) => (
                    <ExamCard
                      key={exam.exam}
                      exam={exam}
                      marks={items.filter((mark) => exam.markIds.includes(mark.id))}
                      onEditMark={canEdit ? (mark) => setSheet({ mark }) : undefined}
                    />
                  ))}
                </Column>
              ))}
            </>
          )
        }
      </ResourceView>
      {sheet && <MarkFormSheet student={student} {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
