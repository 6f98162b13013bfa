import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import type { AuditEntry } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';

import { AuditEntryRow } from './AuditEntryRow';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AuditFilterBar, type AuditFilters } from './AuditFilterBar';

/** The institution's log, or with `studentId` one student's history. */
export function AuditLogScreen({ studentId }: { studentId?: string }) {
  const format = useFormat();
  const [filters, setFilters] = useState<AuditFilters>({});
  const [openEntry, setOpenEntry] = useState<AuditEntry>();
  const { topic, actorId, range } = filters;
  const isStudentHistory = studentId !== undefined;
  const entries = usePagedResource('listAuditEntries', { studentId, topic, actorId, ...range });
  const student = useResource('getStudent', { id: studentId ?? '' }, { skip: !isStudentHistory });

  return (
    <Screen
      header={
        isStudentHistory ? (
          <NavigationHeader title="History" subtitle={student.data?.name} />
        ) : (
          <NavigationHeader title="Audit log" subtitle="Who changed what, and when" />
        )
      }
      toolbar={<AuditFilterBar filters={filters} isStudentHistory={isStudentHistory} onChange={setFilters} />}
    >
      <PagedList
        resource={entries}
        subject={isStudentHistory ? 'the history' : 'the audit log'}
        getKey={(entry) => String(entry.id)}
        renderItem={(entry) => <AuditEntryRow entry={entry} format={format} onPress={() => setOpenEntry(entry)} />}
        empty={
          topic || actorId || range ? (
            <EmptyState
              compact
              icon={SearchX}
              title="No changes match"
              message="Try another module, person or period."
              action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
            />
          ) : (
            <EmptyState
              icon={History}
              title="No changes yet"
              message="Each change appears here, with who made it and what it replaced."
            />
          )
        }
      />
      {openEntry && (
        <AuditEntrySheet entry={openEntry} linksToStudent={!isStudentHistory} onClose={() => setOpenEntry(undefined)} />
      )}
    </Screen>
  );
}
