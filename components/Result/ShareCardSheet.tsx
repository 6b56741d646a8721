import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { MatchSummary } from '@/components/Result/MatchSummary';
import { Sheet } from '@/components/Sheet/Sheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FONTS, SPACING } from '@/constants/design';
import { useShareCard } from '@/hooks/scan/useShareCard';
import type { ColorMatch } from '@/types/catalog.types';
import type { Scan } from '@/types/scan.types';
import { formatScanTime } from '@/utils/scan/format-scan-time';

interface ShareCardSheetProps {
  readonly scan: Scan;
  readonly match: ColorMatch;
  readonly onClose: () => void;
}

/** Shows the card as the recipient will see it, and shares it as a PNG. */
export function ShareCardSheet({ scan, match, onClose }: ShareCardSheetProps): ReactNode {
  const { cardRef, isSharing, shareCard } = useShareCard(match.color.name);

  const shareAndClose = async (): Promise<void> => {
    if (await shareCard()) onClose();
  };

  return (
    <Sheet
      title="Share this match"
      footer={
        <Button label="Share" icon="share-outline" isLoading={isSharing} onPress={shareAndClose} />
      }
      onClose={onClose}
    >
      <Card>
        <View ref={cardRef} collapsable={false} style={styles.image}>
          <MatchSummary scan={scan} match={match}>
            <SwatchNotice />
          </MatchSummary>
          <View style={styles.signature}>
            <AppText variant="headline" color={COLORS.onDark} style={styles.wordmark}>
              Swatchlight
            </AppText>
            <AppText variant="caption" color={COLORS.onDark}>
              {formatScanTime(scan.createdAt)}
            </AppText>
          </View>
        </View>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: COLORS.card },
  signature: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    backgroundColor: COLORS.accent,
  },
  wordmark: { fontFamily: FONTS.display },
});
