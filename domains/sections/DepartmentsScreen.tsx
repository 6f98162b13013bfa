import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAction } from '@/components/feedback/useAction';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import { ActionSheet } from '@/components/overlays/ActionMenu';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import { type Department, useDeleteDepartmentMutation } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { joinDetails, pluralize } from '@/core/format/text';
import { useCan, useMe } from '@/core/session/MeContext';

import { DepartmentSheet } from './DepartmentSheet';
import { departmentErrorMessages } from './wording';

type OpenSheet = { kind: 'actions'; department: Department } | { kind: 'form'; department?: Department };

function openSections({ id }: Department) {
  router.push({ pathname: '/sections', params: { departmentId: id } });
}

export function DepartmentsScreen() {
  const confirm = useConfirm();
  const showToast = useToast();
  const canEdit = useCan('createDepartment');
  const departments = usePagedResource('listDepartments', undefined);
  const [deleteDepartment] = useDeleteDepartmentMutation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const addAction = { label: 'Add department', icon: Plus, onPress: () => setSheet({ kind: 'form' }) };

  const deletion = useAction(async ({ id, name }: Department) => {
    const message = 'Only a department with no sections or staff can be deleted.';
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteDepartment({ id }).unwrap();
    showToast({ message: `${name} was deleted` });
  }, departmentErrorMessages);

  return (
    <Screen
      header={<NavigationHeader title="Departments" subtitle={useMe().institution.name} />}
      footer={canEdit && departments.items.length > 0 && <Button {...addAction} />}
    >
      <PagedList
        resource={departments}
        subject="departments"
        getKey={(department) => department.id}
        renderItem={(department) => (
          <ListRow
            title={department.name}
            subtitle={joinDetails(pluralize(department.sectionCount, 'section'), `${department.staffCount} staff`)}
            leading={<IconTile icon={Building} />}
            action={
              canEdit && (
                <IconButton
                  plain
                  icon={Ellipsis}
                  label={`Actions for ${department.name}`}
                  onPress={() => setSheet({ kind: 'actions', department })}
                />
              )
            }
            onPress={() => openSections(department)}
          />
        )}
        empty={
          <EmptyState
            icon={Building}
            title="No departments yet"
            message="Departments group your sections and staff, and filter every report."
            action={canEdit ? addAction : undefined}
          />
        }
      />
      {sheet?.kind === 'actions' && (
        <ActionSheet
          title={sheet.department.name}
          onClose={closeSheet}
          actions={[
            { label: 'Rename', icon: Pencil, onPress: () => setSheet({ kind: 'form', department: sheet.department }) },
            { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deletion.run(sheet.department) },
          ]}
        />
      )}
      {sheet?.kind === 'form' && <DepartmentSheet department={sheet.department} onClose={closeSheet} />}
    </Screen>
  );
}
