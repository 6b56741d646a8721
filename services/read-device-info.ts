import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { DeviceInfo } from '@/types/device.types';

export function readDeviceInfo(): DeviceInfo {
  return {
    regionCode: getLocales()[0].regionCode,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
