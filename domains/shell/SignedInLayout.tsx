import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { Button } from '@/components/controls/Button';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ScrollScreen } from '@/components/layout/Screen';
import { ConfirmProvider } from '@/components/overlays/ConfirmSheet';
import type { Me } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useLiveUpdates } from '@/core/live/useLiveUpdates';
import { useQueueSync } from '@/core/offline/queue/useQueueSync';
import { MeContext } from '@/core/session/MeContext';
import { ClockContext } from '@/core/session/clock';
import { endSession } from '@/core/session/sessionLifecycle';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { AttendancePrefetch } from '@/domains/attendance/AttendancePrefetch';
import { BiometricLock } from '@/domains/auth/BiometricLock';
import { SetupScreen } from '@/domains/institution/SetupScreen';
import { usePushMessages } from '@/domains/notifications/usePushMessages';
import { RequiredSetupScreen } from '@/domains/twoStep/RequiredSetupScreen';

import { RouteGuard } from './RouteGuard';

/** Rounding keeps network latency from changing the clock context on each refetch. */
const SKEW_PRECISION_MS = 5000;

/** Renders the signed-in routes once the member is known, from the server or the cache. */
export function SignedInLayout() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => state.session.credentials !== null);
  const me = useResource('getMe', undefined, { skip: !isSignedIn });

  if (!isSignedIn) return null;
  if (me.error?.code === 'setup_required') {
    return (
      <ConfirmProvider>
        <SetupScreen />
      </ConfirmProvider>
    );
  }
  if (me.error?.code === 'two_step_setup_required') {
    return (
      <ConfirmProvider>
        <RequiredSetupScreen isCheckingAccess={me.isFetching} onCheckAccess={me.refresh} />
      </ConfirmProvider>
    );
  }
  if (!me.data || me.fetchedAt === undefined) {
    return (
      <ScrollScreen>
        <ResourcePlaceholder resource={me} subject="your college" />
        {me.error && <Button variant="link" label="Sign out" onPress={() => void dispatch(endSession('signedOut'))} />}
      </ScrollScreen>
    );
  }
  return <MemberRoutes me={me.data} fetchedAt={me.fetchedAt} />;
}

function MemberRoutes({ me: { staff, institution, now, utcOffsetMinutes }, fetchedAt }: { me: Me; fetchedAt: number }) {
  const skewMs = Math.round((Date.parse(now) - fetchedAt) / SKEW_PRECISION_MS) * SKEW_PRECISION_MS;
  const member = useMemo(() => ({ staff, institution }), [staff, institution]);
  const clockSettings = useMemo(() => ({ skewMs, utcOffsetMinutes }), [skewMs, utcOffsetMinutes]);
  return (
    <MeContext value={member}>
      <ClockContext value={clockSettings}>
        <BiometricLock>
          <SessionWorkers />
          <ConfirmProvider>
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => <RouteGuard routePath={route.name}>{children}</RouteGuard>}
            />
          </ConfirmProvider>
        </BiometricLock>
      </ClockContext>
    </MeContext>
  );
}

/** Work that continues on every screen. It is a leaf, so its state changes re-render no route. */
function SessionWorkers() {
  useLiveUpdates();
  useQueueSync();
  usePushMessages();
  return <AttendancePrefetch />;
}
