import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { SaveToPaletteSheet } from '@/components/Palettes/SaveToPaletteSheet';

interface PaintActionsProps {
  readonly colorId: string;
  readonly scanId?: string;
  /** For a screen whose primary button is another one. */
  readonly isSecondary?: boolean;
}

export function PaintActions({
  colorId,
  scanId,
  isSecondary = false,
}: PaintActionsProps): ReactNode {
  const [isSaveOpen, setIsSaveOpen] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label="Save to palette"
          icon="bookmark-outline"
          variant="secondary"
          onPress={() => setIsSaveOpen(true)}
        />
        <Button
          label="Order sample"
          variant={isSecondary ? 'secondary' : 'primary'}
          onPress={() =>
            router.navigate({ pathname: '/order-sample', params: { colorId, scanId } })
          }
        />
      </ButtonRow>
      {isSaveOpen && (
        <SaveToPaletteSheet colorIds={[colorId]} onClose={() => setIsSaveOpen(false)} />
      )}
    </>
  );
}
