import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDeviceSettings } from '@/dev/device-settings';
import type { KeyValueStorage } from '@/types/device.types';

function injectFault(operation: 'read' | 'write'): void {
  if (useDeviceSettings.getState().storageFault === operation) {
    throw new Error(`Simulated storage ${operation} failure`);
  }
}

/** AsyncStorage, failing on demand. */
export const fakeStorage: KeyValueStorage = {
  async getAllKeys() {
    injectFault('read');
    return AsyncStorage.getAllKeys();
  },
  async multiGet(keys) {
    injectFault('read');
    return AsyncStorage.multiGet(keys);
  },
  async multiSet(entries) {
    injectFault('write');
    return AsyncStorage.multiSet(entries);
  },
  async multiRemove(keys) {
    injectFault('write');
    return AsyncStorage.multiRemove(keys);
  },
};
