import { useEffect } from 'react';
import { getCurrentCatalog, useCatalogStore } from '@/store/catalog-store';
import { getPaintIndex } from '@/utils/catalog/get-paint-index';
import { getPaintLabs } from '@/utils/catalog/get-paint-labs';
import { getRowIndexById } from '@/utils/catalog/get-row-index-by-id';
import { getNameIndex } from '@/utils/catalog/search/get-name-index';

/** Parses and indexes the catalog in idle time, so that the first Result or search does not have to. */
export function useCatalogWarmUp(isEnabled: boolean): void {
  const downloadedCatalog = useCatalogStore((state) => state.downloadedCatalog);

  useEffect(() => {
    if (!isEnabled) return;
    return scheduleIdleTasks([
      getCurrentCatalog,
      () => getPaintLabs(getCurrentCatalog().paints),
      () => getPaintIndex(getCurrentCatalog()),
      () => getRowIndexById(getCurrentCatalog().paints),
      () => getNameIndex(getCurrentCatalog().paints),
    ]);
  }, [downloadedCatalog, isEnabled]);
}

/** Runs one task per idle period. Returns a function that cancels the remaining tasks. */
function scheduleIdleTasks(tasks: readonly (() => unknown)[]): () => void {
  let handle: number;
  const scheduleTask = (index: number): void => {
    handle = requestIdleCallback(() => {
      tasks[index]();
      if (index + 1 < tasks.length) scheduleTask(index + 1);
    });
  };
  scheduleTask(0);
  return () => cancelIdleCallback(handle);
}
