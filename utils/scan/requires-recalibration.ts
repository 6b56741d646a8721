import type { CoachingReason } from '@/types/scan.types';

const RECALIBRATION_REASONS: readonly CoachingReason[] = [
  'too-far',
  'move-closer',
  'distance-changed',
  'light-changed',
];

/** True when the card's frames no longer describe the next capture's position or light. */
export function requiresRecalibration(reason: CoachingReason): boolean {
  return RECALIBRATION_REASONS.includes(reason);
}
