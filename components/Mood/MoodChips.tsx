import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { MOOD_CHIPS } from '@/constants/mood/mood-suggestions';
import { SHADE_HEXES } from '@/constants/mood/shades';

export function MoodChips({
  onSelect,
}: {
  readonly onSelect: (phrase: string) => void;
}): ReactNode {
  return (
    <ChipRow>
      {MOOD_CHIPS.map(({ phrase, shadeName }) => (
        <Chip
          key={phrase}
          label={phrase}
          dotHex={SHADE_HEXES[shadeName]}
          onPress={() => onSelect(phrase)}
        />
      ))}
    </ChipRow>
  );
}
