import { useEffect, useEffectEvent } from 'react';
import { useIsForeground } from '@/hooks/useIsForeground';

/** Runs `effect` on mount in the foreground, and each time that the app returns there. */
export function useForegroundEffect(effect: () => void): void {
  const isForeground = useIsForeground();
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    if (isForeground) runEffect();
  }, [isForeground]);
}
