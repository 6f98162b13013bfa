import { router } from 'expo-router';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { Section } from '@/core/api/generated/endpoints';
import { joinDetails, pluralize } from '@/core/format/text';
import type { Tone } from '@/tokens/colors';

const tonesByYear: Tone[] = ['primary', 'success', 'warning'];

export function SectionTile({ section }: { section: Section }) {
  return <IconTile text={`Y${section.year}`} tone={tonesByYear[(section.year - 1) % tonesByYear.length]} />;
}

/** Opens the section. */
export function SectionRow({ section }: { section: Section }) {
  return (
    <ListRow
      title={section.label}
      subtitle={joinDetails(section.departmentName, pluralize(section.studentCount, 'student'))}
      leading={<SectionTile section={section} />}
      trailing={section.facultyIds.length === 0 ? <Badge tone="warning" label="No faculty" /> : undefined}
      onPress={() => router.push(`/sections/${section.id}`)}
    />
  );
}
