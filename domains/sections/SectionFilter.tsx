import { FilterChip } from '@/components/controls/FilterChip';
import { useResource } from '@/core/api/useResource';

import { listSectionOptions } from './SectionField';

type Props = {
  value: string | undefined;
  onChange: (sectionId: string | undefined) => void;
  /** Offers only this department's sections. */
  departmentId?: string;
};

export function SectionFilter({ departmentId, ...chipProps }: Props) {
  const sections = useResource('listSections', undefined).data?.items.filter(
    (section) => !departmentId || section.departmentId === departmentId,
  );
  return <FilterChip {...chipProps} label="Section" allLabel="All sections" options={listSectionOptions(sections)} />;
}
