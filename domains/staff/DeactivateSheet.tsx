import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import type { Section, Staff } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { pluralize } from '@/core/format/text';
import { SectionTile } from '@/domains/sections/SectionRow';
import { describeWeeklyPeriods } from '@/domains/timetable/week';

import { useStaffSections } from './useStaffSections';

type Props = { member: Staff; onConfirm: () => void; onClose: () => void };

export function DeactivateSheet({ member, onConfirm, onClose }: Props) {
  const sections = useStaffSections(member.id);
  const slots = useResource('getStaffTimetable', { id: member.id }).data?.slots;

  function describeWorkload(section: Section) {
    return slots && describeWeeklyPeriods(slots.filter((slot) => slot.sectionId === section.id).length);
  }

  function confirmDeactivation() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={`Deactivate ${member.name}?`}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label="Deactivate" onPress={confirmDeactivation} />
          <Button variant="neutral" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <AppText color="muted">
        They are signed out at once. Their records stay, and you can reactivate them later.
      </AppText>
      <ResourceView resource={sections} subject="their sections" skeleton={<ListSkeleton rowCount={2} />}>
        {(items) =>
          items.length > 0 && (
            <>
              <Notice
                tone="warning"
                message={`They leave ${pluralize(items.length, 'section')} behind. Ask the office to hand their periods over.`}
              />
              <ListGroup>
                {items.map((section) => (
                  <ListRow
                    key={section.id}
                    title={section.label}
                    subtitle={describeWorkload(section)}
                    leading={<SectionTile section={section} />}
                  />
                ))}
              </ListGroup>
            </>
          )
        }
      </ResourceView>
    </Sheet>
  );
}
