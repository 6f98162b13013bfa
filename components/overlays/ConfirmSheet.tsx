import { createContext, type ReactNode, use, useCallback, useState } from 'react';

import { AppText } from '../base/AppText';
import { Button } from '../controls/Button';

import { runAfterDismissal, Sheet } from './Sheet';

type Question = { title: string; message: string; confirmLabel: string; cancelLabel?: string; isDestructive?: boolean };

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Returns a function that asks a question in a sheet. Close any other sheet first: iOS shows one at a time. */
export function useConfirm() {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const askQuestion = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setPending({ ...question, resolve })),
    [],
  );

  function answerQuestion(isConfirmed: boolean) {
    setPending(undefined);
    runAfterDismissal(() => pending?.resolve(isConfirmed));
  }

  return (
    <ConfirmContext value={askQuestion}>
      {children}
      {pending && (
        <Sheet
          title={pending.title}
          onClose={() => answerQuestion(false)}
          footer={
            <>
              <Button
                variant={pending.isDestructive ? 'danger' : 'primary'}
                label={pending.confirmLabel}
                onPress={() => answerQuestion(true)}
              />
              <Button variant="neutral" label={pending.cancelLabel ?? 'Cancel'} onPress={() => answerQuestion(false)} />
            </>
          }
        >
          <AppText color="muted">{pending.message}</AppText>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
