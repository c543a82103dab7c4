import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

export default function TabsLayout(): ReactElement {
  useNotificationTaps();
  return <Tabs tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
