import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { z } from 'zod';

import { Column, Row } from '@/components/base/Stack';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen, useContentInsets } from '@/components/layout/Screen';
import type { Section } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { type DateRange, formatDate, getMonthRange, listDates, shiftMonths } from '@/core/format/dates';
import { useToday } from '@/core/session/clock';
import { ExportButton } from '@/domains/reports/ExportButton';
import { combineResources } from '@/domains/reports/combineResources';
import { createLoadedSource } from '@/domains/reports/csvSources';
import { SectionPicker } from '@/domains/sections/SectionPicker';
import { spacing } from '@/tokens/layout';

import { DayLegend } from './DayLegend';
import { RegisterGrid } from './RegisterGrid';
import { RegisterSkeleton } from './RegisterSkeleton';
import { createRegisterColumns } from './csvColumns';
import { useRegisterSection } from './useRegisterSection';

function RegisterToolbar({ section, month }: { section: Section; month: DateRange }) {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const changeMonth = (offset: number) => router.setParams({ month: shiftMonths(month.from, offset) });
  return (
    <Row gap="sm">
      <Row grow>
        <Chip
          isSelected
          opensPicker
          label={section.label}
          accessibilityLabel={`Section: ${section.label}`}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      <IconButton icon={ChevronLeft} label="Previous month" onPress={() => changeMonth(-1)} />
      <IconButton icon={ChevronRight} label="Next month" disabled={month.to >= today} onPress={() => changeMonth(1)} />
      {isPicking && (
        <SectionPicker
          title="Section"
          selectedId={section.id}
          onSelect={(sectionId) => router.setParams({ sectionId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

export function RegisterScreen() {
  const params = useLocalSearchParams<{ sectionId?: string; month?: string }>();
  const today = useToday();
  const month = getMonthRange(z.iso.date().catch(today).parse(params.month));
  const isPastMonth = month.to < today;
  const sectionResource = useRegisterSection(params.sectionId);
  const section = sectionResource.data;
  const register = useResource(
    'getAttendanceRegister',
    { id: section?.id ?? '', month: month.from },
    { skip: !section },
  );
  const csvSource = createLoadedSource(
    `Register ${section?.label}`,
    register.data?.students,
    createRegisterColumns(listDates(month)),
  );
  const insets = useContentInsets();

  return (
    <Screen
      header={
        <NavigationHeader
          title="Monthly register"
          subtitle={formatDate(month.from, 'MMMM yyyy')}
          actions={<ExportButton range={month} sources={[csvSource]} />}
        />
      }
      toolbar={section && <RegisterToolbar section={section} month={month} />}
    >
      <Column grow style={{ ...insets, paddingBottom: insets.paddingBottom - spacing.section }}>
        {section === null ? (
          <EmptyState
            icon={Users}
            title="No sections yet"
            message="The register starts once a section has students."
            action={{ label: 'Open sections', onPress: () => router.push('/sections') }}
          />
        ) : (
          <ResourceView
            resource={combineResources({ sectionResource, register })}
            subject="the register"
            skeleton={<RegisterSkeleton />}
          >
            {(data) =>
              data.register.students.length === 0 ? (
                <EmptyState
                  icon={Users}
                  title="No students this month"
                  message="Choose another month or section."
                  action={
                    isPastMonth
                      ? { label: 'Show this month', onPress: () => router.setParams({ month: today }) }
                      : undefined
                  }
                />
              ) : (
                <>
                  <RegisterGrid register={data.register} refreshes={register} />
                  <DayLegend />
                </>
              )
            }
          </ResourceView>
        )}
      </Column>
    </Screen>
  );
}
