import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { IconTile } from '@/components/base/IconTile';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';

const steps = [
  { icon: KeyRound, title: 'Confirm your password', subtitle: 'So that only you can turn it on' },
  { icon: Smartphone, title: 'Add Rostra to an authenticator', subtitle: 'A free app that makes codes, even offline' },
  { icon: LifeBuoy, title: 'Save your recovery codes', subtitle: 'For the day you lose your phone' },
];

/** What turning on two-step sign-in involves. */
export function SetupOutline() {
  return (
    <ListGroup>
      {steps.map(({ icon, title, subtitle }) => (
        <ListRow key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} />} />
      ))}
    </ListGroup>
  );
}
