import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { SearchField } from '@/components/controls/SearchField';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useSearchText } from '@/core/forms/useSearchText';
import { StudentRow } from '@/domains/students/StudentRow';

/** Finds the student to collect from. Former students are included, because they can still owe a balance. */
export function PayerSearchScreen() {
  const search = useSearchText();
  const students = usePagedResource('listStudents', { q: search.query });

  function openPayment(studentId: string) {
    router.push(`/fees/collect?studentId=${studentId}`);
    // Going back from the receipt returns here, for the next payer.
    search.setText('');
  }

  return (
    <Screen
      header={<NavigationHeader closes title="Collect fee" subtitle="Who is paying?" />}
      toolbar={
        <SearchField autoFocus placeholder="Name, number or phone" value={search.text} onChange={search.setText} />
      }
    >
      <PagedList
        resource={students}
        subject="students"
        getKey={(student) => student.id}
        renderItem={(student) => (
          <StudentRow
            student={{ ...student, attendancePercentage: undefined }}
            onPress={() => openPayment(student.id)}
          />
        )}
        empty={
          search.query ? (
            <NoResults criteria="search" onClear={() => search.setText('')} />
          ) : (
            <EmptyState
              icon={GraduationCap}
              title="No students yet"
              message="Admit a student first, then collect their fee."
              action={{ label: 'New admission', onPress: () => router.replace('/students/new') }}
            />
          )
        }
      />
    </Screen>
  );
}
