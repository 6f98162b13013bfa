import Papa from 'papaparse';

/** A number stays a number in a spreadsheet, and a string stays text. */
export type CsvCell = string | number | null | undefined;

// Without a byte order mark, Excel reads UTF-8 as the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

const formulaPrefix = /^(\s*[=+\-@]|[\t\r])/;
const calendarDate = /^\d{4}-\d{2}-\d{2}$/;
const numericText = /^[\d\s().,/:-]*\d[\d\s().,/:-]*$/;

function protectText(cell: CsvCell) {
  if (typeof cell !== 'string') return cell;
  if (formulaPrefix.test(cell)) return `'${cell}`;
  // A leading tab is invisible, and stops Excel from turning 0123456789 into a number or 2026-0003 into a date.
  return numericText.test(cell) && !calendarDate.test(cell) ? `\t${cell}` : cell;
}

/** Encodes rows, the header first, as a CSV file that Excel opens without changing or running any text. */
export function encodeCsv(rows: CsvCell[][]) {
  const protectedRows = rows.map((row) => row.map(protectText));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(protectedRows, { quotes: (cell) => typeof cell === 'string' && cell.startsWith('\t') })
  );
}
