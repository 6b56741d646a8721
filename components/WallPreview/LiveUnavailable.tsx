import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { PreviewIntro } from '@/components/WallPreview/PreviewIntro';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PaintMaterial } from '@/types/wall-preview.types';

const TEXT_BY_REASON = {
  undetermined: {
    title: 'See it live on your walls',
    message: 'Allow the camera, then point it at a wall. Nothing is recorded.',
    actionLabel: 'Start camera',
  },
  denied: {
    title: 'Camera access is off',
    message: 'Turn it on in Settings, or paint a photo you already have.',
    actionLabel: 'Open Settings',
    icon: 'videocam-off',
  },
  failed: {
    title: 'The AR preview stopped',
    message: 'Turn on more lights and try again, or paint a photo instead.',
    actionLabel: 'Try again',
    icon: 'alert',
  },
} as const;

interface LiveUnavailableProps {
  readonly reason: keyof typeof TEXT_BY_REASON;
  readonly material: PaintMaterial;
  readonly onResolve: () => void;
  readonly onUsePhoto: () => void;
}

export function LiveUnavailable({
  reason,
  material,
  onResolve,
  onUsePhoto,
}: LiveUnavailableProps): ReactNode {
  const { actionLabel, ...introProps } = TEXT_BY_REASON[reason];
  useAnnouncement(introProps.title);
  return (
    <PreviewIntro material={material} {...introProps}>
      <ButtonRow>
        <Button label="Use a photo" variant="secondary" onPress={onUsePhoto} />
        <Button label={actionLabel} onPress={onResolve} />
      </ButtonRow>
    </PreviewIntro>
  );
}
