import type { ReactNode } from 'react';
import { FormTextField } from '@/components/Form/FormTextField';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Room } from '@/types/room.types';
import { COVERAGE_UNITS, createCoverageFormSchema, formatCoverage } from '@/utils/rooms/coverage';

interface CoverageSheetProps {
  readonly room: Room;
  readonly onClose: () => void;
}

export function CoverageSheet({ room, onClose }: CoverageSheetProps): ReactNode {
  const unitSystem = useUnitSystem();
  const { name, typicalRange } = COVERAGE_UNITS[unitSystem];
  return (
    <FormSheet
      title="Coverage"
      schema={createCoverageFormSchema(unitSystem, room.coverageM2PerL)}
      defaultValues={{ coverage: formatCoverage(room.coverageM2PerL, unitSystem) }}
      submitLabel="Save"
      onSubmit={({ coverage }) => updateRoom(room.id, { coverageM2PerL: coverage })}
      onClose={onClose}
    >
      {({ control }, submit) => (
        <FormTextField
          control={control}
          name="coverage"
          label={name}
          hint={`It’s printed on the can, usually ${typicalRange} for one coat. Use the lower number for rough or bare walls.`}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
          onSubmitEditing={() => submit()}
        />
      )}
    </FormSheet>
  );
}
