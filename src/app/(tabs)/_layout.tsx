import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabPill, TABS } from '@/components/shell/tab-pill';
import { useStored } from '@/store/use-stored';

export default function TabsLayout(): ReactNode {
  const isOnboarded = useStored((stored) => stored.settings.onboarded);
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabPill {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
