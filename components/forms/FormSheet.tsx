import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Sheet } from '../overlays/Sheet';
import type { FormStatus } from '@/core/forms/useAppForm';

import { DraftNotice } from './DraftNotice';
import { FieldList } from './FieldList';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';

type Props = {
  form: FormStatus;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A form of a few fields in a sheet. The form's `onSubmit` closes it. */
export function FormSheet({ form, title, submitLabel, isDestructive, onClose, children }: Props) {
  const [isLeaving, setIsLeaving] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);

  function requestClose() {
    if (!form.hasChanges) onClose();
    else if (!form.isSubmitting) setIsLeaving(true);
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {form.submitError && <Notice tone="danger" message={form.submitError} />}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FieldList scrollViewRef={scrollViewRef}>
        <DraftNotice form={form} />
        {children}
      </FieldList>
      {isLeaving && <UnsavedChangesSheet form={form} onLeave={onClose} onClose={() => setIsLeaving(false)} />}
    </Sheet>
  );
}
