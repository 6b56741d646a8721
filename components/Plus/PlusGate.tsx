import type { PropsWithChildren, ReactNode } from 'react';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { LockedFeature } from '@/components/Plus/LockedFeature';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import { usePlusFeatures } from '@/hooks/plus/usePlusFeatures';
import type { PlusFeature } from '@/types/billing.types';

interface PlusGateProps extends PropsWithChildren {
  readonly feature: PlusFeature;
}

/** Wraps a route's screen, so that a deep link is locked too. `children` mount only with Plus. */
export function PlusGate({ feature, children }: PlusGateProps): ReactNode {
  const plusFeatures = usePlusFeatures();
  const access = usePlusAccess();
  if (access === 'unlocked') return children;
  return (
    <DetailScreen title={plusFeatures[feature].name}>
      <ScreenScrollView>
        {access === 'checking' ? (
          <LoadingState message="Checking your plan…" />
        ) : (
          <LockedFeature feature={feature} />
        )}
      </ScreenScrollView>
    </DetailScreen>
  );
}
