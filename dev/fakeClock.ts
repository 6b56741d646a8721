import type { Clock } from '@/types/device.types';
import { addDays } from 'date-fns/addDays';
import { useDeviceSettings } from '@/dev/device-settings';

export const fakeClock: Clock = {
  getNow: () => addDays(new Date(), useDeviceSettings.getState().clockOffsetDays),
};
