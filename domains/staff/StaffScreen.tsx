import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Card } from '@/components/base/Card';
import { ChipRow } from '@/components/controls/Chip';
import { FilterChip } from '@/components/controls/FilterChip';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { listOptions } from '@/components/controls/options';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LargeHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import type { Role } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { roleLabels } from '@/core/format/text';
import { useSearchText } from '@/core/forms/useSearchText';
import { useCan, useMe } from '@/core/session/MeContext';
import { DepartmentFilter } from '@/domains/sections/DepartmentFilter';

import { StaffRow } from './StaffRow';

const statusLabels = { active: 'Active', invited: 'Invited', deactivated: 'Deactivated' };

const argsByStatus = {
  active: { active: true },
  invited: { active: true, invitationPending: true },
  deactivated: { active: false },
};

type Filters = { role?: Role; departmentId?: string; status?: keyof typeof statusLabels };

export function StaffScreen() {
  const { institution } = useMe();
  const canInvite = useCan('inviteStaff');
  const search = useSearchText();
  const [filters, setFilters] = useState<Filters>({ status: 'active' });
  const { role, departmentId, status } = filters;
  const directory = usePagedResource('listStaff', {
    q: search.query,
    role,
    departmentId,
    ...(status && argsByStatus[status]),
  });
  const inviteStaff = () => router.push('/staff/invite');

  function clearFilters() {
    search.setText('');
    setFilters({});
  }

  const isOnlyMember = directory.items.length === 1 && !search.query && !role && !departmentId && status === 'active';
  return (
    <Screen
      header={
        <LargeHeader
          title="Staff"
          subtitle={institution.name}
          actions={
            canInvite && (
              <>
                <IconButton
                  icon={FileUp}
                  label="Invite from a spreadsheet"
                  onPress={() => router.push('/staff/import')}
                />
                <IconButton icon={MailPlus} label="Invite staff" onPress={inviteStaff} />
              </>
            )
          }
        />
      }
      toolbar={
        <>
          <SearchField placeholder="Name, email or phone" value={search.text} onChange={search.setText} />
          <ChipRow>
            <FilterChip
              label="Role"
              allLabel="All roles"
              options={listOptions(roleLabels)}
              value={role}
              onChange={(value) => setFilters({ ...filters, role: value })}
            />
            <DepartmentFilter
              value={departmentId}
              onChange={(value) => setFilters({ ...filters, departmentId: value })}
            />
            <FilterChip
              label="Status"
              allLabel="Everyone"
              options={listOptions(statusLabels)}
              value={status}
              onChange={(value) => setFilters({ ...filters, status: value })}
            />
          </ChipRow>
        </>
      }
    >
      <PagedList
        resource={directory}
        subject="staff"
        getKey={(member) => member.id}
        renderItem={(member) => <StaffRow member={member} />}
        header={
          isOnlyMember && (
            <Card>
              <EmptyState
                compact
                icon={Users}
                title="It’s just you so far"
                message="Invite your office, faculty and HR. They get a link by email."
                action={{ label: 'Invite a colleague', icon: MailPlus, onPress: inviteStaff }}
              />
            </Card>
          )
        }
        empty={<NoResults criteria={search.query ? 'both' : 'filters'} onClear={clearFilters} />}
      />
    </Screen>
  );
}
