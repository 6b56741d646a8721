import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button/Button';
import { BookmarkButton } from '@/components/Discover/BookmarkButton';
import { SaveToPaletteSheet } from '@/components/Palettes/SaveToPaletteSheet';
import type { CatalogColor } from '@/types/catalog.types';
import type { PaletteSource } from '@/types/palette.types';

interface SavePaletteButtonProps {
  readonly colors: readonly CatalogColor[];
  readonly suggestedName: string;
  readonly source?: PaletteSource;
  /** Draws a bookmark icon, labeled with this name, in place of the primary button. */
  readonly bookmarkName?: string;
}

export function SavePaletteButton({
  colors,
  suggestedName,
  source,
  bookmarkName,
}: SavePaletteButtonProps): ReactNode {
  // A snapshot, so that midnight cannot swap the daily palette under an open sheet.
  const [draft, setDraft] = useState<{ colorIds: string[]; suggestedName: string } | null>(null);
  const openSheet = (): void => {
    Keyboard.dismiss();
    setDraft({ colorIds: colors.map(({ id }) => id), suggestedName });
  };
  return (
    <>
      {bookmarkName ? (
        <BookmarkButton name={bookmarkName} onPress={openSheet} />
      ) : (
        <Button label="Save palette" icon="bookmark-outline" onPress={openSheet} />
      )}
      {draft && <SaveToPaletteSheet {...draft} source={source} onClose={() => setDraft(null)} />}
    </>
  );
}
