import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';

import { getMonthToDate } from '@/components/controls/rangePresets';
import { useResource } from '@/core/api/useResource';
import { type DateRange, formatDateRange } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { useSection } from '@/domains/sections/useSection';

export type ReportFilter = DateRange & { departmentId?: string; sectionId?: string };

const rangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() }).refine(({ from, to }) => from <= to);

/** The filter lives in the route's params, so each link to another report carries it along. */
export function useReportFilter(): ReportFilter {
  const today = useToday();
  const { from, to, departmentId, sectionId } = useLocalSearchParams<Partial<ReportFilter>>();
  return useMemo(
    () => ({ ...(rangeSchema.safeParse({ from, to }).data ?? getMonthToDate(today)), departmentId, sectionId }),
    [from, to, departmentId, sectionId, today],
  );
}

export function changeReportFilter(change: Partial<ReportFilter>) {
  router.setParams(change);
}

export function openReport(path: string, params: Record<string, string | number | undefined>) {
  const definedParams = Object.entries(params).filter(([, value]) => value !== undefined);
  router.push({ pathname: `/reports/${path}`, params: Object.fromEntries(definedParams) });
}

function useDepartmentName(departmentId: string | undefined) {
  const departments = useResource('listDepartments', undefined, { skip: !departmentId }).data?.items;
  return departmentId ? departments?.find(({ id }) => id === departmentId)?.name : 'All departments';
}

/** "1–15 Oct · Physics" */
export function useFilterDescription(filter: ReportFilter) {
  const today = useToday();
  const departmentName = useDepartmentName(filter.departmentId);
  const section = useSection(filter.sectionId, { skip: !filter.sectionId }).data;
  const scope = filter.sectionId ? section?.label : departmentName;
  return joinDetails(formatDateRange(filter, today), scope);
}
