import { Chip, ChipRow } from '@/components/controls/Chip';
import { DateRangeChips } from '@/components/controls/DateRangeChips';
import { FilterChip } from '@/components/controls/FilterChip';
import { getMonthToDate } from '@/components/controls/rangePresets';
import { MAX_PAGE_LIMIT } from '@/core/api/fetchAllItems';
import { useResource } from '@/core/api/useResource';
import { type DateRange, formatDateRange } from '@/core/format/dates';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { describePosition } from '@/domains/staff/staffRules';

import { type AuditedTopic, listTopicOptions } from './topics';

export type AuditFilters = { topic?: AuditedTopic; actorId?: string; range?: DateRange };

type Props = { filters: AuditFilters; isStudentHistory: boolean; onChange: (filters: AuditFilters) => void };

export function AuditFilterBar({ filters, isStudentHistory, onChange }: Props) {
  const { role } = useMe().staff;
  const today = useToday();
  const members = useResource('listStaff', { limit: MAX_PAGE_LIMIT }).data?.items ?? [];
  const changeFilters = (changed: AuditFilters) => onChange({ ...filters, ...changed });
  const { topic, actorId, range } = filters;

  return (
    <>
      <ChipRow>
        <FilterChip
          label="Module"
          allLabel="All modules"
          options={listTopicOptions(role, isStudentHistory)}
          value={topic}
          onChange={(value) => changeFilters({ topic: value })}
        />
        <FilterChip
          label="Person"
          allLabel="Everyone"
          options={members.map((member) => ({
            value: member.id,
            label: member.name,
            detail: describePosition(member),
          }))}
          value={actorId}
          onChange={(value) => changeFilters({ actorId: value })}
        />
        <Chip
          label={range ? formatDateRange(range, today) : 'Dates'}
          accessibilityLabel={range ? 'Show all dates' : 'Filter by dates'}
          isSelected={range !== undefined}
          opensPicker
          onPress={() => changeFilters({ range: range ? undefined : getMonthToDate(today) })}
        />
      </ChipRow>
      {range && <DateRangeChips value={range} onChange={(value) => changeFilters({ range: value })} />}
    </>
  );
}
