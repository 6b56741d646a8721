import { useUnitSystem } from '@/hooks/useUnitSystem';

/** The recommended distance from phone to wall, in the user's units. */
export function useScanDistance(): string {
  return useUnitSystem() === 'imperial' ? '8\u00A0inches' : '20\u00A0cm';
}
