import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { CardCaption } from '@/components/Discover/CardCaption';
import { Icon } from '@/components/Icon/Icon';
import { RoomIllustration } from '@/components/Mood/RoomIllustration';
import { COLORS } from '@/constants/design';
import { useDailyPalette } from '@/hooks/discover/useDailyPalette';
import { usePlusGate } from '@/hooks/plus/usePlusGate';

/** Everyone sees today's room. Its paints' names and codes are behind the Plus gate. */
export function DailyPaletteCard(): ReactNode {
  const { name, colors, isPersonalized } = useDailyPalette();
  const { runWithPlus } = usePlusGate();
  return (
    <Touchable
      aria-label={`Today’s palette: ${name}`}
      onPress={() => runWithPlus('daily', () => router.navigate('/daily-palette'))}
    >
      <Card>
        <RoomIllustration hexes={colors.map(({ hex }) => hex)} aspectRatio={2.3} />
        <CardCaption
          title={name}
          subtitle={
            isPersonalized
              ? 'Tuned to the colors you like'
              : 'Five paints for one room, new every day'
          }
        >
          <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
        </CardCaption>
      </Card>
    </Touchable>
  );
}
