import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { FormSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { useResource } from '@/core/api/useResource';
import { useCourses } from '@/domains/sections/useCourses';

import { AdmissionForm } from './AdmissionForm';

/** Mounts the form once its courses, and any enquiry to convert, have loaded. */
export function AdmissionScreen() {
  const { enquiryId = '' } = useLocalSearchParams<{ enquiryId?: string }>();
  const courses = useCourses();
  const enquiry = useResource('getEnquiry', { id: enquiryId }, { skip: !enquiryId });
  const isEnquiryPending = !!enquiryId && !enquiry.data;

  if (courses.data?.length && !isEnquiryPending) return <AdmissionForm courses={courses.data} enquiry={enquiry.data} />;
  return (
    <ScrollScreen header={<NavigationHeader closes title="New admission" />}>
      {isEnquiryPending ? (
        <ResourcePlaceholder resource={enquiry} subject="the enquiry" skeleton={<FormSkeleton />} />
      ) : courses.data ? (
        <EmptyState
          icon={Layers}
          title="Add a section first"
          message="Each student joins a section, such as B.Sc Physics, Year 1, A."
          action={{ label: 'Open sections', onPress: () => router.push('/sections') }}
        />
      ) : (
        <ResourcePlaceholder resource={courses} subject="sections" skeleton={<FormSkeleton />} />
      )}
    </ScrollScreen>
  );
}
