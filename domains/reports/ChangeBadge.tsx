import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/components/base/Badge';

import type { Change } from './comparison';

/** A figure against the previous period. A rise is good news for every figure that has one. */
export function ChangeBadge({ change }: { change: Change | undefined }) {
  if (!change) return <Badge label="No comparison" />;
  if (change.direction === 0) return <Badge label={change.label} icon={Equal} />;
  const isRise = change.direction > 0;
  return <Badge label={change.label} tone={isRise ? 'success' : 'danger'} icon={isRise ? TrendingUp : TrendingDown} />;
}
