import { useState } from 'react';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';

/** The time of the mount or of the latest return to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useForegroundEffect(() => setNow(clock.getNow()));
  return now;
}
