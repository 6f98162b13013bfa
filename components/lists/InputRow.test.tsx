import { fireEvent, render, screen } from '@testing-library/react-native';

import { InputRow } from './InputRow';

function createRow(value) {
  return <InputRow title="Aarav Shah" inputWidth={88} value={value} />;
}

function getInput() {
  return screen.getByLabelText('Aarav Shah');
}

test('focusing a filled input selects its text', () => {
  render(createRow('40'));

  expect(getInput()).toHaveProp('selectTextOnFocus', true);
});

test('text typed into an empty input is not selected', () => {
  render(createRow(''));
  fireEvent(getInput(), 'focus');
  screen.rerender(createRow('81.'));

  expect(getInput()).toHaveProp('selectTextOnFocus', false);
});

test('typed text is selected when the input is focused again', () => {
  render(createRow(''));
  screen.rerender(createRow('81.5'));
  fireEvent(getInput(), 'blur');

  expect(getInput()).toHaveProp('selectTextOnFocus', true);
});
