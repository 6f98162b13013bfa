import { shallowEqual } from 'react-redux';

import { type OpenClass, selectMarks } from '../drafts';
import { countStatuses, STATUSES } from '../marks';
import { getStatusStyle } from '../statusStyles';
import { Row } from '@/components/base/Stack';
import { CountTile } from '@/components/meters/CountTile';
import { useAppSelector } from '@/core/store/hooks';

export function RosterCounters({ openClass }: { openClass: OpenClass }) {
  const counts = useAppSelector((state) => countStatuses(selectMarks(state, openClass)), shallowEqual);
  return (
    <Row wrap gap="sm" align="stretch">
      {STATUSES.map((status) => {
        const { label, tone } = getStatusStyle(status);
        return <CountTile key={status} label={label} tone={tone} value={counts[status]} />;
      })}
    </Row>
  );
}
