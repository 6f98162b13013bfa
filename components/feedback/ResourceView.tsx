import type { ReactNode } from 'react';

import type { Resource } from '@/core/api/resource';

import { ErrorState } from './ErrorState';
import { OfflineNotice } from './OfflineNotice';
import { PageSkeleton } from './Skeleton';

type PlaceholderProps = {
  resource: Resource<unknown>;
  /** Completes "Couldn’t load …". */
  subject: string;
  skeleton?: ReactNode;
};

/** What to show while a resource has no data: its failure, or a skeleton. */
export function ResourcePlaceholder({ resource, subject, skeleton = <PageSkeleton /> }: PlaceholderProps) {
  if (!resource.error) return skeleton;
  return (
    <ErrorState
      title={`Couldn’t load ${subject}`}
      error={resource.error}
      isRetrying={resource.isRefreshing}
      onRetry={resource.refresh}
    />
  );
}

type Props<Data> = PlaceholderProps & {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
  /** For the second resource of a screen, whose first already shows the notice. */
  hideOfflineNotice?: boolean;
};

/** Renders a resource's loading, failed, offline and loaded states. */
export function ResourceView<Data>({ children, hideOfflineNotice, ...placeholderProps }: Props<Data>) {
  const { resource } = placeholderProps;
  if (resource.data === undefined) return <ResourcePlaceholder {...placeholderProps} />;
  return (
    <>
      {!hideOfflineNotice && <OfflineNotice resource={resource} />}
      {children(resource.data as Data)}
    </>
  );
}
