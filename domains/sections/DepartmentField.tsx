import Building from 'lucide-react-native/icons/building';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import type { FieldProps } from '@/components/forms/FieldFrame';
import { SelectField } from '@/components/forms/SelectField';
import type { Department } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';

export function listDepartmentOptions(departments: Department[] = []): Option<string>[] {
  return departments.map(({ id, name }) => ({ value: id, label: name }));
}

/** The value is a department id, or '' when empty. */
export function DepartmentField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & { clearable?: boolean },
) {
  const departments = useResource('listDepartments', undefined);
  return (
    <SelectField
      {...props}
      options={listDepartmentOptions(departments.data?.items)}
      placeholder="Choose a department"
      emptyContent={
        <ResourceView resource={departments} subject="departments" skeleton={<ListSkeleton rowCount={3} />}>
          {() => (
            <EmptyState
              compact
              icon={Building}
              title="No departments yet"
              message="Admin and Management add them under More, then Departments."
            />
          )}
        </ResourceView>
      }
    />
  );
}
