import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface ShareCardControls {
  /** For the view to share, which must be on screen and have `collapsable={false}`. */
  readonly cardRef: RefObject<View | null>;
  readonly isSharing: boolean;
  readonly shareCard: () => Promise<boolean>;
}

export function useShareCard(paintName: string): ShareCardControls {
  const { sharing } = useServices();
  const { isRunning, runAction } = useAction();
  const cardRef = useRef<View>(null);

  const shareImage = async (): Promise<void> => {
    const content = await captureRef(cardRef, { format: 'png', result: 'base64' });
    await sharing.shareFile({
      fileName: `${paintName} match.png`,
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    });
  };

  return {
    cardRef,
    isSharing: isRunning,
    shareCard: () =>
      runAction(shareImage, { failureMessage: 'The card couldn’t be shared. Try again.' }),
  };
}
