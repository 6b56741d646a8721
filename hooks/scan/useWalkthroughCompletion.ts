import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import { useAction } from '@/hooks/useAction';
import { settingsStore } from '@/store/settings-store';

interface WalkthroughCompletion {
  readonly isCameraDenied: boolean;
  /** Asks for the camera. The walkthrough ends once it is granted, in the system settings too. */
  readonly allowCamera: () => void;
  readonly finishWalkthrough: () => void;
}

export function useWalkthroughCompletion(): WalkthroughCompletion {
  const { permission, requestAccess } = useCameraPermission();
  const { runAction } = useAction();
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);

  const finishWalkthrough = (): void =>
    void runAction(async () => {
      await settingsStore.updateValue((settings) => ({
        ...settings,
        hasFinishedWalkthrough: true,
      }));
      router.dismissTo('/');
    });

  const handleGrant = useEffectEvent(finishWalkthrough);
  useEffect(() => {
    if (hasRequestedAccess && permission === 'granted') handleGrant();
  }, [hasRequestedAccess, permission]);

  const allowCamera = (): void => {
    if (permission === 'granted') return finishWalkthrough();
    setHasRequestedAccess(true);
    void requestAccess();
  };

  return { isCameraDenied: permission === 'denied', allowCamera, finishWalkthrough };
}
