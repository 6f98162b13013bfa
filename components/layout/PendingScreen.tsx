import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import type { Resource } from '@/core/api/resource';

import { NavigationHeader } from './Header';
import { ScrollScreen } from './Screen';

type Props = { title: string; resource: Resource<unknown>; subject: string };

/** A form's placeholder until the record that fills it has loaded. */
export function PendingScreen({ title, resource, subject }: Props) {
  return (
    <ScrollScreen header={<NavigationHeader closes title={title} />}>
      <ResourcePlaceholder resource={resource} subject={subject} />
    </ScrollScreen>
  );
}
