import { Button } from '@/components/controls/Button';

import type { CodeKind } from './twoStepRules';

type Props = { codeKind: CodeKind; onChange: (codeKind: CodeKind) => void };

/** Offers the other kind of code. */
export function CodeKindButton({ codeKind, onChange }: Props) {
  return codeKind === 'authenticator' ? (
    <Button variant="link" label="Use a recovery code" onPress={() => onChange('recovery')} />
  ) : (
    <Button variant="link" label="Use your authenticator app" onPress={() => onChange('authenticator')} />
  );
}
