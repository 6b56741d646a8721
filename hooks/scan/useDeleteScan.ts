import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { scanStore } from '@/store/scan-store';
import type { Scan } from '@/types/scan.types';

/** Returns a function that asks for confirmation and then deletes a scan. */
export function useDeleteScan(): (scan: Scan) => Promise<void> {
  const { dialogs } = useServices();
  const { runAction } = useAction();

  return async ({ id, usedFreeQuota }) => {
    const quotaNote = usedFreeQuota ? ' You won’t get the free scan back.' : '';
    const choice = await dialogs.askChoice({
      title: 'Delete this scan?',
      message: `Paints you saved to palettes stay there.${quotaNote}`,
      choices: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (choice)
      await runAction(() => scanStore.deleteRecords([id]), { successMessage: 'Scan deleted' });
  };
}
