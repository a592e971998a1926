import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';

import { useServices, useStores } from '@/context/ServicesProvider';
import { TAB_NAMES } from '@/lib/tabs';

import { TabBar } from './TabBar';

function openToday(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/today');
}

export function TabsLayout(): ReactElement {
  const { reminders } = useServices();
  const { saveLastTab } = useStores().session;
  useEffect(() => reminders.subscribeToTap(openToday), [reminders]);

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} listeners={{ focus: () => saveLastTab(name) }} />
      ))}
    </Tabs>
  );
}
