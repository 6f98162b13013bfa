import type { ReactNode } from 'react';

import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { FormSkeleton } from '@/components/feedback/Skeleton';
import type { Resource } from '@/core/api/resource';

import { NavigationHeader } from './Header';
import { ScrollScreen } from './Screen';

type Props = { title: string; resource: Resource<unknown>; subject: string; skeleton?: ReactNode };

/** A form's placeholder until the record that fills it has loaded. */
export function PendingScreen({ title, resource, subject, skeleton = <FormSkeleton /> }: Props) {
  return (
    <ScrollScreen header={<NavigationHeader closes title={title} />}>
      <ResourcePlaceholder resource={resource} subject={subject} skeleton={skeleton} />
    </ScrollScreen>
  );
}
