import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';

import { TabRoutesContext } from '@/components/layout/Header';
import { BottomBarContext } from '@/components/layout/Screen';
import { useMe } from '@/core/session/MeContext';

import { RouteGuard } from './RouteGuard';
import { TabBar } from './TabBar';
import { tabNamesByRole } from './tabs';

/**
 * Holds every role's tabs. A module that is not among the member's four opens here with a back button.
 * A link from a pushed screen mounts a second instance of this layout, which has a back button and no tab bar.
 */
export function TabsLayout() {
  const tabNames = tabNamesByRole[useMe().staff.role];
  const routeKey = useRoute().key;
  const isStackRoot = useNavigationState((state) => state.routes[0]?.key === routeKey);
  return (
    <TabRoutesContext value={isStackRoot ? tabNames : []}>
      <BottomBarContext value={isStackRoot}>
        <Tabs
          backBehavior="history"
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => <RouteGuard routePath={`(tabs)/${route.name}`}>{children}</RouteGuard>}
          tabBar={(props) => isStackRoot && <TabBar {...props} tabNames={tabNames} />}
        >
          <Tabs.Screen name="index" />
        </Tabs>
      </BottomBarContext>
    </TabRoutesContext>
  );
}
