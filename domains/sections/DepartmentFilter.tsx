import { FilterChip } from '@/components/controls/FilterChip';
import { useResource } from '@/core/api/useResource';

import { listDepartmentOptions } from './DepartmentField';

type Props = { value: string | undefined; onChange: (departmentId: string | undefined) => void };

export function DepartmentFilter(props: Props) {
  const departments = useResource('listDepartments', undefined).data?.items;
  return (
    <FilterChip {...props} label="Department" allLabel="All departments" options={listDepartmentOptions(departments)} />
  );
}
