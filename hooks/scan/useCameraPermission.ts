import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import type { CameraPermission } from '@/types/camera.types';

const SETTINGS_FAILURE_MESSAGE = 'Open your phone’s Settings, find Swatchlight and turn on Camera.';

interface CameraAccess {
  /** Null until the system has answered. */
  readonly permission: CameraPermission | null;
  /** Shows the system prompt, or opens the system settings after a denial. */
  readonly requestAccess: () => Promise<unknown>;
}

/** Reads the permission again on each return, since the system settings can change it. */
export function useCameraPermission(): CameraAccess {
  const { camera, links } = useServices();
  const { runAction } = useAction();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    camera.getPermission().then(setPermission, () => setPermission('undetermined'));
  }, [camera, isFocused, isForeground]);

  const updatePermission = async (): Promise<void> => {
    if (permission !== 'denied') return setPermission(await camera.requestPermission());
    await links.openSettings();
    setPermission(await camera.getPermission());
  };

  return {
    permission,
    requestAccess: () => runAction(updatePermission, { failureMessage: SETTINGS_FAILURE_MESSAGE }),
  };
}
