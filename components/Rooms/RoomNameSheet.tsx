import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { FormTextField } from '@/components/Form/FormTextField';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { roomNameFormSchema } from '@/utils/rooms/room-schema';

const SUGGESTED_NAMES = ['Living room', 'Bedroom', 'Kitchen', 'Bathroom', 'Hallway', 'Office'];

interface RoomNameSheetProps {
  readonly title: string;
  readonly submitLabel: string;
  readonly name?: string;
  readonly onSubmit: (name: string) => Promise<unknown>;
  readonly onClose: () => void;
}

export function RoomNameSheet({
  name = '',
  onSubmit,
  ...sheetProps
}: RoomNameSheetProps): ReactNode {
  return (
    <FormSheet
      {...sheetProps}
      schema={roomNameFormSchema}
      defaultValues={{ name }}
      onSubmit={(values) => onSubmit(values.name)}
    >
      {({ control, setValue }, submit) => (
        <>
          <FormTextField
            control={control}
            name="name"
            label="Room name"
            autoFocus
            autoCapitalize="sentences"
            enterKeyHint="done"
            onSubmitEditing={() => submit()}
          />
          <ChipRow>
            {SUGGESTED_NAMES.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => setValue('name', suggestion, { shouldValidate: true })}
              />
            ))}
          </ChipRow>
        </>
      )}
    </FormSheet>
  );
}
