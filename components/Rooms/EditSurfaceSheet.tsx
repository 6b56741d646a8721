import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { SizeFields } from '@/components/Rooms/SizeFields';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { useAction } from '@/hooks/useAction';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { ListedSurface } from '@/types/room.types';
import {
  createSurfaceFormSchema,
  formatFormValues,
} from '@/utils/rooms/create-surface-form-schema';
import type { GeometryEdit } from '@/utils/rooms/edit-geometry';

interface EditSurfaceSheetProps {
  readonly surface: ListedSurface;
  readonly onEdit: (edit: GeometryEdit) => Promise<void>;
  readonly onClose: () => void;
}

export function EditSurfaceSheet({ surface, onEdit, onClose }: EditSurfaceSheetProps): ReactNode {
  const unitSystem = useUnitSystem();
  const { runAction } = useAction();

  const restoreSurface = (): void => {
    // Restoring shifts the indexes, so a sheet that has been opened since would edit the wrong surface.
    onClose();
    void runAction(() => onEdit({ type: 'restore', surface }));
  };

  const removeSurface = async (): Promise<void> => {
    const isRemoved = await runAction(() => onEdit({ type: 'remove', surface }), {
      successMessage: `${surface.label} removed`,
      successAction: { label: 'Undo', onPress: restoreSurface },
    });
    if (isRemoved) onClose();
  };

  return (
    <FormSheet
      title={surface.label}
      schema={createSurfaceFormSchema(surface.kind, unitSystem, surface)}
      defaultValues={formatFormValues(surface, unitSystem)}
      submitLabel="Save"
      onSubmit={(size) => onEdit({ type: 'resize', surface, size })}
      onClose={onClose}
      footer={
        <Button label={`Remove ${surface.kind}`} variant="destructive" onPress={removeSurface} />
      }
    >
      {(form, submit) => <SizeFields form={form} unitSystem={unitSystem} onSubmit={submit} />}
    </FormSheet>
  );
}
