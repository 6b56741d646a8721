import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { showToast } from '@/hooks/show-toast';
import { useStoredValue } from '@/hooks/useStoredValue';
import { settingsStore } from '@/store/settings-store';
import { optionalNameSchema } from '@/utils/records/field-schemas';

const studioFormSchema = z.object({ studioName: optionalNameSchema });

type StudioFields = z.output<typeof studioFormSchema>;

/** Stores every valid edit, so that leaving the screen without sharing loses no typed text. */
export function useStudioForm(): UseFormReturn<StudioFields> {
  const { studioName } = useStoredValue(settingsStore);
  const form = useForm<StudioFields>({
    resolver: zodResolver(studioFormSchema),
    defaultValues: { studioName },
    mode: 'onChange',
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => saveStudioName(values) }),
    [subscribe],
  );
  return form;
}

/** `useAction` would drop an edit that arrives during the previous write. */
function saveStudioName(fields: StudioFields): void {
  const { data } = studioFormSchema.safeParse(fields);
  if (!data) return;
  settingsStore
    .updateValue((settings) => ({ ...settings, ...data }))
    .catch(() => showToast('error', 'We couldn’t save your studio name. Free up some space.'));
}
