import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Overrides the app's dark status bar text while this screen is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
