import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/components/Form/FormTextField';

interface PaletteNameFieldProps extends TextInputProps {
  readonly control: Control<{ name: string }>;
}

export function PaletteNameField(props: PaletteNameFieldProps): ReactNode {
  return (
    <FormTextField
      name="name"
      label="Palette name"
      placeholder="Hall, kitchen, nursery…"
      autoCapitalize="sentences"
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
  );
}
