import type { ClockReading } from '@/types/billing.types';
import type { Services } from '@/types/services.types';

export function readClocks({ billing, clock }: Services): ClockReading {
  return { epochMs: clock.getNow().getTime(), uptimeMs: billing.getUptimeMs() };
}
