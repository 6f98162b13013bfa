import { type ErrorBoundaryProps, router } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen, useContentInsets } from '@/components/layout/Screen';

function CenteredScreen({ children }: { children: ReactNode }) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={[useContentInsets(), { flexGrow: 1, justifyContent: 'center' }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => void hideAsync(), []);
  return (
    <CenteredScreen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your drafts and unsent work are still on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </CenteredScreen>
  );
}

export function NotFoundScreen() {
  return (
    <CenteredScreen>
      <EmptyState
        icon={Compass}
        title="This link doesn’t lead anywhere"
        message="It may be mistyped, or from another version of Rostra."
        action={{ label: 'Go to Dashboard', onPress: () => router.replace('/') }}
      />
    </CenteredScreen>
  );
}
