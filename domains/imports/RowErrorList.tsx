import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { ImportReport } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';

import type { ImportKind } from './importKinds';
import { buildRejectedRows, describeCause, getErrorFieldLabel } from './wording';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 25;

export function RowErrorList({ kind, report }: { kind: ImportKind; report: ImportReport }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const shareRows = useCsvExport(() => ({ name: `${kind.fileName}-to-fix`, rows: buildRejectedRows(report) }));
  const hiddenCount = report.errors.length - visibleCount;
  if (report.errors.length === 0) return null;
  return (
    <>
      <SectionHeader title="To fix" action={{ label: 'Share these rows', onPress: shareRows.run }} />
      <ListGroup>
        {report.errors.slice(0, visibleCount).map((error) => (
          <ListRow
            key={`${error.row}:${error.field}`}
            title={joinDetails(`Row ${error.row}`, getErrorFieldLabel(error))}
            subtitle={describeCause(error)}
            leading={<IconTile icon={CircleAlert} tone="danger" />}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={`Show more (${hiddenCount} left)`}
            onPress={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </ListGroup>
    </>
  );
}
