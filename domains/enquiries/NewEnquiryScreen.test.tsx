import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { NO_RESPONSE } from '@/testing/fakeServer';
import { renderApp } from '@/testing/renderApp';

// A toast can expire while a slow run loads the next screen, so its announcement is checked.
async function waitForToast(message) {
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message));
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function submitEnquiry(createEnquiry) {
  await renderApp('/enquiries/new', { routes: { 'POST /enquiries': createEnquiry } });
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Rohan Gupta');
  fireEvent.changeText(screen.getByLabelText('Phone'), '9000000101');
  fireEvent.changeText(screen.getByLabelText('Course of interest'), 'B.Com');
  await pressButton('Save enquiry');
}

test('a save is confirmed', async () => {
  await submitEnquiry(({ body }) => body);

  await waitForToast('Enquiry saved');
});

test('a retry with other values says that the first attempt was saved', async () => {
  let storedEnquiry;
  await submitEnquiry(({ body }) => {
    if (storedEnquiry) return storedEnquiry;
    storedEnquiry = body;
    throw NO_RESPONSE;
  });
  await screen.findByText(/You are offline/);
  fireEvent.changeText(screen.getByLabelText('Phone'), '9000000202');

  await pressButton('Save enquiry');

  await waitForToast(expect.stringContaining('without your later changes'));
});

test('the form stays open during its request, so a failure is shown', async () => {
  let failRequest;
  await submitEnquiry(() => new Promise((_resolve, reject) => (failRequest = reject)));
  await pressButton('Close');

  await act(async () => failRequest(NO_RESPONSE));

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});
