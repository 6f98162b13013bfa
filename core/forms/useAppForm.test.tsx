import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { z } from 'zod';

import { startTestStore } from '@/testing/testStore';

import { createRequiredText } from './fieldSchemas';
import { useAppForm } from './useAppForm';

const schema = z.object({ name: createRequiredText('Enter a name') });

function createApiError(code, fields = {}) {
  return { status: 409, code, fields, members: {} };
}

/** Each call starts a new store, as an app restart does. */
async function renderForm(onSubmit = jest.fn(), options = {}) {
  const store = await startTestStore();
  const { result } = renderHook(
    () => useAppForm({ schema, defaultValues: { name: '' }, draftKey: 'form', onSubmit, ...options }),
    {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
  result.current.register('name');
  return {
    result,
    enterName: (name) => act(async () => result.current.setValue('name', name, { shouldDirty: true })),
    submit: () => act(() => result.current.submit()),
  };
}

test('invalid input is not submitted', async () => {
  const onSubmit = jest.fn();
  const { result, submit } = await renderForm(onSubmit);

  await submit();

  expect(onSubmit).not.toHaveBeenCalled();
  expect(result.current.getFieldState('name').error.message).toBe('Enter a name');
});

test('two taps submit once', async () => {
  const onSubmit = jest.fn();
  const { result, enterName } = await renderForm(onSubmit);
  await enterName('Diya');

  await act(() => Promise.all([result.current.submit(), result.current.submit()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a retry after a restart sends the same values and record id', async () => {
  const onSubmit = jest.fn().mockRejectedValue(createApiError('no_response'));
  const firstRun = await renderForm(onSubmit);
  await firstRun.enterName('Diya');
  await firstRun.submit();

  await (await renderForm(onSubmit)).submit();

  expect(onSubmit.mock.calls[1]).toEqual([{ name: 'Diya' }, onSubmit.mock.calls[0][1]]);
});

test('a saved form leaves no draft', async () => {
  const { enterName, submit } = await renderForm();
  await enterName('Diya');

  await submit();

  expect((await renderForm()).result.current.isDraftRestored).toBe(false);
});

test('a discarded form leaves no draft', async () => {
  const { result, enterName } = await renderForm();
  await enterName('Diya');

  await act(async () => result.current.discardChanges());

  expect((await renderForm()).result.current.isDraftRestored).toBe(false);
});

test('the server’s refusal appears under its field', async () => {
  const { result, enterName, submit } = await renderForm(jest.fn().mockRejectedValue(createApiError('name_taken')), {
    errorMessages: { name_taken: 'That name is taken' },
    errorFields: { name_taken: 'name' },
  });
  await enterName('Physics');

  await submit();

  expect(result.current.getFieldState('name').error.message).toBe('That name is taken');
});

test('input that is changed back leaves no draft', async () => {
  const { enterName } = await renderForm();
  await enterName('Diya');

  await enterName('');

  expect((await renderForm()).result.current.isDraftRestored).toBe(false);
});

describe('the draft of a record that was edited since', () => {
  const original = { name: 'Diya', phone: '9000000101', version: 1 };

  async function restoreDraftOn(record) {
    await (await renderForm(jest.fn(), { defaultValues: original })).enterName('Diya Menon');
    return (await renderForm(jest.fn(), { defaultValues: record })).result.current.getValues();
  }

  test('takes the other edit and its version', async () => {
    const values = await restoreDraftOn({ ...original, phone: '9000000202', version: 2 });

    expect(values).toEqual({ name: 'Diya Menon', phone: '9000000202', version: 2 });
  });

  test('keeps its own version when both changed the same field', async () => {
    const values = await restoreDraftOn({ ...original, name: 'Diya M', version: 2 });

    expect(values).toEqual({ ...original, name: 'Diya Menon' });
  });
});
