import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import type { PhotoFailure } from '@/hooks/palettes/useAnalyzedPhoto';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';

const FAILURE_TEXTS: Record<PhotoFailure, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings, or choose a photo you already have.',
  },
  unreadable: {
    title: 'We couldn’t open that picture',
    message: 'It may be damaged or still downloading. Try a different one.',
  },
  transparent: {
    title: 'That picture has no color',
    message: 'It’s completely transparent. Try a different one.',
  },
};

export function PhotoFailureNotice({ failure }: { readonly failure: PhotoFailure }): ReactNode {
  const { links } = useServices();
  useAnnouncement(FAILURE_TEXTS[failure].title);

  const action =
    failure === 'denied' ? { label: 'Settings', onPress: links.openSettings } : undefined;
  return (
    <Notice tone="danger" icon="alert-circle-outline" action={action} {...FAILURE_TEXTS[failure]} />
  );
}
