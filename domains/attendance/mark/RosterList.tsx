import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useCallback, useMemo } from 'react';

import { cycleMark, type OpenClass } from '../drafts';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { useContentInsets } from '@/components/layout/Screen';
import { type Refreshable, useRefreshControl } from '@/components/layout/useRefreshControl';
import { ListCell } from '@/components/lists/ListCell';
import { ListGroupItem } from '@/components/lists/ListGroup';
import { useToast } from '@/components/overlays/Toast';
import { useServices } from '@/core/device/ServicesContext';
import { matchesQuery } from '@/core/format/text';
import { useAppDispatch } from '@/core/store/hooks';

import { RosterRow } from './RosterRow';

type Props = {
  openClass: OpenClass;
  query: string;
  onClearQuery: () => void;
  header: ReactElement;
  refreshes: Refreshable;
};

export function RosterList({ openClass, query, onClearQuery, header, refreshes }: Props) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();
  const students = useMemo(
    () => openClass.students.filter(({ name, admissionNo }) => matchesQuery(`${name} ${admissionNo}`, query)),
    [openClass.students, query],
  );
  const cycleStudent = useCallback(
    (studentId: string) => {
      haptics.playTick();
      dispatch(cycleMark(openClass, studentId)).catch(() =>
        showToast({ message: 'This phone’s storage is full, so your marks aren’t being kept.', tone: 'danger' }),
      );
    },
    [dispatch, haptics, openClass, showToast],
  );

  return (
    <FlashList
      data={students}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === students.length - 1}>
          <RosterRow openClass={openClass} student={item} onCycle={cycleStudent} />
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        openClass.students.length > 0 ? (
          <NoResults criteria="search" onClear={onClearQuery} />
        ) : (
          <EmptyState
            icon={Users}
            title="No students"
            message="Nobody was in this section on this date. Try another date, or ask the office to admit students."
          />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(refreshes)}
      contentContainerStyle={useContentInsets()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
