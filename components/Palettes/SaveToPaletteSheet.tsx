import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaletteNameField } from '@/components/Palettes/PaletteNameField';
import { PaletteSuggestions } from '@/components/Palettes/PaletteSuggestions';
import { PaletteThumbnail } from '@/components/Palettes/PaletteThumbnail';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { useSaveToPalette, type SaveToPaletteOptions } from '@/hooks/palettes/useSaveToPalette';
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
  return (
    <FormSheet
      title="Save to palette"
      schema={paletteFormSchema}
      defaultValues={{ name: suggestedName }}
      submitLabel="Save as new palette"
      onSubmit={({ name }) => saveToNewPalette(name)}
      onClose={onClose}
    >
      {({ control }, submit) => (
        <>
          <PaletteThumbnail colorIds={options.colorIds} style={styles.preview} />
          <PaletteNameField control={control} selectTextOnFocus onSubmitEditing={submit} />
          <PaletteSuggestions
            control={control}
            suggestedName={suggestedName}
            colorIds={options.colorIds}
            onSelect={async (palette) => {
              if (await saveToExistingPalette(palette)) onClose();
            }}
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 44 },
});
