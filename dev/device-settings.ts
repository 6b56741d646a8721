import { createDevStore } from '@/dev/create-dev-store';

interface DeviceSettings {
  readonly clockOffsetDays: number;
  readonly storageFault: 'none' | 'write' | 'read';
  /** Browser tests change it to reach their own server. */
  readonly apiPort: number;
}

export const useDeviceSettings = createDevStore<DeviceSettings>('device', {
  clockOffsetDays: 0,
  storageFault: 'none',
  apiPort: 3000,
});
