import { useState, type ReactNode } from 'react';
import { PaletteNameField } from '@/components/Palettes/PaletteNameField';
import { PaletteSuggestions } from '@/components/Palettes/PaletteSuggestions';
import { SavePreview } from '@/components/Palettes/SavePreview';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { useSaveToPalette, type SaveToPaletteOptions } from '@/hooks/palettes/useSaveToPalette';
import type { Palette } from '@/types/palette.types';
import { paletteFormSchema } from '@/utils/palettes/palette-schema';

interface SaveToPaletteSheetProps extends SaveToPaletteOptions {
  readonly suggestedName?: string;
  readonly onClose: () => void;
}

/** One field both names a new palette and finds an existing one. */
export function SaveToPaletteSheet({
  suggestedName = '',
  onClose,
  ...options
}: SaveToPaletteSheetProps): ReactNode {
  const { saveToNewPalette, saveToExistingPalette } = useSaveToPalette(options);
  // Only typed text filters, so `suggestedName` does not hide the recent palettes.
  const [query, setQuery] = useState('');

  const selectPalette = async (palette: Palette): Promise<void> => {
    if (await saveToExistingPalette(palette)) onClose();
  };

  return (
    <FormSheet
      title="Save to palette"
      schema={paletteFormSchema}
      defaultValues={{ name: suggestedName }}
      submitLabel="Save as new palette"
      footer={
        <PaletteSuggestions query={query} colorIds={options.colorIds} onSelect={selectPalette} />
      }
      onSubmit={({ name }) => saveToNewPalette(name)}
      onClose={onClose}
    >
      {({ control }, submit) => (
        <>
          <SavePreview colorIds={options.colorIds} />
          <PaletteNameField
            control={control}
            selectTextOnFocus={suggestedName !== '' && query === ''}
            onChange={({ nativeEvent }) => setQuery(nativeEvent.text.trim())}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormSheet>
  );
}
