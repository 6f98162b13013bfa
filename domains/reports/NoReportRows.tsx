import CalendarSearch from 'lucide-react-native/icons/calendar-search';

import { getYearToDate } from '@/components/controls/rangePresets';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

import { changeReportFilter, type ReportFilter } from './useReportFilter';

type Props = { filter: ReportFilter; compact?: boolean };

/** Offers the next wider view: without the department and section, and then the academic year. */
export function NoReportRows({ filter, compact }: Props) {
  const year = getYearToDate(useToday(), useMe().institution.academicYearStart);

  function getSuggestion() {
    if (filter.departmentId || filter.sectionId) {
      const onPress = () => changeReportFilter({ departmentId: undefined, sectionId: undefined });
      return { message: 'Nothing matches these filters.', action: { label: 'Clear filters', onPress } };
    }
    if (filter.from <= year.from && filter.to >= year.to) return { message: 'Records appear here as they are made.' };
    const onPress = () => changeReportFilter(year);
    return { message: 'Nothing was recorded on these dates.', action: { label: 'Show the whole year', onPress } };
  }

  return <EmptyState compact={compact} icon={CalendarSearch} title="No data for this period" {...getSuggestion()} />;
}
