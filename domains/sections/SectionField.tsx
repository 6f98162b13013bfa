import Layers from 'lucide-react-native/icons/layers';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import type { FieldProps } from '@/components/forms/FieldFrame';
import { SelectField } from '@/components/forms/SelectField';
import type { Section } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { joinDetails, pluralize } from '@/core/format/text';

export function listSectionOptions(sections: Section[] = []): Option<string>[] {
  return sections.map(({ id, label, departmentName, studentCount }) => ({
    value: id,
    label,
    detail: joinDetails(departmentName, pluralize(studentCount, 'student')),
  }));
}

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & {
  /** Offers only the sections for which it returns true. */
  filter?: (section: Section) => boolean;
  clearable?: boolean;
};

/** The value is a section id, or '' when empty. */
export function SectionField<Input extends FieldValues, Output>({
  filter = () => true,
  ...fieldProps
}: Props<Input, Output>) {
  const sections = useResource('listSections', undefined);
  return (
    <SelectField
      {...fieldProps}
      options={listSectionOptions(sections.data?.items.filter(filter))}
      placeholder="Choose a section"
      emptyContent={
        <ResourceView resource={sections} subject="sections" skeleton={<ListSkeleton rowCount={3} />}>
          {() => (
            <EmptyState
              compact
              icon={Layers}
              title="No sections to choose"
              message="Admin and Management add sections under More, then Sections."
            />
          )}
        </ResourceView>
      }
    />
  );
}
