import MapPin from 'lucide-react-native/icons/map-pin';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { useAction } from '@/components/feedback/useAction';
import { ListRow } from '@/components/lists/ListRow';
import { useServices } from '@/core/device/ServicesContext';
import type { LocationPermission } from '@/core/device/services';
import type { Tone } from '@/tokens/colors';

import { useDeviceStatus } from './useDeviceStatus';

const badgesByPermission: Record<LocationPermission, { label: string; tone: Tone }> = {
  granted: { label: 'Allowed', tone: 'success' },
  undetermined: { label: 'Not asked yet', tone: 'neutral' },
  denied: { label: 'Not allowed', tone: 'warning' },
  blocked: { label: 'Not allowed', tone: 'warning' },
};

/** Shows the consent without asking for it: the app asks only when attendance is submitted. */
export function LocationRow() {
  const { location, links } = useServices();
  const permission = useDeviceStatus(location.getPermission);
  const openSettings = useAction(links.openSettings);
  const isDecided = permission !== undefined && permission !== 'undetermined';
  return (
    <ListRow
      title="Location"
      subtitle={isDecided ? 'Only when you submit attendance. Tap to change.' : 'Only when you submit attendance'}
      leading={<IconTile icon={MapPin} tone="success" />}
      trailing={permission ? <Badge {...badgesByPermission[permission]} /> : null}
      onPress={isDecided ? () => openSettings.run() : undefined}
    />
  );
}
