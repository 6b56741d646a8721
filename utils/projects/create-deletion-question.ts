import type { DialogRequest } from '@/types/device.types';
import { formatCount } from '@/utils/text/format-count';

/** The question before a project is deleted. The answer says what to do with its palettes. */
export function createDeletionQuestion(
  projectName: string,
  paletteCount: number,
  roomCount: number,
): DialogRequest<'keep' | 'delete'> {
  const title = `Delete “${projectName}”?`;
  const roomNote = roomCount > 0 ? ' Rooms are always kept.' : '';
  if (paletteCount === 0) {
    return {
      title,
      message: `This can’t be undone.${roomNote}`,
      choices: [{ value: 'keep', label: 'Delete', isDestructive: true }],
    };
  }
  return {
    title,
    message: `You can keep its ${formatCount(paletteCount, 'palette')} or delete ${paletteCount === 1 ? 'it' : 'them'} too.${roomNote}`,
    choices: [
      { value: 'keep', label: 'Delete, keep palettes' },
      { value: 'delete', label: 'Delete with palettes', isDestructive: true },
    ],
  };
}
