import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { ColorOfYearTile } from '@/components/Discover/ColorOfYearTile';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenList } from '@/components/Layout/ScreenList';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { BRANDS } from '@/constants/brands';
import { SPACING } from '@/constants/design';
import { useColorsOfYear } from '@/hooks/discover/useColorsOfYear';
import { listGridRows } from '@/utils/colors-of-year/list-grid-rows';

export function ColorsOfYearScreen(): ReactNode {
  const entries = useColorsOfYear();
  const [selectedBrand, setSelectedBrand] = useState<string>();
  const brands = BRANDS.filter((brand) => entries.some(({ color }) => color.brand === brand));
  const rows = listGridRows(
    entries.filter(({ color }) => !selectedBrand || color.brand === selectedBrand),
  );

  return (
    <DetailScreen title="Colors of the Year">
      <View role="radiogroup" aria-label="Brand" style={styles.filter}>
        <ChipRow>
          {[undefined, ...brands].map((brand) => (
            <Chip
              key={brand ?? 'all'}
              label={brand ?? 'All brands'}
              isSelected={brand === selectedBrand}
              onPress={() => setSelectedBrand(brand)}
            />
          ))}
        </ChipRow>
      </View>
      <ScreenList
        key={selectedBrand}
        data={rows}
        keyExtractor={([{ year, color }]) => `${year} ${color.id}`}
        renderItem={({ item: row, index }) => (
          <View style={styles.section}>
            {row[0].year !== rows[index - 1]?.[0].year && (
              <SectionHeader title={String(row[0].year)} />
            )}
            <View style={styles.row}>
              {row.map((entry) => (
                <ColorOfYearTile key={entry.color.id} {...entry} />
              ))}
            </View>
          </View>
        )}
        ListFooterComponent={SwatchNotice}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  section: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
});
