import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { pickColor } from '@/hooks/pick-color';
import { usePlusGate } from '@/hooks/plus/usePlusGate';

type ColorTool = 'harmony' | 'light-preview';

async function openToolWithPickedColor(tool: ColorTool): Promise<void> {
  const color = await pickColor();
  if (color) router.navigate({ pathname: `/${tool}/[colorId]`, params: { colorId: color.id } });
}

export function ColorToolRows(): ReactNode {
  const { runWithPlus } = usePlusGate();
  const openTool = (tool: ColorTool): void =>
    runWithPlus(tool, () => openToolWithPickedColor(tool));
  return (
    <RowGroup>
      <ListRow
        icon="color-filter-outline"
        title="Harmony"
        subtitle="Paints that go with it"
        onPress={() => openTool('harmony')}
      />
      <ListRow
        icon="bulb-outline"
        title="Light preview"
        subtitle="Bulb, daylight and LED"
        onPress={() => openTool('light-preview')}
      />
    </RowGroup>
  );
}
