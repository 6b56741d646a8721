import { addDays } from 'date-fns/addDays';
import { useDeviceSettings } from '@/dev/device-settings';
import type { Clock } from '@/types/device.types';

export const fakeClock: Clock = {
  getNow: () => addDays(new Date(), useDeviceSettings.getState().clockOffsetDays),
};
