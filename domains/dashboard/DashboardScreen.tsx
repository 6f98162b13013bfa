import { LargeHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import { usePagedResource } from '@/core/api/usePagedResource';
import { formatDate } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';

export function DashboardScreen() {
  const sections = usePagedResource('listSections', undefined);
  return (
    <Screen header={<LargeHeader title="Today" subtitle={formatDate(useToday(), 'EEEE, d MMM')} />}>
      <PagedList
        resource={sections}
        subject="sections"
        getKey={(section) => section.id}
        empty={null}
        renderItem={(section) => <ListRow title={section.label} subtitle={section.departmentName} />}
      />
    </Screen>
  );
}
