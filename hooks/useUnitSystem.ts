import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { settingsStore } from '@/store/settings-store';
import type { UnitSystem } from '@/types/settings.types';

/** The United States and its territories, Liberia and Myanmar. */
const IMPERIAL_REGION_CODES = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR', 'MM'];

export function useUnitSystem(): UnitSystem {
  const { regionCode } = useServices().deviceInfo;
  const { unitSystem } = useStoredValue(settingsStore);
  return unitSystem ?? (IMPERIAL_REGION_CODES.includes(regionCode ?? '') ? 'imperial' : 'metric');
}
