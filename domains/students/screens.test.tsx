import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

const student = {
  id: 'student-1',
  admissionNo: '2026-0001',
  name: 'Diya Menon',
  dob: null,
  gender: 'female',
  phone: '9000000101',
  email: '',
  address: 'Pune',
  guardianName: 'Suresh Menon',
  guardianPhone: '9000000201',
  course: 'B.Com',
  year: 1,
  sectionName: 'A',
  departmentName: 'Commerce',
  admissionDate: '2026-06-01',
  status: 'active',
  leftOn: null,
  enquiryId: null,
  erasedAt: null,
};

async function openStudent(role, overrides = {}) {
  const routes = {
    'GET /students/student-1': { ...student, ...overrides },
    'GET /students/student-1/memberships': { items: [], nextCursor: null },
  };
  await renderApp('/students/student-1', { role, routes });
  await screen.findByText('2026-0001');
}

async function openConversion() {
  const routes = {
    'GET /sections': { items: [{ id: 'section-1', course: 'B.Com' }], nextCursor: null },
    'GET /enquiries/enquiry-1': {
      id: 'enquiry-1',
      name: 'Rohan Gupta',
      phone: '9000000101',
      email: '',
      course: 'B.Com',
    },
  };
  await renderApp('/students/new?enquiryId=enquiry-1', { routes });
  await screen.findByText('Filled in from Rohan Gupta’s enquiry');
}

test('the record shows what is missing', async () => {
  await openStudent('admin');

  expect(screen.getByText('Missing: date of birth')).toBeOnTheScreen();
});

test('faculty have no edit controls', async () => {
  await openStudent('faculty');

  expect(screen.queryByRole('button', { name: /Edit student|More actions/ })).toBeNull();
});

test('an erased student cannot be edited or readmitted', async () => {
  await openStudent('management', { status: 'withdrawn', erasedAt: '2026-06-09T05:00:00Z' });

  await userEvent.press(screen.getByRole('button', { name: 'More actions' }));

  expect(screen.getByText('History of changes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit student|Readmit|Erase/ })).toBeNull();
});

test('a conversion is prefilled from the enquiry', async () => {
  await openConversion();

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('9000000101');
});

test('a field’s error goes once the field is filled in', async () => {
  await openConversion();
  await userEvent.press(screen.getByRole('button', { name: 'Next: guardian' }));
  await screen.findByText('Choose a gender');

  await userEvent.press(screen.getByRole('radio', { name: 'Male' }));

  expect(screen.queryByText('Choose a gender')).toBeNull();
});
