import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { hydrateDevStores } from '@/dev/create-dev-store';
import { createPreviewServices } from '@/dev/create-preview-services';
import { useDeviceSettings } from '@/dev/device-settings';
import { fakeBilling } from '@/dev/fakeBilling';
import { fakeClock } from '@/dev/fakeClock';
import type { Services } from '@/types/services.types';

/** On a phone only billing and the clock are stand-ins, and the API runs on Metro's host. */
export async function createDevServices(): Promise<Services> {
  await hydrateDevStores();
  const { apiPort } = useDeviceSettings.getState();
  if (Platform.OS === 'web') return createPreviewServices(`http://${location.hostname}:${apiPort}`);

  const { createDeviceServices } = await import('@/services/create-device-services');
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createDeviceServices(`http://${hostname}:${apiPort}`),
    billing: fakeBilling,
    clock: fakeClock,
  };
}
