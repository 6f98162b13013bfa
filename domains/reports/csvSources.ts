import type { CsvTable } from '@/components/feedback/useCsvExport';
import { fetchAllItems } from '@/core/api/fetchAllItems';
import type { ArgsOf, ItemOf, PagedQueryName } from '@/core/api/operations';
import { buildRows, type Columns } from '@/core/csv/buildRows';
import type { DateRange } from '@/core/format/dates';
import type { AppThunk } from '@/core/store/store';

/** Something to export. `label` is shown in the export menu and names the file. */
export type CsvSource = {
  label: string;
  loadRows: (onProgress: (rowCount: number) => void) => AppThunk<Promise<CsvTable['rows']>>;
};

/** Exports every page of a list. */
export function createListSource<Name extends PagedQueryName>(
  label: string,
  name: Name,
  args: ArgsOf<Name>,
  columns: Columns<ItemOf<Name>>,
): CsvSource {
  return {
    label,
    loadRows: (onProgress) => async (dispatch) =>
      buildRows(columns, await dispatch(fetchAllItems(name, args, onProgress))),
  };
}

/** Exports rows that the screen has in full. There is no source until they have loaded. */
export function createLoadedSource<Item>(label: string, items: Item[] | undefined, columns: Columns<Item>) {
  return items && ({ label, loadRows: () => async () => buildRows(columns, items) } satisfies CsvSource);
}

/** "collections-by-day-2026-10-01-to-2026-10-15" */
export function formatFileName(label: string, { from, to }: DateRange) {
  return `${label.toLowerCase().replace(/[^a-z0-9]+/g, '-')}-${from === to ? from : `${from}-to-${to}`}`;
}
