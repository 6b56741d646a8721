import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import type { LightPreview } from '@/types/light-preview.types';

export function MetamerismNotice({ preview }: { readonly preview: LightPreview }): ReactNode {
  if (preview.hasMatchWarning) {
    return (
      <Notice
        tone="warning"
        icon="warning-outline"
        title="This match depends on the light"
        message="Your scan and this paint look closer in one light than in another (metamerism), so a touch-up may show. Check a sample by day and at night."
      />
    );
  }
  if (preview.hasShiftWarning) {
    return (
      <Notice
        tone="warning"
        icon="warning-outline"
        title="This color changes with the light"
        message="It can match a wall or fabric by day and look different under lamps (metamerism). Check a sample by day and at night."
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      message="Any paint can shift under lamps in ways a screen can’t predict. Check a sample by day and at night."
    />
  );
}
