import type { CatalogColor } from '@/types/catalog.types';

/** Five paints of one brand, in the order of `PALETTE_ROLES`. */
export interface RoomPalette {
  readonly name: string;
  readonly colors: CatalogColor[];
}

export interface DailyPalette extends RoomPalette {
  /** The local calendar day, as `YYYY-MM-DD`. */
  readonly date: string;
  /** True if liked colors influenced the hue weights. */
  readonly isPersonalized: boolean;
}

export interface StoredDailyPalette extends Omit<DailyPalette, 'colors'> {
  readonly colorIds: readonly string[];
}

export interface ColorOfYear {
  readonly year: number;
  readonly color: CatalogColor;
}
