import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Notice, type NoticeProps } from '@/components/Feedback/Notice';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Product, PurchaseResult } from '@/types/billing.types';
import { describeOffer } from '@/utils/billing/describe-offer';

const STATUS_NOTICES: Readonly<Record<PurchaseResult['status'], NoticeProps | null>> = {
  purchased: null,
  cancelled: { tone: 'neutral', message: 'Purchase canceled. You weren’t charged.' },
  pending: {
    tone: 'warning',
    icon: 'time',
    title: 'Waiting for approval',
    message: 'Your plan starts once the store confirms it. No need to wait here.',
  },
  failed: {
    tone: 'danger',
    icon: 'alert-circle',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method. If you were charged, tap Restore.',
  },
  unavailable: {
    tone: 'danger',
    icon: 'cloud-offline',
    title: 'We couldn’t reach the store',
    message: 'Check your connection and try again.',
  },
};

interface PurchasePanelProps {
  readonly product: Product;
  readonly status: PurchaseResult['status'] | null;
  readonly isPurchasing: boolean;
  readonly onPurchase: () => void;
}

export function PurchasePanel({
  product,
  status,
  isPurchasing,
  onPurchase,
}: PurchasePanelProps): ReactNode {
  const notice = status && STATUS_NOTICES[status];
  const { buttonLabel, terms } = describeOffer(product);
  useAnnouncement(notice && (notice.title ?? notice.message));

  return (
    <View style={styles.panel}>
      {notice && <Notice {...notice} />}
      <Button label={buttonLabel} isLoading={isPurchasing} onPress={onPurchase} />
      <AppText
        variant="caption"
        color={COLORS.textSecondary}
        isCentered
        maxFontSizeMultiplier={1.4}
      >
        {terms}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, marginBottom: -SPACING.sm },
});
