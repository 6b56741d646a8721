import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CircleButton } from '@/components/Button/CircleButton';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { TabScreen } from '@/components/Layout/TabScreen';
import { PaletteList } from '@/components/Palettes/PaletteList';
import { PaletteNameSheet } from '@/components/Palettes/PaletteNameSheet';
import { PlusBadge } from '@/components/Plus/PlusBadge';
import { ProjectFormSheet } from '@/components/Projects/ProjectFormSheet';
import { ProjectList } from '@/components/Projects/ProjectList';
import { MenuSheet, type MenuItem } from '@/components/Sheet/MenuSheet';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { openProjectScreen } from '@/hooks/projects/open-project-screen';

const SECTIONS = [
  { value: 'palettes', label: 'Palettes' },
  { value: 'projects', label: 'Projects' },
] as const;

export function PalettesTabScreen(): ReactNode {
  const { hasPlus, runWithPlus } = usePlusGate();
  const [section, setSection] = useState<'palettes' | 'projects'>('palettes');
  const [openSheet, setOpenSheet] = useState<'menu' | 'palette' | 'project' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openPaletteForm = (): void => {
    setSection('palettes');
    setOpenSheet('palette');
  };
  const openProjectForm = (): void => {
    setSection('projects');
    setOpenSheet('project');
  };

  const header = (
    <SegmentedControl label="Show" options={SECTIONS} value={section} onChange={setSection} />
  );
  const photoItem: MenuItem = {
    icon: 'image-outline',
    title: 'Add from photo',
    subtitle: 'Five paints from any picture',
    trailing: hasPlus ? undefined : <PlusBadge />,
    onPress: () => runWithPlus('photo', () => router.navigate('/photo-palette')),
  };

  return (
    <TabScreen
      title="Palettes"
      actions={
        <>
          <CircleButton
            isOnDark
            icon="search"
            label="Search paints"
            onPress={() => router.navigate('/search')}
          />
          <CircleButton isOnDark icon="add" label="Create" onPress={() => setOpenSheet('menu')} />
        </>
      }
    >
      {section === 'palettes' ? (
        <PaletteList header={header} photoItem={photoItem} onCreate={openPaletteForm} />
      ) : (
        <ProjectList header={header} onCreate={openProjectForm} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title="Create"
          items={[
            {
              icon: 'color-palette-outline',
              title: 'New palette',
              subtitle: 'Choose the paints yourself',
              onPress: openPaletteForm,
            },
            photoItem,
            {
              icon: 'folder-outline',
              title: 'New project',
              subtitle: 'Group palettes and rooms',
              onPress: openProjectForm,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'palette' && <PaletteNameSheet onClose={closeSheet} />}
      {openSheet === 'project' && (
        <ProjectFormSheet onSaved={openProjectScreen} onClose={closeSheet} />
      )}
    </TabScreen>
  );
}
