import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { CircleButton } from '@/components/Button/CircleButton';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { PaletteBody } from '@/components/Palettes/PaletteBody';
import { PaletteNameSheet } from '@/components/Palettes/PaletteNameSheet';
import { ProjectPickerSheet } from '@/components/Projects/ProjectPickerSheet';
import { MenuSheet } from '@/components/Sheet/MenuSheet';
import { usePaletteEditor } from '@/hooks/palettes/usePaletteEditor';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { paletteStore } from '@/store/palette-store';
import type { Palette } from '@/types/palette.types';

export function PaletteScreen({ paletteId }: { readonly paletteId: string }): ReactNode {
  const [palette, retainPalette] = useRetainedRecord(paletteStore, paletteId);
  if (!palette) return <MissingScreen subject="palette" />;
  return <PaletteDetail palette={palette} onBeforeDelete={retainPalette} />;
}

interface PaletteDetailProps {
  readonly palette: Palette;
  readonly onBeforeDelete: () => void;
}

function PaletteDetail({ palette, onBeforeDelete }: PaletteDetailProps): ReactNode {
  const editor = usePaletteEditor(palette, onBeforeDelete);
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | 'project' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <DetailScreen
      title={palette.name}
      action={
        <CircleButton
          icon="ellipsis-horizontal"
          label="Palette options"
          onPress={() => setOpenSheet('menu')}
        />
      }
      footer={<Button label="Add a color" icon="add" onPress={editor.addColor} />}
    >
      <PaletteBody palette={palette} editor={editor} onEdit={setOpenSheet} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={palette.name}
          items={[
            { icon: 'create-outline', title: 'Rename', onPress: () => setOpenSheet('name') },
            {
              icon: 'folder-outline',
              title: 'Move to a project',
              onPress: () => setOpenSheet('project'),
            },
            {
              icon: 'trash-outline',
              title: 'Delete palette',
              isDestructive: true,
              onPress: editor.deletePalette,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && <PaletteNameSheet palette={palette} onClose={closeSheet} />}
      {openSheet === 'project' && (
        <ProjectPickerSheet
          projectId={palette.projectId}
          onSelect={editor.moveToProject}
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}
