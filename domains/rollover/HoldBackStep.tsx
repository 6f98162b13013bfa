import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { MAX_PAGE_LIMIT } from '@/core/api/fetchAllItems';
import type { RolloverPlan, RolloverPlanSection } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { formatPercentage, joinDetails, pluralize } from '@/core/format/text';

import { getDestination, type RolloverForm, STAY } from './rolloverForm';

export function HoldBackStep({ form, plan }: { form: RolloverForm; plan: RolloverPlan }) {
  const [destinations, heldBackIds] = useWatch({ control: form.control, name: ['destinations', 'heldBackIds'] });
  const [openSection, setOpenSection] = useState<RolloverPlanSection>();
  const sections = plan.sections.filter(
    (section) => section.studentCount > 0 && getDestination(destinations, section) !== STAY,
  );
  if (sections.length === 0)
    return (
      <EmptyState compact icon={GraduationCap} title="Nobody is moving" message="Go on to set the new year’s fees." />
    );
  return (
    <>
      <AppText color="muted">Choose any students who repeat their year. They stay in their section.</AppText>
      <ListGroup>
        {sections.map((section) => {
          const heldBackCount = heldBackIds[section.id]?.length ?? 0;
          return (
            <ListRow
              key={section.id}
              title={section.label}
              subtitle={pluralize(section.studentCount, 'student')}
              leading={<IconTile icon={Repeat} tone={heldBackCount > 0 ? 'warning' : 'neutral'} />}
              trailing={heldBackCount > 0 ? <Badge tone="warning" label={`${heldBackCount} held back`} /> : undefined}
              onPress={() => setOpenSection(section)}
            />
          );
        })}
      </ListGroup>
      {openSection && (
        <StudentPicker
          section={openSection}
          selectedIds={heldBackIds[openSection.id] ?? []}
          onChange={(ids) =>
            form.setValue('heldBackIds', { ...heldBackIds, [openSection.id]: ids }, { shouldDirty: true })
          }
          onClose={() => setOpenSection(undefined)}
        />
      )}
    </>
  );
}

type PickerProps = {
  section: RolloverPlanSection;
  selectedIds: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
};

function StudentPicker({ section, selectedIds, onChange, onClose }: PickerProps) {
  const students = useResource('listStudents', { sectionId: section.id, status: 'active', limit: MAX_PAGE_LIMIT });
  const options = students.data?.items.map(({ id, name, admissionNo, attendancePercentage }) => ({
    value: id,
    label: name,
    detail: joinDetails(
      admissionNo,
      attendancePercentage !== null && `${formatPercentage(attendancePercentage)} attendance`,
    ),
  }));
  return (
    <PickerSheet
      multiple
      title={`Hold back in ${section.label}`}
      options={options ?? []}
      selectedValues={selectedIds}
      placeholder={<ResourcePlaceholder resource={students} subject="students" skeleton={<ListSkeleton />} />}
      onSelect={(id) =>
        onChange(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])
      }
      onClose={onClose}
    />
  );
}
