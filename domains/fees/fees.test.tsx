import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/testing/renderApp';

const student = {
  id: 'student-1',
  name: 'Diya Menon',
  admissionNo: '2026-0001',
  sectionLabel: 'B.Sc Physics 1 A',
  status: 'active',
};

test('the search is empty again for the next payer', async () => {
  await renderApp('/fees/collect', { routes: { 'GET /students': { items: [student], nextCursor: null } } });
  const payerRow = await screen.findByRole('button', { name: /Diya Menon/ });
  fireEvent.changeText(screen.getByRole('searchbox'), 'menon');
  await userEvent.press(payerRow);

  await act(async () => router.back());

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('a section fee is saved with the version that it edited', async () => {
  const fee = {
    sectionId: 'section-1',
    course: 'B.Com',
    year: 1,
    name: 'A',
    label: 'B.Com 1 A',
    amount: 500,
    version: 3,
  };
  const setFee = jest.fn(() => fee);
  await renderApp('/fees/structure', {
    routes: {
      'GET /section-fees': { items: [fee], academicYears: [], nextCursor: null },
      'PUT /sections/section-1/fee': setFee,
    },
  });
  await userEvent.press(await screen.findByRole('button', { name: /B.Com/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Save fee' }));

  expect(setFee.mock.calls[0][0].body).toMatchObject({ amount: 500, version: 3 });
});

const unsetFee = { sectionId: 'section-1', course: 'B.Com', year: 1, name: 'A', amount: null, version: 1 };

test('the notice counts the sections without a fee on all pages', async () => {
  await renderApp('/fees/structure', {
    routes: {
      'GET /section-fees': ({ params }) => ({
        items: params.cursor ? [] : [unsetFee],
        academicYears: [],
        nextCursor: params.cursor ? null : 'page-2',
        unsetCount: 120,
      }),
    },
  });

  expect(await screen.findByText('120 sections have no fee yet')).toBeOnTheScreen();
});
