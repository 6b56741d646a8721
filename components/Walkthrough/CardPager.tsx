import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/Text/AppText';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { clampValue } from '@/utils/math/clamp-value';

/** Large text scrolls once it needs more than this share of the height. */
const MAX_TEXT_HEIGHT_SHARE = 0.7;
const MIN_TEXT_HEIGHT_SHARE = 0.34;

export interface WalkthroughCard {
  readonly Illustration: ComponentType;
  readonly title: string;
  readonly message: string;
}

interface CardPagerProps {
  readonly cards: readonly WalkthroughCard[];
  readonly cardIndex: number;
  readonly onCardIndexChange: (cardIndex: number) => void;
}

/** Swipeable cards. Their text slides over one white panel, which is as tall as the longest text. */
export function CardPager({ cards, cardIndex, onCardIndexChange }: CardPagerProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(cardIndex);
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [textHeight, setTextHeight] = useState(0);
  const panelHeight = clampValue(
    textHeight,
    MIN_TEXT_HEIGHT_SHARE * height,
    MAX_TEXT_HEIGHT_SHARE * height,
  );

  useEffect(() => {
    // After a swipe the card is already in view, and scrolling would interrupt the gesture.
    if (cardIndex === visibleIndexRef.current) return;
    scrollRef.current?.scrollTo({ x: cardIndex * width, animated: !isMotionReduced });
  }, [cardIndex, isMotionReduced, width]);

  const handleScroll = (offset: number): void => {
    const nearestIndex = clampValue(Math.round(offset / width), 0, cards.length - 1);
    if (nearestIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = nearestIndex;
    onCardIndexChange(nearestIndex);
  };

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.fill}>
      <View style={[styles.panel, { height: panelHeight }]} />
      {width > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
        >
          {cards.map(({ Illustration, title, message }, index) => (
            <View key={index} aria-hidden={index !== cardIndex} style={{ width, height }}>
              <View style={{ height: height - panelHeight }}>
                <Illustration />
              </View>
              <ScrollView
                onContentSizeChange={(_, contentHeight) =>
                  setTextHeight((tallest) => Math.max(tallest, contentHeight))
                }
                contentContainerStyle={styles.text}
              >
                <AppText role="heading" variant="display">
                  {title}
                </AppText>
                <AppText variant="lead" color={COLORS.textSecondary}>
                  {message}
                </AppText>
              </ScrollView>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  text: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: 28,
    paddingBottom: SPACING.lg,
  },
});
