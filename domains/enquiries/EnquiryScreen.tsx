import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { ContactActions } from '@/components/controls/ContactActions';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton, ProfileSkeleton } from '@/components/feedback/Skeleton';
import { useAction } from '@/components/feedback/useAction';
import { NavigationHeader } from '@/components/layout/Header';
import { PersonHeader } from '@/components/layout/PersonHeader';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import { type Enquiry, type FollowUpList, useUpdateEnquiryMutation } from '@/core/api/generated/endpoints';
import { combineRefresh, type Resource } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';

import { EnquiryTimeline } from './EnquiryTimeline';
import { FollowUpSheet } from './FollowUpSheet';
import { MarkLostSheet } from './MarkLostSheet';
import { StageCard } from './StageCard';
import { isEnquiryOpen } from './enquiryRules';
import { enquiryErrorMessages, enquirySourceLabels, enquiryStatusLabels, enquiryStatusTones } from './wording';

export function EnquiryScreen({ enquiryId }: { enquiryId: string }) {
  const resource = useResource('getEnquiry', { id: enquiryId });
  const followUps = useResource('listFollowUps', { id: enquiryId });
  const [openSheet, setOpenSheet] = useState<'followUp' | 'lost'>();
  const enquiry = resource.data;
  const closeSheet = () => setOpenSheet(undefined);

  function renderFooter() {
    if (enquiry?.studentId) {
      const openStudent = () => router.push(`/students/${enquiry.studentId}`);
      return <Button icon={GraduationCap} label="Open student" onPress={openStudent} />;
    }
    if (!enquiry || !isEnquiryOpen(enquiry)) return undefined;
    return (
      <Row wrap gap="sm" align="stretch">
        <Button grow variant="tinted" label="Add follow-up" onPress={() => setOpenSheet('followUp')} />
        <Button
          grow
          icon={UserPlus}
          label="Convert"
          onPress={() => router.push(`/students/new?enquiryId=${enquiryId}`)}
        />
      </Row>
    );
  }

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          actions={enquiry && <EnquiryMenu enquiry={enquiry} onMarkLost={() => setOpenSheet('lost')} />}
        />
      }
      footer={renderFooter()}
      refreshes={combineRefresh(resource, followUps)}
    >
      <ResourceView resource={resource} subject="this enquiry" skeleton={<ProfileSkeleton />}>
        {(loaded) => <EnquiryDetails enquiry={loaded} followUps={followUps} />}
      </ResourceView>
      {openSheet === 'followUp' && <FollowUpSheet enquiryId={enquiryId} onClose={closeSheet} />}
      {openSheet === 'lost' && <MarkLostSheet enquiryId={enquiryId} onClose={closeSheet} />}
    </ScrollScreen>
  );
}

function EnquiryMenu({ enquiry, onMarkLost }: { enquiry: Enquiry; onMarkLost: () => void }) {
  const [updateEnquiry] = useUpdateEnquiryMutation();
  const markInterested = useAction(
    () => updateEnquiry({ id: enquiry.id, enquiryEdit: { status: 'interested' } }).unwrap(),
    enquiryErrorMessages,
  );
  const isOpen = isEnquiryOpen(enquiry);
  return (
    <ActionMenu
      title={enquiry.name}
      actions={[
        isOpen &&
          enquiry.status !== 'interested' && { label: 'Mark interested', icon: Star, onPress: markInterested.run },
        { label: 'Edit details', icon: Pencil, onPress: () => router.push(`/enquiries/${enquiry.id}/edit`) },
        isOpen && { label: 'Mark lost', icon: UserX, isDestructive: true, onPress: onMarkLost },
      ]}
    />
  );
}

function EnquiryDetails({ enquiry, followUps }: { enquiry: Enquiry; followUps: Resource<FollowUpList> }) {
  const { status } = enquiry;
  return (
    <>
      <PersonHeader
        name={enquiry.name}
        subtitle={joinDetails(enquiry.course, enquirySourceLabels[enquiry.source])}
        badge={<Badge label={enquiryStatusLabels[status]} tone={enquiryStatusTones[status]} />}
      />
      <ContactActions phone={enquiry.phone} email={enquiry.email} />
      {status === 'lost' ? (
        <Notice icon={UserX} message={`Lost: ${enquiry.lostReason}`} />
      ) : (
        <StageCard status={status} />
      )}
      <SectionHeader title="Follow-ups" />
      <ResourceView
        resource={followUps}
        subject="follow-ups"
        skeleton={<ListSkeleton rowCount={2} />}
        hideOfflineNotice
      >
        {({ items }) => <EnquiryTimeline enquiry={enquiry} followUps={items} />}
      </ResourceView>
      <SectionHeader title="Contact" />
      <ListGroup>
        <DetailRow label="Phone" value={enquiry.phone} />
        <DetailRow label="Email" value={enquiry.email} />
      </ListGroup>
      {!!enquiry.notes && (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <AppText selectable>{enquiry.notes}</AppText>
          </Card>
        </>
      )}
    </>
  );
}
