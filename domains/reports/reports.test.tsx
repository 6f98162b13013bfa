import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/testing/renderApp';

const emptyList = { items: [], nextCursor: null };
const counts = { attendedCount: 5, entryCount: 6, percentage: 83.3 };
const student = { studentId: 'student-1', name: 'Diya Menon', admissionNo: '2026-0001', sectionLabel: 'B.Com 1 A' };

function renderAdmissions(dayCounts: number[]) {
  const days = dayCounts.map((count, index) => ({ date: `2026-06-0${index + 1}`, count }));
  const report = { total: 0, previousTotal: 0, days, byCourse: [], enrolment: [] };
  return renderApp('/reports/admissions', { routes: { 'GET /reports/admissions': report } });
}

test('each chart of an empty period says that it has no data', async () => {
  await renderAdmissions([0, 0]);

  expect(await screen.findAllByText('No data for this period')).toHaveLength(3);
});

test('a screen reader steps to the previous day that has a value', async () => {
  await renderAdmissions([4, 0, 2]);

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByText('1 Jun · 4')).toBeOnTheScreen();
});

test('a malformed range in a link falls back to this month', async () => {
  const { server } = await renderApp('/reports/admissions?from=soon&to=2026-02-31');
  await screen.findByText('Admission report');

  expect(server.requests.find(({ route }) => route === 'GET /reports/admissions')?.params).toMatchObject({
    from: '2026-06-01',
    to: TODAY,
  });
});

test('the call button dials the number of a student who owes fees', async () => {
  const items = [{ ...student, contactPhone: '90000 00201', balance: 500 }];
  const { services } = await renderApp('/reports/balances', {
    routes: { 'GET /reports/balances': { ...emptyList, items, total: 500, totalCount: 1 } },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Call about Diya Menon' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:9000000201');
});

test('the register opens on a section and shows attended out of marked classes', async () => {
  const students = [{ ...student, ...counts, attendedCounts: [5], entryCounts: [6] }];
  await renderApp('/reports/register', {
    role: 'faculty',
    routes: {
      'GET /sections': { ...emptyList, items: [{ id: 'section-1', label: 'B.Com 1 A', facultyIds: [] }] },
      'GET /sections/section-1/register': { from: '2026-06-01', to: '2026-06-30', students },
    },
  });

  expect(await screen.findByLabelText('1 June: 5 of 6')).toBeOnTheScreen();
});

test('the results open with the department of the overview', async () => {
  const { server } = await renderApp('/reports/results?departmentId=physics');
  await screen.findByText('Couldn’t load results');

  const request = server.requests.find(({ route }) => route === 'GET /reports/results');

  expect(request.params.departmentId).toBe('physics');
});
