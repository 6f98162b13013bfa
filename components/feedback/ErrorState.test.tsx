import { render, screen } from '@testing-library/react-native';

import { ErrorState } from './ErrorState';

function renderError(status: number, code: string) {
  render(
    <ErrorState title="Couldn’t load fees" error={{ status, code, fields: {}, members: {} }} onRetry={jest.fn()} />,
  );
}

test('a server failure offers a retry', () => {
  renderError(500, 'internal_error');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a forbidden read states the missing access and offers no retry', () => {
  renderError(403, 'role_forbidden');

  expect(screen.getByText('Your role doesn’t have access to this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
