import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';

import { IconTile } from '@/components/base/IconTile';
import { ContactActions, useContactLinks } from '@/components/controls/ContactActions';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { SectionMembershipList, Student } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { formatDate } from '@/core/format/dates';
import { useCan } from '@/core/session/MeContext';

import { SectionHistory } from './SectionHistory';
import { listMissingDetails } from './rules';
import { formatGender } from './wording';

const LONG_DATE = 'd MMMM yyyy';

function GuardianRow({ student: { guardianName, guardianPhone } }: { student: Student }) {
  const { callPhone, textPhone } = useContactLinks();
  return (
    <ListRow
      title={guardianName || 'Name not recorded'}
      subtitle={guardianPhone || 'Phone not recorded'}
      action={
        !!guardianPhone && (
          <>
            <IconButton icon={Phone} label="Call guardian" onPress={() => callPhone(guardianPhone)} />
            <IconButton icon={MessageCircle} label="Text guardian" onPress={() => textPhone(guardianPhone)} />
          </>
        )
      }
    />
  );
}

function PersonalDetails({ student }: { student: Student }) {
  const canEdit = useCan('updateStudent');
  const missingDetails = listMissingDetails(student);
  return (
    <>
      {missingDetails.length > 0 && (
        <Notice
          tone="warning"
          message={`Missing: ${missingDetails.join(', ')}`}
          action={canEdit ? { label: 'Add', onPress: () => router.push(`/students/${student.id}/edit`) } : undefined}
        />
      )}
      <ContactActions phone={student.phone} email={student.email} />
      <ListGroup>
        <DetailRow label="Date of birth" value={student.dob && formatDate(student.dob, LONG_DATE)} />
        <DetailRow label="Gender" value={formatGender(student.gender)} />
        <DetailRow label="Phone" value={student.phone} />
        <DetailRow label="Email" value={student.email} />
        <DetailRow label="Address" value={student.address} />
      </ListGroup>
      <SectionHeader title="Guardian" />
      <ListGroup>
        <GuardianRow student={student} />
      </ListGroup>
    </>
  );
}

type Props = { student: Student; memberships: Resource<SectionMembershipList> };

export function PersonalTab({ student, memberships }: Props) {
  const canReadEnquiry = useCan('getEnquiry');
  return (
    <>
      {student.erasedAt ? (
        <Notice message="This student’s personal details were erased." />
      ) : (
        <PersonalDetails student={student} />
      )}
      <SectionHeader title="Admission" />
      <ListGroup>
        <DetailRow label="Department" value={student.departmentName} />
        <DetailRow label="Admitted" value={formatDate(student.admissionDate, LONG_DATE)} />
        {canReadEnquiry && student.enquiryId && (
          <ListRow
            title="Came from an enquiry"
            leading={<IconTile icon={MessagesSquare} />}
            onPress={() => router.push(`/enquiries/${student.enquiryId}`)}
          />
        )}
      </ListGroup>
      <SectionHeader title="Section history" />
      <ResourceView
        resource={memberships}
        subject="the section history"
        skeleton={<ListSkeleton rowCount={1} />}
        hideOfflineNotice
      >
        {({ items }) => <SectionHistory memberships={items} />}
      </ResourceView>
    </>
  );
}
