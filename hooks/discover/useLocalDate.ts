import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { Clock } from '@/types/device.types';

/** The local calendar day as `YYYY-MM-DD`. It updates at midnight and on return to the foreground. */
export function useLocalDate(): string {
  const { clock } = useServices();
  return useSyncExternalStore(
    (listener) => subscribeToDate(clock, listener),
    () => formatISO(clock.getNow(), { representation: 'date' }),
  );
}

function subscribeToDate(clock: Clock, listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  const checkDate = (): void => {
    const now = clock.getNow();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(checkDate, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    listener();
  };
  checkDate();
  // Timers stop while the app is suspended, and the time zone can change meanwhile.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
