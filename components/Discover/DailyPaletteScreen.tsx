import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Chip/Badge';
import { SavePaletteButton } from '@/components/Discover/SavePaletteButton';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { RoomPaletteCard } from '@/components/Mood/RoomPaletteCard';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { useDailyPalette } from '@/hooks/discover/useDailyPalette';

export function DailyPaletteScreen(): ReactNode {
  const palette = useDailyPalette();
  const message = palette.isPersonalized
    ? 'Tuned to the colors you’ve saved. A new palette arrives tomorrow.'
    : 'A new palette arrives tomorrow. Save colors you like, and it will lean toward them.';
  return (
    <DetailScreen
      title="Today’s palette"
      footer={
        <SavePaletteButton colors={palette.colors} suggestedName={palette.name} source="daily" />
      }
    >
      <ScreenScrollView>
        <RoomPaletteCard
          palette={palette}
          action={<Badge label={format(parseISO(palette.date), 'MMM d')} />}
        />
        <Notice icon="sparkles-outline" message={message} />
        <SwatchNotice />
      </ScreenScrollView>
    </DetailScreen>
  );
}
