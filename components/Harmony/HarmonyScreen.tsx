import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { SavePaletteButton } from '@/components/Discover/SavePaletteButton';
import { Notice } from '@/components/Feedback/Notice';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { SchemeCard } from '@/components/Harmony/SchemeCard';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { RowGroup } from '@/components/List/RowGroup';
import { PaintRow } from '@/components/Paint/PaintRow';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { HARMONY_TEXTS } from '@/constants/harmony';
import { openColorScreen } from '@/hooks/open-color-screen';
import { useCatalog } from '@/hooks/useCatalog';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { createHarmony } from '@/utils/harmony/create-harmony';

export function HarmonyScreen({ colorId }: { readonly colorId: string }): ReactNode {
  const catalog = useCatalog();
  const [schemeIndex, setSchemeIndex] = useState(0);
  const [brandFilter, setBrandFilter] = useState<'all' | 'same'>('all');
  const baseColor = findColorById(catalog, colorId);
  if (!baseColor) return <MissingScreen subject="paint" />;

  const brand = brandFilter === 'same' ? baseColor.brand : undefined;
  const { isNearNeutral, schemes } = createHarmony(catalog, baseColor, brand);
  const schemeNames = schemes.map(({ kind }) => HARMONY_TEXTS[kind].name);
  const colors = [baseColor, ...schemes[schemeIndex].colors];
  const suggestedName = `${baseColor.name}, ${schemeNames[schemeIndex].toLowerCase()}`;

  return (
    <DetailScreen
      title="Harmony"
      footer={<SavePaletteButton colors={colors} suggestedName={suggestedName} />}
    >
      <ScreenScrollView>
        {isNearNeutral && (
          <Notice
            tone="accent"
            message={`${baseColor.name} is nearly neutral, so its hue means little. Layer its tones, or add an accent.`}
          />
        )}
        <ChipRow>
          {schemeNames.map((name, index) => (
            <Chip
              key={name}
              label={name}
              isSelected={index === schemeIndex}
              onPress={() => setSchemeIndex(index)}
            />
          ))}
        </ChipRow>
        <SchemeCard
          baseColor={baseColor}
          scheme={schemes[schemeIndex]}
          isNearNeutral={isNearNeutral}
        />
        <SegmentedControl
          label="Brands"
          options={[
            { value: 'all', label: 'All brands' },
            { value: 'same', label: `${baseColor.brand} only` },
          ]}
          value={brandFilter}
          onChange={setBrandFilter}
        />
        <RowGroup>
          {colors.map((color) => (
            <PaintRow key={color.id} color={color} onPress={() => openColorScreen(color.id)} />
          ))}
        </RowGroup>
        <SwatchNotice />
      </ScreenScrollView>
    </DetailScreen>
  );
}
