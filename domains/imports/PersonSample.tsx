import { Avatar } from '@/components/base/Avatar';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { ImportPerson } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';

type Props = { title: string; people: ImportPerson[]; totalCount: number };

export function PersonSample({ title, people, totalCount }: Props) {
  if (people.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={totalCount > people.length ? `First ${people.length}` : undefined} />
      <ListGroup>
        {people.map(({ row, name, description }) => (
          <ListRow
            key={row}
            title={name}
            subtitle={joinDetails(`Row ${row}`, description)}
            leading={<Avatar name={name} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
