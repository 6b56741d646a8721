import type { ReactNode } from 'react';
import { PaletteNameField } from '@/components/Palettes/PaletteNameField';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { openPaletteScreen } from '@/hooks/palettes/open-palette-screen';
import { createPalette, updatePalette } from '@/hooks/palettes/palette-writes';
import { useServices } from '@/hooks/useServices';
import type { Palette } from '@/types/palette.types';
import { paletteFormSchema } from '@/utils/palettes/palette-schema';

interface PaletteNameSheetProps {
  /** The palette to rename. Without it the form creates an empty palette and opens it. */
  readonly palette?: Palette;
  /** The project of a new palette. */
  readonly projectId?: string;
  readonly onClose: () => void;
}

export function PaletteNameSheet({
  palette,
  projectId,
  onClose,
}: PaletteNameSheetProps): ReactNode {
  const { clock } = useServices();

  const saveName = async (name: string): Promise<void> => {
    if (palette) return updatePalette(clock, palette.id, () => ({ name }));
    const { id } = await createPalette(clock, { name, projectId, colorIds: [], source: 'manual' });
    openPaletteScreen(id);
  };

  return (
    <FormSheet
      title={palette ? 'Rename palette' : 'New palette'}
      schema={paletteFormSchema}
      defaultValues={{ name: palette?.name ?? '' }}
      submitLabel={palette ? 'Save' : 'Create palette'}
      onSubmit={({ name }) => saveName(name)}
      onClose={onClose}
    >
      {({ control }, submit) => (
        <PaletteNameField control={control} autoFocus onSubmitEditing={submit} />
      )}
    </FormSheet>
  );
}
