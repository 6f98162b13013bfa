import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import type { SectionFee } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useCan, useMe } from '@/core/session/MeContext';

import { SectionFeeSheet } from './SectionFeeSheet';

export function FeeStructureScreen({ requestedYear }: { requestedYear?: string }) {
  const currentYear = useMe().institution.academicYear;
  const academicYear = requestedYear ?? currentYear;
  const { formatCount, formatMoney } = useFormat();
  const canEdit = useCan('setSectionFee');
  const [editedFee, setEditedFee] = useState<SectionFee>();
  const fees = usePagedResource('listSectionFees', { academicYear });
  // A read of its own keeps the chips in place while another year loads.
  const academicYears = useResource('listSectionFees', { academicYear: currentYear }).data?.academicYears ?? [];
  const unsetCount = fees.data?.unsetCount ?? 0;

  return (
    <Screen
      header={<NavigationHeader title="Section fees" subtitle={`Per student for ${academicYear}`} />}
      toolbar={
        academicYears.length > 1 && (
          <ChipRow>
            {academicYears.map((year) => (
              <Chip
                key={year}
                label={year}
                isSelected={year === academicYear}
                onPress={() => router.setParams({ academicYear: year })}
              />
            ))}
          </ChipRow>
        )
      }
    >
      <PagedList
        resource={fees}
        subject="the fees"
        getKey={(fee) => fee.sectionId}
        header={
          unsetCount > 0 && (
            <Notice tone="warning" message={`${formatCount(unsetCount, 'section has', 'sections have')} no fee yet`} />
          )
        }
        renderItem={(fee) => (
          <ListRow
            title={fee.course}
            subtitle={`Year ${fee.year} · Section ${fee.name}`}
            leading={<IconTile text={`Y${fee.year}`} />}
            trailing={
              fee.amount === null ? (
                <Badge tone="warning" label="Not set" />
              ) : (
                <AppText variant="bodyStrong" color={canEdit ? 'primary' : 'text'}>
                  {formatMoney(fee.amount)}
                </AppText>
              )
            }
            onPress={canEdit ? () => setEditedFee(fee) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon={Layers}
            title="No sections yet"
            message="Each section has its own fee. Create the sections first."
            action={{ label: 'Open sections', onPress: () => router.push('/sections') }}
          />
        }
      />
      {editedFee && (
        <SectionFeeSheet fee={editedFee} academicYear={academicYear} onClose={() => setEditedFee(undefined)} />
      )}
    </Screen>
  );
}
