import { type ErrorBoundaryProps, router } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollScreen } from '@/components/layout/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => void hideAsync(), []);
  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your drafts and unsent work are still on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </ScrollScreen>
  );
}

export function NotFoundScreen() {
  return (
    <ScrollScreen>
      <EmptyState
        icon={Compass}
        title="This link doesn’t lead anywhere"
        message="It may be mistyped, or from another version of Rostra."
        action={{ label: 'Go to Dashboard', onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
