import {
  createSheetDraftKey,
  createSheetSchema,
  createSheetValues,
  listDraftSelections,
  type SheetValues,
} from './markSheet';

const rows = [
  { studentId: 'aarav', name: 'Aarav Shah', admissionNo: '2026-0001', marks: 40, maxMarks: 50, version: 2 },
  { studentId: 'diya', name: 'Diya Menon', admissionNo: '2026-0002', marks: null, maxMarks: null, version: 0 },
];

function parseSheet(values: Partial<SheetValues>) {
  return createSheetSchema(rows).safeParse({ ...createSheetValues(rows), ...values });
}

test('an untouched sheet sends no entries', () => {
  expect(parseSheet({}).data).toEqual({ maxMarks: 50, entries: [] });
});

test('a blank is sent as no mark and 0 as a mark', () => {
  const { data } = parseSheet({ edits: { aarav: { text: ' ', version: 2 }, diya: { text: '0', version: 0 } } });

  expect(data?.entries.map((entry) => entry.marks)).toEqual([null, 0]);
});

test('an entry carries the version that was on screen when it was typed', () => {
  expect(parseSheet({ edits: { aarav: { text: '45', version: 1 } } }).data?.entries[0]?.version).toBe(1);
});

test('a new maximum is sent for every stored mark', () => {
  expect(parseSheet({ maxMarks: '60' }).data?.entries).toEqual([{ studentId: 'aarav', marks: 40, version: 2 }]);
});

test('a maximum below a stored mark is refused on that row', () => {
  expect(parseSheet({ maxMarks: '30' }).error?.issues.map((issue) => issue.path)).toEqual([['edits', 'aarav']]);
});

test('a draft key lists its selection again', () => {
  const selection = {
    sectionId: 'section-1',
    academicYear: '2026-27',
    term: 'Term "1"',
    exam: 'Unit 2.1',
    subject: 'Optics',
  };

  expect(listDraftSelections(['staff.invite', createSheetDraftKey(selection)])).toEqual([selection]);
});
