import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { ListRow } from '@/components/List/ListRow';
import { SPACING } from '@/constants/design';
import { useAction } from '@/hooks/useAction';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { settingsStore } from '@/store/settings-store';
import type { UnitSystem } from '@/types/settings.types';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

const UNIT_DESCRIPTIONS = { imperial: 'Feet, quarts and gallons', metric: 'Meters and liters' };

function saveUnitSystem(unitSystem: UnitSystem): Promise<void> {
  return settingsStore.updateValue((settings) => ({ ...settings, unitSystem }));
}

export function UnitsRow(): ReactNode {
  const unitSystem = useUnitSystem();
  const { runAction } = useAction();
  return (
    <View>
      <ListRow icon="resize-outline" title="Units" subtitle={UNIT_DESCRIPTIONS[unitSystem]} />
      <View style={styles.control}>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={unitSystem}
          onChange={(value) => runAction(() => saveUnitSystem(value))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
