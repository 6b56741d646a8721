import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button/Button';
import { HeaderGradient } from '@/components/Layout/HeaderGradient';
import { PERMISSION_TEXT } from '@/components/Scan/permission-text';
import { AppText } from '@/components/Text/AppText';
import { CameraIllustration } from '@/components/Walkthrough/CameraIllustration';
import { CardPager, type WalkthroughCard } from '@/components/Walkthrough/CardPager';
import { FlashIllustration } from '@/components/Walkthrough/FlashIllustration';
import { LightIllustration } from '@/components/Walkthrough/LightIllustration';
import { PageDots } from '@/components/Walkthrough/PageDots';
import { SwatchIllustration } from '@/components/Walkthrough/SwatchIllustration';
import { COLORS, SPACING } from '@/constants/design';
import { useWalkthroughCompletion } from '@/hooks/scan/useWalkthroughCompletion';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const INTRO_CARDS: readonly WalkthroughCard[] = [
  {
    Illustration: LightIllustration,
    title: 'Good light finds the right paint',
    message:
      'Lamps and shadows change how a wall looks. We check the light before every match and tell you how to fix it.',
  },
  {
    Illustration: FlashIllustration,
    title: 'No daylight?\nVerify with flash',
    message:
      'Your phone’s flash is a light we know. With a sheet of white paper, it gives a steady reading at any hour.',
  },
  {
    Illustration: SwatchIllustration,
    title: 'Try a swatch before you buy',
    message:
      'We find the closest paints from 12 brands. Screens shift color, so check a real sample on your wall.',
  },
];

export function WalkthroughScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { isCameraDenied, allowCamera, finishWalkthrough } = useWalkthroughCompletion();
  const [cardIndex, setCardIndex] = useState(0);
  const permissionText = PERMISSION_TEXT[isCameraDenied ? 'denied' : 'undetermined'];
  const cards = [...INTRO_CARDS, { Illustration: CameraIllustration, ...permissionText }];
  const isLastCard = cardIndex === cards.length - 1;
  useAnnouncement(`${cards[cardIndex].title}. ${cards[cardIndex].message}`);

  return (
    <View style={styles.screen}>
      <HeaderGradient style={[styles.fill, { paddingTop: insets.top + SPACING.xl }]}>
        <AppText
          variant="title"
          color={COLORS.onDark}
          maxFontSizeMultiplier={1}
          style={[styles.wordmark, { top: insets.top + SPACING.md }]}
        >
          Swatchlight
        </AppText>
        <CardPager cards={cards} cardIndex={cardIndex} onCardIndexChange={setCardIndex} />
      </HeaderGradient>
      <View
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg) }]}
      >
        <PageDots pageIndex={cardIndex} pageCount={cards.length} />
        {isLastCard ? (
          <Button label={permissionText.actionLabel} onPress={allowCamera} />
        ) : (
          <Button label="Next" onPress={() => setCardIndex(cardIndex + 1)} />
        )}
        {isLastCard && isCameraDenied && (
          <Button label="Continue without the camera" variant="plain" onPress={finishWalkthrough} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.card },
  fill: { flex: 1 },
  wordmark: { position: 'absolute', left: SPACING.xl },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
});
