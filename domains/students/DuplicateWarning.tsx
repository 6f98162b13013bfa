import { Column } from '@/components/base/Stack';
import { Notice } from '@/components/feedback/Notice';
import { ListGroup } from '@/components/lists/ListGroup';
import { useResource } from '@/core/api/useResource';

import { StudentRow } from './StudentRow';
import type { StudentDetails } from './schemas';

/** Advises only, so it shows nothing while loading or offline. */
export function DuplicateWarning({ details: { name, dob, phone } }: { details: StudentDetails }) {
  const matches = useResource('listLikelyDuplicates', { name, dob, phone: phone.trim() }).data?.items ?? [];
  if (matches.length === 0) return null;
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        message="This student may already be here. Check the record below, or carry on if this is someone else."
      />
      <ListGroup>
        {matches.map((student) => (
          <StudentRow key={student.id} student={student} />
        ))}
      </ListGroup>
    </Column>
  );
}
