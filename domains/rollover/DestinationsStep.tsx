import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import type { Option } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import type { RolloverPlan, RolloverPlanSection } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';

import { getDestination, GRADUATE, type RolloverForm, STAY } from './rolloverForm';

const fixedOptions: Option<string>[] = [
  { value: GRADUATE, label: 'Graduate', detail: 'They leave the college' },
  { value: STAY, label: 'Stay in this section', detail: 'Nobody moves' },
];

function describeDestination(destination: string, plan: RolloverPlan) {
  if (destination === GRADUATE) return { text: 'graduate', icon: GraduationCap, tone: 'success' } as const;
  if (destination === STAY) return { text: 'stay', icon: Pause, tone: 'neutral' } as const;
  const nextSection = plan.sections.find((section) => section.id === destination);
  return { text: nextSection?.label ?? 'a deleted section', icon: ArrowUpRight, tone: 'primary' } as const;
}

export function DestinationsStep({ form, plan }: { form: RolloverForm; plan: RolloverPlan }) {
  const destinations = useWatch({ control: form.control, name: 'destinations' });
  const [openSection, setOpenSection] = useState<RolloverPlanSection>();
  const sectionOptions = plan.sections.map(({ id, label }) => ({ value: id, label }));
  const sections = plan.sections.filter((section) => section.studentCount > 0);
  if (sections.length === 0)
    return (
      <EmptyState
        compact
        icon={GraduationCap}
        title="No students to move"
        message="Go on to set the new year’s fees."
      />
    );

  function renderRow(section: RolloverPlanSection) {
    const { text, icon, tone } = describeDestination(getDestination(destinations, section), plan);
    return (
      <ListRow
        key={section.id}
        title={section.label}
        subtitle={`${pluralize(section.studentCount, 'student')} to ${text}`}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => setOpenSection(section)}
      />
    );
  }

  return (
    <>
      <AppText color="muted">Tap a section to change where its students go.</AppText>
      <ListGroup>{sections.map(renderRow)}</ListGroup>
      <Notice
        message="A section graduates when its course has no later year. If that year’s section is missing, add it first."
        action={{ label: 'Add', onPress: () => router.push('/sections/new') }}
      />
      {openSection && (
        <PickerSheet
          title={`After ${openSection.label}`}
          options={[...fixedOptions, ...sectionOptions.filter((option) => option.value !== openSection.id)]}
          selectedValues={[getDestination(destinations, openSection)]}
          onSelect={(destination) =>
            form.setValue('destinations', { ...destinations, [openSection.id]: destination }, { shouldDirty: true })
          }
          onClose={() => setOpenSection(undefined)}
        />
      )}
    </>
  );
}
