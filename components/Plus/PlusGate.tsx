import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { PLUS_FEATURES } from '@/constants/plus-features';
import { openPaywall } from '@/hooks/plus/open-paywall';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import type { PlusFeature } from '@/types/billing.types';

interface PlusGateProps extends PropsWithChildren {
  readonly feature: PlusFeature;
}

/** Wraps a route's screen, so that a deep link is locked too. `children` mount only with Plus. */
export function PlusGate({ feature, children }: PlusGateProps): ReactNode {
  const access = usePlusAccess();
  if (access === 'unlocked') return children;

  const { name, reason, description } = PLUS_FEATURES[feature];
  return (
    <DetailScreen title={name}>
      <ScreenScrollView>
        {access === 'checking' ? (
          <LoadingState message="Checking your plan…" />
        ) : (
          <EmptyState icon="lock-closed" title={reason} message={description}>
            <Button label="See Plus plans" onPress={() => openPaywall(feature)} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </DetailScreen>
  );
}
