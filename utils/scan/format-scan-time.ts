import { format } from 'date-fns/format';

/** Returns "Mar 14, 2026 · 10:30 AM" in the device's time zone. */
export function formatScanTime(createdAt: string): string {
  return format(createdAt, 'MMM d, yyyy · h:mm a');
}
