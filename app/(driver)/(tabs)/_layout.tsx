import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MAIN_TABS, MainTabs } from '@/ui/shell/MainTabs';
import { ProfileGate } from '@/ui/shell/ProfileGate';

export default function MainTabsLayout(): ReactElement {
  return (
    <ProfileGate>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabs {...props} />}>
        {MAIN_TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ProfileGate>
  );
}
