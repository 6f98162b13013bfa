import LogOut from 'lucide-react-native/icons/log-out';

import { Button } from '@/components/controls/Button';

import { useSignOut } from './useSignOut';

/** A header's sign-out action. */
export function SignOutButton() {
  const signOut = useSignOut();
  return (
    <Button compact variant="danger" icon={LogOut} label="Sign out" isBusy={signOut.isBusy} onPress={signOut.run} />
  );
}
