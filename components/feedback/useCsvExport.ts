import { useToast } from '../overlays/Toast';
import { type CsvCell, encodeCsv } from '@/core/csv/encodeCsv';
import { useServices } from '@/core/device/ServicesContext';
import { useFormat } from '@/core/format/useFormat';

import { useAction } from './useAction';

/** Below this many rows an export is over before its progress could be read. */
const PROGRESS_THRESHOLD = 2000;

/** `name` has no extension, and the first row is the header. */
export type CsvTable = { name: string; rows: CsvCell[][] };

/** Builds a CSV file on the phone and opens the share sheet. Pass `onProgress` on to `fetchAllItems`. */
export function useCsvExport<Args extends unknown[]>(
  buildTable: (onProgress: (rowCount: number) => void, ...args: Args) => CsvTable | Promise<CsvTable>,
) {
  const { documents } = useServices();
  const { formatCount } = useFormat();
  const showToast = useToast();

  function showProgress(rowCount: number) {
    if (rowCount >= PROGRESS_THRESHOLD)
      showToast({ message: `Exporting… ${formatCount(rowCount, 'row')} so far`, tone: 'neutral' });
  }

  return useAction(async (...args: Args) => {
    const { name, rows } = await buildTable(showProgress, ...args);
    await documents.shareFile({ name: `${name}.csv`, content: encodeCsv(rows), mimeType: 'text/csv' });
  });
}
