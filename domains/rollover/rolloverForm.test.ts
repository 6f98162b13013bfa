import { createRolloverSchema, createRolloverValues, type RolloverValues, STAY } from './rolloverForm';

const plan = {
  fromAcademicYear: '2026-27',
  fromStartDate: '2026-06-01',
  fromEndDate: '2027-05-31',
  academicYear: '2027-28',
  startDate: '2027-06-01',
  endDate: '2028-05-31',
  sections: [
    { id: 'first', label: 'BCA 1 A', studentCount: 2, nextSectionId: 'final', fee: 125000.5 },
    { id: 'final', label: 'BCA 2 A', studentCount: 2, nextSectionId: null, fee: null },
  ],
};

function parseForm(values: Partial<RolloverValues>) {
  const defaultValues = createRolloverValues(plan, new Intl.NumberFormat('en-IN').format);
  return createRolloverSchema(plan, 'en-IN').safeParse({ ...defaultValues, ...values });
}

test('an untouched form follows the plan and keeps the fees', () => {
  expect(parseForm({}).data?.sections).toEqual([
    { sectionId: 'first', outcome: 'promote', nextSectionId: 'final', fee: 125000.5 },
    { sectionId: 'final', outcome: 'graduate' },
  ]);
});

test('a chosen destination replaces the suggested one', () => {
  expect(parseForm({ destinations: { first: STAY } }).data?.sections[0]).toEqual({
    sectionId: 'first',
    outcome: 'stay',
    fee: 125000.5,
  });
});

test.each([
  [{ academicYear: '2026-27' }, ['academicYear']],
  [{ startDate: '2027-05-31' }, ['startDate']],
  [{ endDate: '2027-06-01' }, ['endDate']],
  [{ fees: { first: '1.005' } }, ['fees', 'first']],
  [{ fees: { first: '1000000000' } }, ['fees', 'first']],
])('%j is refused', (values, expectedPath) => {
  expect(parseForm(values).error?.issues.map((issue) => issue.path)).toEqual([expectedPath]);
});
