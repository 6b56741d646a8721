import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { MAX_SURFACE_COUNT } from '@/constants/rooms';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useServices } from '@/hooks/useServices';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { RoomGeometry, Surface, SurfaceKind, SurfaceSize } from '@/types/room.types';
import {
  createSurfaceFormSchema,
  formatFormValues,
  type SurfaceFormValues,
} from '@/utils/rooms/create-surface-form-schema';

export interface AddSurfaceOptions {
  readonly geometry: RoomGeometry;
  readonly onAdd: (surface: Surface) => Promise<void>;
  readonly onClose: () => void;
}

interface AddSurfaceForm {
  readonly form: UseFormReturn<SurfaceFormValues, unknown, SurfaceSize>;
  readonly kind: SurfaceKind;
  readonly selectKind: (kind: SurfaceKind) => void;
  readonly fillSize: (size: Partial<SurfaceSize>) => void;
  /** Adds the surface and clears the form for the next one. A wall's height carries over. */
  readonly addAndContinue: () => void;
  /** Adds the surface if one has been entered, then closes. */
  readonly addAndClose: () => void;
  readonly requestClose: () => void;
}

export function useAddSurfaceForm({ geometry, onAdd, onClose }: AddSurfaceOptions): AddSurfaceForm {
  const { haptics } = useServices();
  const unitSystem = useUnitSystem();
  const { runAction } = useAction();
  const confirmDiscard = useConfirmDiscard();
  const defaultWallSize = { heightM: geometry.walls.at(-1)?.heightM };
  const [kind, setKind] = useState<SurfaceKind>('wall');
  const [filledSize, setFilledSize] = useState<Partial<SurfaceSize>>(defaultWallSize);
  const filledValues = formatFormValues(filledSize, unitSystem);
  const form = useForm<SurfaceFormValues, unknown, SurfaceSize>({
    resolver: zodResolver(createSurfaceFormSchema(kind, unitSystem, filledSize)),
    defaultValues: filledValues,
  });

  const hasTypedText = (): boolean =>
    form.getValues('width') !== filledValues.width ||
    form.getValues('height') !== filledValues.height;
  const hasEntry = (): boolean =>
    form.getValues('width') !== '' || (form.getValues('height') !== '' && hasTypedText());

  const fillSize = (size: Partial<SurfaceSize>): void => {
    setFilledSize(size);
    form.reset(formatFormValues(size, unitSystem), { keepFieldsRef: true });
  };

  const addSurface = (onAdded: (size: SurfaceSize) => void): Promise<unknown> =>
    form.handleSubmit(async (size) => {
      const listName = kind === 'wall' ? 'walls' : 'openings';
      if (geometry[listName].length >= MAX_SURFACE_COUNT) {
        showToast(
          'error',
          `A room holds up to ${MAX_SURFACE_COUNT} ${listName}. Put the rest in a second room.`,
        );
      } else if (await runAction(() => onAdd({ kind, ...size }))) {
        haptics.playFeedback('success');
        onAdded(size);
      }
    })();

  return {
    form,
    kind,
    fillSize,
    selectKind: (selectedKind) => {
      setKind(selectedKind);
      if (selectedKind !== kind && !hasTypedText())
        fillSize(selectedKind === 'wall' ? defaultWallSize : {});
    },
    addAndContinue: () =>
      addSurface(({ heightM }) => {
        fillSize(kind === 'wall' ? { heightM } : {});
        if (kind === 'wall') form.setFocus('width');
      }),
    addAndClose: () => (hasEntry() ? addSurface(() => onClose()) : onClose()),
    requestClose: async () => {
      if (!hasEntry() || (await confirmDiscard())) onClose();
    },
  };
}
