import type { ReactNode } from 'react';
import { SavePaletteButton } from '@/components/Discover/SavePaletteButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { ScreenList } from '@/components/Layout/ScreenList';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { MoodChips } from '@/components/Mood/MoodChips';
import { MoodExamples } from '@/components/Mood/MoodExamples';
import { RoomPaletteCard } from '@/components/Mood/RoomPaletteCard';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCatalog } from '@/hooks/useCatalog';
import { searchMoodPalettes } from '@/utils/palettes/search-mood-palettes';

const NO_RESULTS_TITLE = 'No palettes for that yet';

interface MoodResultsProps {
  readonly phrase: string;
  readonly onSelectPhrase: (phrase: string) => void;
}

export function MoodResults({ phrase, onSelectPhrase }: MoodResultsProps): ReactNode {
  const palettes = searchMoodPalettes(useCatalog(), phrase);
  const isUnmatched = phrase !== '' && palettes.length === 0;
  useAnnouncement(isUnmatched ? NO_RESULTS_TITLE : null);

  if (palettes.length === 0) {
    return (
      <ScreenScrollView keyboardDismissMode="on-drag">
        {isUnmatched && (
          <EmptyState
            icon="sparkles-outline"
            title={NO_RESULTS_TITLE}
            message="Try words like calm, cozy, bold"
          />
        )}
        <MoodChips onSelect={onSelectPhrase} />
        <SectionHeader title="Try a phrase" />
        <MoodExamples onSelect={onSelectPhrase} />
        <Notice
          icon="sparkles-outline"
          message="Mix moods, places, rooms and colors. Rule things out with “no yellow” or “not too dark.”"
        />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenList
      // New results start at the top, but a keystroke that changes nothing keeps the list.
      key={palettes.map(({ name }) => name).join()}
      data={palettes}
      initialNumToRender={2}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <RoomPaletteCard
          palette={item}
          action={
            <SavePaletteButton
              colors={item.colors}
              suggestedName={item.name}
              bookmarkName={item.name}
              source="mood"
            />
          }
        />
      )}
      ListFooterComponent={SwatchNotice}
    />
  );
}
