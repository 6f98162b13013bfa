import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';

import { IconTile } from '@/components/base/IconTile';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { Staff } from '@/core/api/generated/endpoints';
import { SectionRow } from '@/domains/sections/SectionRow';

import { canTeach } from './staffRules';
import { useStaffSections } from './useStaffSections';

export function StaffSections({ member }: { member: Staff }) {
  const sections = useStaffSections(member.id);
  const hasSections = !!sections.data?.length;
  if (!hasSections && (member.role !== 'faculty' || !member.active)) return null;
  const openTimetable = () => router.push({ pathname: '/timetable', params: { staffId: member.id } });
  return (
    <>
      <SectionHeader
        title="Sections"
        action={hasSections ? { label: 'Timetable', onPress: openTimetable } : undefined}
      />
      {hasSections && !canTeach(member) && (
        <Notice tone="warning" message="They can no longer mark attendance. These sections need another teacher." />
      )}
      <ResourceView
        resource={sections}
        subject="their sections"
        skeleton={<ListSkeleton rowCount={2} />}
        hideOfflineNotice
      >
        {(items) => (
          <ListGroup>
            {items.map((section) => (
              <SectionRow key={section.id} section={section} />
            ))}
            {!hasSections && (
              <ListRow
                title="No sections yet"
                subtitle="Admin or Management adds them to a section’s faculty."
                leading={<IconTile icon={Layers} tone="neutral" />}
              />
            )}
          </ListGroup>
        )}
      </ResourceView>
    </>
  );
}
