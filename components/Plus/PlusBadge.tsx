import type { ReactNode } from 'react';
import { Badge } from '@/components/Chip/Badge';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';

/** The lock on a Plus feature. It renders nothing for a user who has Plus. */
export function PlusBadge(): ReactNode {
  return usePlusAccess() === 'locked' ? <Badge icon="lock-closed" label="Plus" /> : null;
}
