import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { TextButton } from '@/components/Button/TextButton';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { SizeFields } from '@/components/Rooms/SizeFields';
import { Sheet } from '@/components/Sheet/Sheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { SURFACE_KINDS, SURFACE_LABELS } from '@/constants/rooms';
import { useAddSurfaceForm, type AddSurfaceOptions } from '@/hooks/rooms/useAddSurfaceForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { describeSurfaceCounts } from '@/utils/rooms/describe-surface-counts';
import { listSizePresets } from '@/utils/rooms/list-size-presets';

const KIND_OPTIONS = SURFACE_KINDS.map((value) => ({ value, label: SURFACE_LABELS[value] }));

/** Stays open after each surface, so that several can be added without reopening it. */
export function AddSurfaceSheet(props: AddSurfaceOptions): ReactNode {
  const { geometry } = props;
  const unitSystem = useUnitSystem();
  const { form, kind, selectKind, fillSize, addAndContinue, addAndClose, requestClose } =
    useAddSurfaceForm(props);
  const presets = listSizePresets(kind, geometry.walls, unitSystem);
  const title = kind === 'wall' ? `Wall ${geometry.walls.length + 1}` : `New ${kind}`;
  const counts = describeSurfaceCounts(geometry);
  const progress = counts ? `So far: ${counts}` : 'Measure from corner to corner';
  useAnnouncement(progress);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {progress}
        </AppText>
      </View>
      <TextButton label="Done" onPress={addAndClose} />
    </View>
  );

  return (
    <Sheet title={title} header={header} onClose={requestClose}>
      <SegmentedControl
        label="What to add"
        options={KIND_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      {presets.length > 0 && (
        <ChipRow>
          {presets.map((preset) => (
            <Chip key={preset.label} label={preset.label} onPress={() => fillSize(preset)} />
          ))}
        </ChipRow>
      )}
      <SizeFields form={form} unitSystem={unitSystem} hasAutoFocus onSubmit={addAndContinue} />
      <Button label={`Add ${kind}`} icon="add" onPress={addAndContinue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
