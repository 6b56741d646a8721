import { SHEEN_OPTIONS } from '@/constants/sheens';
import type { Sheen } from '@/types/room.types';

export function formatSheen(sheen: Sheen): string {
  return SHEEN_OPTIONS.find(({ value }) => value === sheen)?.label ?? sheen;
}
