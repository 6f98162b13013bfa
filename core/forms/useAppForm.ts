import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useStore } from 'react-redux';
import type { z } from 'zod';

import { describeError, type ErrorMessages, isApiError } from '@/core/api/errors';
import { draftValues } from '@/core/offline/storedValues';
import { useAppDispatch } from '@/core/store/hooks';
import type { RootState } from '@/core/store/store';

import { type FormDraft, rebaseFormDraft } from './formDraft';

type Options<Input extends FieldValues, Output> = {
  schema: z.ZodType<Output, Input>;
  /** Read once, when the form mounts. */
  defaultValues: NoInfer<Input>;
  /** Stores the input on the phone under this key until it is saved or discarded. Omit it for passwords. */
  draftKey?: string;
  errorMessages?: ErrorMessages;
  /** The field under which each problem code is shown, for codes that the server ties to no field. */
  errorFields?: Record<string, FieldPath<NoInfer<Input>>>;
  /** `recordId` is the client-made id for a create. It stays the same across retries and restarts. */
  onSubmit: (values: Output, recordId: string) => Promise<unknown>;
};

/** What FormScreen and FormSheet need of a form. */
export type FormStatus = {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  submitError: string | undefined;
  hasChanges: boolean;
  keepsDraft: boolean;
  isDraftRestored: boolean;
  /** True once `onSubmit` has succeeded. */
  isSubmitted: () => boolean;
  discardChanges: () => void;
};

export type AppForm<Input extends FieldValues, Output = unknown> = UseFormReturn<Input, unknown, Output> & FormStatus;

/** react-hook-form with validation, a stored draft, a guard against a second tap, and the server's errors. */
export function useAppForm<Input extends FieldValues, Output>(options: Options<Input, Output>): AppForm<Input, Output> {
  const { schema, draftKey, errorMessages, errorFields, onSubmit } = options;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [defaultValues] = useState(options.defaultValues);
  const [draft, setDraft] = useState(() => {
    const stored = draftKey && (store.getState().drafts[draftKey] as FormDraft<Input> | undefined);
    return stored ? rebaseFormDraft(stored, defaultValues) : undefined;
  });
  const [recordId, setRecordId] = useState(() => draft?.recordId ?? randomUUID());
  const [submitError, setSubmitError] = useState<string>();
  const phase = useRef<'editing' | 'submitting' | 'submitted'>('editing');

  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...draft?.values } as DefaultValues<Input>,
  });
  const { getValues, subscribe } = form;
  const baseValues = draft?.baseValues ?? defaultValues;

  useEffect(() => {
    if (!draftKey) return;
    let savedJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === savedJson || phase.current === 'submitted') return;
        savedJson = json;
        // The store freezes what it holds and the form mutates its values, so the draft is a copy.
        const nextDraft = { recordId, values: JSON.parse(json), baseValues };
        const isUnchanged = json === JSON.stringify(defaultValues);
        dispatch(isUnchanged ? draftValues.removeValue(draftKey) : draftValues.saveValue(draftKey, nextDraft)).catch(
          () => setSubmitError('This phone’s storage is full, so your draft isn’t being kept.'),
        );
      },
    });
  }, [baseValues, defaultValues, dispatch, draftKey, getValues, recordId, subscribe]);

  function removeDraft() {
    if (draftKey) void dispatch(draftValues.removeValue(draftKey));
  }

  function showError(error: unknown) {
    const message = describeError(error, errorMessages);
    const fieldNames = isApiError(error) ? [errorFields?.[error.code] ?? Object.keys(error.fields)].flat() : [];
    const knownNames = fieldNames.filter((name) => get(getValues(), name) !== undefined);
    knownNames.forEach((name) => form.setError(name as FieldPath<Input>, { message }, { shouldFocus: true }));
    if (knownNames.length === 0) setSubmitError(message);
  }

  async function sendValues(values: Output) {
    try {
      await onSubmit(values, recordId);
      phase.current = 'submitted';
      removeDraft();
      setRecordId(randomUUID());
    } catch (error) {
      showError(error);
    }
  }

  async function submit() {
    if (phase.current === 'submitting') return;
    phase.current = 'submitting';
    setSubmitError(undefined);
    await form.handleSubmit(sendValues)();
    if (phase.current === 'submitting') phase.current = 'editing';
  }

  return {
    ...form,
    submit,
    submitError,
    isSubmitting: form.formState.isSubmitting,
    hasChanges: form.formState.isDirty || draft !== undefined,
    keepsDraft: draftKey !== undefined,
    isDraftRestored: draft !== undefined,
    isSubmitted: () => phase.current === 'submitted',
    discardChanges() {
      form.reset(defaultValues);
      removeDraft();
      setDraft(undefined);
      setRecordId(randomUUID());
    },
  };
}
