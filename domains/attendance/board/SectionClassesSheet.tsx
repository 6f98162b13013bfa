import { ClassStateBadge, PeriodTile } from '../ClassRow';
import { openClassScreen } from '../classSlot';
import { Badge } from '@/components/base/Badge';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import type { BoardSection } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';

const badgesByState = {
  marked: <ClassStateBadge state="marked" />,
  waiting: <Badge tone="warning" label="Waiting" />,
  upcoming: <Badge label="Upcoming" />,
};

type Props = { section: BoardSection; date: string; onClose: () => void };

export function SectionClassesSheet({ section, date, onClose }: Props) {
  return (
    <Sheet title={section.label} onClose={onClose}>
      <ListGroup>
        {section.classes.map(({ period, state, subject, facultyName, attendedCount, entryCount }) => (
          <ListRow
            key={period}
            title={subject || 'Not on the timetable'}
            subtitle={joinDetails(facultyName, state === 'marked' && `${attendedCount}\u00A0of\u00A0${entryCount}`)}
            leading={<PeriodTile period={period} state={state === 'marked' ? 'marked' : 'unmarked'} />}
            trailing={badgesByState[state]}
            onPress={() => {
              onClose();
              openClassScreen({ sectionId: section.id, date, period: period ?? 1 });
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
