import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useStores } from '@/context/ServicesProvider';
import { TAB_NAMES } from '@/lib/tabs';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const { saveLastTab } = useStores().session;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} listeners={{ focus: () => saveLastTab(name) }} />
      ))}
    </Tabs>
  );
}
