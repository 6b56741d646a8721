import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';

export function SwatchNotice(): ReactNode {
  return (
    <Notice message="Screens shift color. Check a physical swatch on your wall before you buy." />
  );
}
