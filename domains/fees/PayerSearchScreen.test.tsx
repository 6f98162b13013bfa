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
