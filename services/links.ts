import { openSettings } from 'expo-linking';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { COLORS } from '@/constants/design';
import type { Links } from '@/types/device.types';

export const links: Links = {
  openSettings,
  async openBrowser(url) {
    await openBrowserAsync(url, { controlsColor: COLORS.accent });
  },
  async closeBrowser() {
    // dismissBrowser exists only on iOS, and rejects when no browser is open.
    if (Platform.OS === 'ios') await dismissBrowser().catch(() => undefined);
  },
};
