import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { FloatingTabBar } from '@/components/Layout/FloatingTabBar';
import { TABS } from '@/constants/tabs';
import { useStoredValue } from '@/hooks/useStoredValue';
import { settingsStore } from '@/store/settings-store';

export function TabNavigator(): ReactNode {
  const { hasFinishedWalkthrough } = useStoredValue(settingsStore);
  if (!hasFinishedWalkthrough) return <Redirect href="/walkthrough" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
