import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { ActionSheet } from '@/components/overlays/ActionMenu';
import type { DateRange } from '@/core/format/dates';
import { useAppDispatch } from '@/core/store/hooks';

import { type CsvSource, formatFileName } from './csvSources';

type Props = { range: DateRange; sources: (CsvSource | undefined)[] };

/** Exports the only source at once, or asks which one. */
export function ExportButton({ range, sources }: Props) {
  const dispatch = useAppDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const { run, isBusy } = useCsvExport(async (onProgress, source: CsvSource) => ({
    name: formatFileName(source.label, range),
    rows: await dispatch(source.loadRows(onProgress)),
  }));
  const actions = sources
    .filter((source) => source !== undefined)
    .map((source) => ({ label: source.label, icon: FileSpreadsheet, onPress: () => void run(source) }));
  return (
    <>
      <IconButton
        icon={Share}
        label="Export CSV"
        isBusy={isBusy}
        disabled={actions.length === 0}
        onPress={() => (actions.length > 1 ? setIsChoosing(true) : actions[0]?.onPress())}
      />
      {isChoosing && <ActionSheet title="Export as CSV" actions={actions} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
