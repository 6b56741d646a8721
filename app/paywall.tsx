import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PaywallScreen } from '@/components/Paywall/PaywallScreen';
import { parsePlusFeature } from '@/utils/billing/parse-plus-feature';

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams();
  return <PaywallScreen feature={parsePlusFeature(feature)} />;
}
