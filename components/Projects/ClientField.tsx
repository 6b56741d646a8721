import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { Notice } from '@/components/Feedback/Notice';
import { FormTextField } from '@/components/Form/FormTextField';
import type { ProjectFields } from '@/utils/projects/project-schema';

const MAX_SUGGESTION_COUNT = 8;

interface ClientFieldProps {
  readonly form: UseFormReturn<{ name: string; clientName: string }, unknown, ProjectFields>;
  /** The clients of existing projects, newest first. */
  readonly clientNames: readonly string[];
  readonly isClientLocked: (clientName: string) => boolean;
  readonly onSubmit: () => void;
}

export function ClientField({
  form,
  clientNames,
  isClientLocked,
  onSubmit,
}: ClientFieldProps): ReactNode {
  const typedName = useWatch({ control: form.control, name: 'clientName' });
  return (
    <>
      <FormTextField
        control={form.control}
        name="clientName"
        label="Client name (optional)"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      {clientNames.length > 0 && (
        <ChipRow>
          {clientNames.slice(0, MAX_SUGGESTION_COUNT).map((clientName) => (
            <Chip
              key={clientName}
              label={clientName}
              onPress={() =>
                form.setValue('clientName', clientName, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      {isClientLocked(typedName.trim()) && (
        <Notice tone="accent" icon="lock-closed" message="Adding another client needs Plus." />
      )}
    </>
  );
}
