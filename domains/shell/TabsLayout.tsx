import { Tabs } from 'expo-router/js-tabs';

import { TabRoutesContext } from '@/components/layout/Header';
import { BottomBarContext } from '@/components/layout/Screen';
import { useMe } from '@/core/session/MeContext';

import { TabBar } from './TabBar';
import { tabNamesByRole } from './tabs';

/** Holds every role's tabs. A module that is not among the member's four opens here with a back button. */
export function TabsLayout() {
  const tabNames = tabNamesByRole[useMe().staff.role];
  return (
    <TabRoutesContext value={tabNames}>
      <BottomBarContext value>
        <Tabs
          backBehavior="history"
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} tabNames={tabNames} />}
        >
          <Tabs.Screen name="index" />
        </Tabs>
      </BottomBarContext>
    </TabRoutesContext>
  );
}
