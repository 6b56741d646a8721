import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { FeatureList } from '@/components/Paywall/FeatureList';
import { OfferDetails } from '@/components/Paywall/OfferDetails';
import { OwnedPlan } from '@/components/Paywall/OwnedPlan';
import { PaywallFooter } from '@/components/Paywall/PaywallFooter';
import { PaywallFrame } from '@/components/Paywall/PaywallFrame';
import { PaywallHeader } from '@/components/Paywall/PaywallHeader';
import { PlanPicker } from '@/components/Paywall/PlanPicker';
import { PurchasePanel } from '@/components/Paywall/PurchasePanel';
import { StoreUnavailable } from '@/components/Paywall/StoreUnavailable';
import { usePaywall } from '@/hooks/plus/usePaywall';
import { usePlusFeatures } from '@/hooks/plus/usePlusFeatures';
import { useProducts } from '@/hooks/plus/useProducts';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import type { Plan, PlusFeature } from '@/types/billing.types';

interface PaywallScreenProps {
  /** The locked feature that led here. */
  readonly feature?: PlusFeature;
}

export function PaywallScreen({ feature }: PaywallScreenProps): ReactNode {
  const plusFeatures = usePlusFeatures();
  const navigateBack = useNavigateBack();
  const { ownedPlan, purchaseStatus, isPurchasing, buyProduct } = usePaywall();
  const { products, isLoading, reloadProducts } = useProducts();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');

  // A subscriber is offered only lifetime: Google Play would bill two subscriptions side by side.
  const product = ownedPlan
    ? products.find(({ plan }) => plan === 'lifetime' && plan !== ownedPlan)
    : (products.find(({ plan }) => plan === selectedPlan) ?? products.at(0));
  const reason = feature ? plusFeatures[feature].reason : 'Every tool for getting the color right';

  const renderBody = (): ReactNode => {
    if (ownedPlan) return <OwnedPlan />;
    if (isLoading) return <LoadingState message="Getting prices from the store…" />;
    if (!product) return <StoreUnavailable />;
    return (
      <>
        <PlanPicker
          products={products}
          selectedPlan={product.plan}
          onSelect={(plan) => !isPurchasing && setSelectedPlan(plan)}
        />
        <OfferDetails product={product} />
      </>
    );
  };

  const renderAction = (): ReactNode => {
    if (product)
      return (
        <PurchasePanel
          product={product}
          status={purchaseStatus}
          isPurchasing={isPurchasing}
          onPurchase={() => buyProduct(product)}
        />
      );
    if (isLoading) return null;
    if (ownedPlan) return <Button label="Done" onPress={navigateBack} />;
    return <Button label="Try again" onPress={reloadProducts} />;
  };

  return (
    <PaywallFrame
      header={<PaywallHeader subtitle={ownedPlan ? 'You already have Plus' : reason} />}
      footer={<PaywallFooter>{renderAction()}</PaywallFooter>}
    >
      {renderBody()}
      {(ownedPlan ?? product) && <FeatureList firstFeature={feature} />}
    </PaywallFrame>
  );
}
