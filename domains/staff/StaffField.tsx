import Users from 'lucide-react-native/icons/users';
import type { FieldValues } from 'react-hook-form';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import type { FieldProps } from '@/components/forms/FieldFrame';
import { SelectField } from '@/components/forms/SelectField';
import { MAX_PAGE_LIMIT } from '@/core/api/fetchAllItems';
import type { Staff } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';

import { describePosition, getStatusLabel } from './staffRules';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> & {
  /** Offers only the members for whom it returns true. */
  filter?: (member: Staff) => boolean;
  multiple?: boolean;
  clearable?: boolean;
};

/** The value is a member's id, or '' when empty. With `multiple` it is an array of ids. Active members are offered by default. */
export function StaffField<Input extends FieldValues, Output>({
  filter = (member) => member.active,
  ...fieldProps
}: Props<Input, Output>) {
  const directory = useResource('listStaff', { limit: MAX_PAGE_LIMIT });
  const members = directory.data?.items.filter(filter) ?? [];
  return (
    <SelectField
      {...fieldProps}
      options={members.map((member) => ({
        value: member.id,
        label: member.name,
        detail: joinDetails(describePosition(member), getStatusLabel(member)),
      }))}
      placeholder={fieldProps.multiple ? 'Choose people' : 'Choose a person'}
      emptyContent={
        <ResourceView resource={directory} subject="staff" skeleton={<ListSkeleton rowCount={3} />}>
          {() => (
            <EmptyState
              compact
              icon={Users}
              title="Nobody to choose"
              message="HR and Management invite people under Staff."
            />
          )}
        </ResourceView>
      }
    />
  );
}
