import type { Sheen } from '@/types/room.types';

interface SheenOption {
  readonly value: Sheen;
  readonly label: string;
  readonly description: string;
}

/** From the least reflective finish to the most. */
export const SHEEN_OPTIONS: readonly SheenOption[] = [
  { value: 'flat', label: 'Flat', description: 'No shine. Hides flaws in quiet rooms.' },
  { value: 'eggshell', label: 'Eggshell', description: 'A soft glow that suits most walls.' },
  { value: 'satin', label: 'Satin', description: 'Wipes clean in halls and kitchens.' },
  { value: 'semi-gloss', label: 'Semi-gloss', description: 'For bathrooms, doors and trim.' },
  { value: 'gloss', label: 'Gloss', description: 'The toughest. Shows every flaw.' },
];
