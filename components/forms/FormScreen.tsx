import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { NavigationHeader } from '../layout/Header';
import { Screen, useContentInsets } from '../layout/Screen';
import type { FormStatus } from '@/core/forms/useAppForm';

import { DraftNotice } from './DraftNotice';
import { FieldList } from './FieldList';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';

/** The footer's height, and room for the focused field's error. */
const KEYBOARD_CLEARANCE = 130;

/** Scrolls the focused field above the keyboard and the footer. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentInsets(), { flexGrow: 1 }]}
    >
      <FieldList scrollViewRef={scrollViewRef}>{children}</FieldList>
    </KeyboardAwareScrollView>
  );
}

type Props = {
  form: FormStatus;
  title: string;
  subtitle?: string;
  submitLabel: string;
  toolbar?: ReactNode;
  /** Replaces the submit button, for a form with steps or two actions. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A form's screen, with its submit button, its failure, and a question before unsaved input is left. */
export function FormScreen({ form, title, subtitle, submitLabel, toolbar, footer, children }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(form.hasChanges, ({ data: { action } }) =>
    // The timeout lets an `onSubmit` that navigates return first. Leaving during its request is ignored,
    // because that navigation would then close another screen.
    setTimeout(() => {
      if (form.isSubmitted()) navigation.dispatch(action);
      else if (!form.isSubmitting) setBlockedAction(action);
    }),
  );

  return (
    <Screen
      header={<NavigationHeader closes title={title} subtitle={subtitle} />}
      toolbar={toolbar}
      footer={
        <>
          {form.submitError && <Notice tone="danger" message={form.submitError} />}
          {footer ?? <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />}
        </>
      }
    >
      <FormScrollView>
        <DraftNotice form={form} />
        {children}
      </FormScrollView>
      {blockedAction && (
        <UnsavedChangesSheet
          form={form}
          onClose={() => setBlockedAction(undefined)}
          onLeave={() => navigation.dispatch(blockedAction)}
        />
      )}
    </Screen>
  );
}
