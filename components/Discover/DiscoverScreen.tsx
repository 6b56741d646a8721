import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/Button/TextButton';
import { ColorOfYearCarousel } from '@/components/Discover/ColorOfYearCarousel';
import { ColorToolRows } from '@/components/Discover/ColorToolRows';
import { DailyPaletteCard } from '@/components/Discover/DailyPaletteCard';
import { MoodSearchButton } from '@/components/Discover/MoodSearchButton';
import { Deferred } from '@/components/Layout/Deferred';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { TabScreen } from '@/components/Layout/TabScreen';
import { MoodChips } from '@/components/Mood/MoodChips';
import { MoodExamples } from '@/components/Mood/MoodExamples';
import { PlusBadge } from '@/components/Plus/PlusBadge';
import { useColorsOfYearRefresh } from '@/hooks/discover/useColorsOfYearRefresh';
import { usePlusGate } from '@/hooks/plus/usePlusGate';

export function DiscoverScreen(): ReactNode {
  useColorsOfYearRefresh();
  const { runWithPlus } = usePlusGate();
  const openMoodSearch = (phrase?: string): void =>
    runWithPlus('mood', () => router.navigate({ pathname: '/mood', params: { phrase } }));

  return (
    <TabScreen title="Discover" accessory={<MoodSearchButton onPress={openMoodSearch} />}>
      <ScreenScrollView>
        <MoodChips onSelect={openMoodSearch} />
        <SectionHeader title="Colors of the Year">
          <TextButton
            label="See all"
            accessibilityLabel="See all Colors of the Year"
            onPress={() => router.navigate('/colors-of-year')}
          />
        </SectionHeader>
        <ColorOfYearCarousel />
        <SectionHeader title="Today’s palette">
          <PlusBadge />
        </SectionHeader>
        <DailyPaletteCard />
        <Deferred>
          <SectionHeader title="Start with a mood">
            <PlusBadge />
          </SectionHeader>
          <MoodExamples onSelect={openMoodSearch} />
          <SectionHeader title="Start with a paint">
            <PlusBadge />
          </SectionHeader>
          <ColorToolRows />
        </Deferred>
      </ScreenScrollView>
    </TabScreen>
  );
}
