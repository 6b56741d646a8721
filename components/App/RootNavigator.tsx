import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { BackgroundSync } from '@/components/App/BackgroundSync';
import { ToastHost } from '@/components/Feedback/ToastHost';
import { SheetHost } from '@/components/Sheet/SheetHost';
import { COLORS } from '@/constants/design';

/** No screen is a native modal, which would cover the sheets and toasts. */
export function RootNavigator(): ReactNode {
  return (
    <ToastHost>
      <StatusBar style="dark" />
      <SheetHost>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: COLORS.page } }}
        >
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="walkthrough" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </SheetHost>
      <BackgroundSync />
    </ToastHost>
  );
}
