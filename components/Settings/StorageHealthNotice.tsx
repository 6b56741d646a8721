import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import { useStorageHealthStore } from '@/store/storage-health-store';
import { formatCount } from '@/utils/text/format-count';

export function StorageHealthNotice(): ReactNode {
  const unreadableCount = useStorageHealthStore((health) => health.unreadableCount);
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={`We couldn’t open ${formatCount(unreadableCount, 'saved item')}`}
      message="Nothing was deleted. Update Swatchlight, or import a backup file under Backup."
    />
  );
}
