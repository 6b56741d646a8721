import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Sheet/Sheet';
import { useAction } from '@/hooks/useAction';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';

interface FormSheetProps<Values extends FieldValues, Output> {
  readonly title: string;
  readonly schema: ZodType<Output, Values>;
  readonly defaultValues: DefaultValues<Values>;
  readonly submitLabel: string;
  readonly successMessage?: string;
  /** The sheet closes when it resolves. If it rejects, the user is told and the entries stay. */
  readonly onSubmit: (output: Output) => Promise<unknown>;
  /** Runs after validation. The form stays open until it calls `save`, which may be later or never. */
  readonly guardSubmit?: (output: Output, save: () => void) => void;
  readonly onClose: () => void;
  readonly children: (
    form: UseFormReturn<Values, unknown, Output>,
    submit: () => void,
  ) => ReactNode;
  /** Drawn below the submit button. */
  readonly footer?: ReactNode;
}

/** A sheet with a validated form. It asks before it discards edits. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  schema,
  defaultValues,
  submitLabel,
  successMessage,
  onSubmit,
  guardSubmit,
  onClose,
  children,
  footer,
}: FormSheetProps<Values, Output>): ReactNode {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const { isRunning, runAction } = useAction();
  const confirmDiscard = useConfirmDiscard();

  const saveOutput = async (output: Output): Promise<void> => {
    if (await runAction(() => onSubmit(output), { successMessage })) onClose();
  };

  const submitForm = (): Promise<unknown> =>
    form.handleSubmit((output) =>
      guardSubmit ? guardSubmit(output, () => saveOutput(output)) : saveOutput(output),
    )();

  const requestClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet title={title} onClose={requestClose}>
      {children(form, submitForm)}
      <Button label={submitLabel} isLoading={isRunning} onPress={submitForm} />
      {footer}
    </Sheet>
  );
}
