import type { PropsWithChildren, ReactNode } from 'react';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { LockedFeature } from '@/components/Plus/LockedFeature';
import { PLUS_FEATURES } from '@/constants/plus-features';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import type { PlusFeature } from '@/types/billing.types';

interface PlusGateProps extends PropsWithChildren {
  readonly feature: PlusFeature;
}

/** Wraps a route's screen, so that a deep link is locked too. `children` mount only with Plus. */
export function PlusGate({ feature, children }: PlusGateProps): ReactNode {
  const access = usePlusAccess();
  if (access === 'unlocked') return children;
  return (
    <DetailScreen title={PLUS_FEATURES[feature].name}>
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
