import type { Lab } from '@/types/color.types';

export interface CatalogColor {
  /** Matches `[a-z0-9-]+` and never changes, e.g. `sherwin-williams-sw-7029`. */
  readonly id: string;
  /** The display name, as in `BRANDS`. */
  readonly brand: string;
  /** Always fit for a title: brand and code where the full name is unknown. */
  readonly name: string;
  /** As printed on the chip; empty where the manufacturer's code is unknown. */
  readonly code: string;
  /** Upper-case `#RRGGBB`. */
  readonly hex: string;
  readonly lab: Lab;
  /** Light reflectance value, an integer in 0–100, estimated from `hex`. */
  readonly lrv: number;
  readonly collection?: string;
  /** The nearest Pantone TCX, RAL Classic and (approximate) NCS codes. */
  readonly refs: { readonly pantone: string; readonly ral: string; readonly ncs: string };
}

export interface ColorMatch {
  readonly color: CatalogColor;
  readonly deltaE: number;
}

export interface ColorOfYearPick {
  readonly brand: string;
  readonly year: number;
  readonly colorId: string;
}

export interface CrossReference {
  readonly system: 'Pantone' | 'RAL Classic' | 'RAL Design' | 'NCS';
  /** As printed: `19-4052 TCX`, `RAL 9010`, `RAL 010 50 45`, `NCS S 0502-Y`. */
  readonly code: string;
  readonly hex: string;
  /** `null` for NCS, whose values are only approximate. */
  readonly deltaE: number | null;
}

/** Parallel arrays with one element per paint, sorted by ascending L*. */
export interface PaintColumns {
  readonly ids: readonly string[];
  /** Indexes into `Catalog.brands`. */
  readonly brandIndexes: readonly number[];
  readonly codes: readonly string[];
  readonly names: readonly string[];
  /** 1 where `names` holds the full name; 0 where it holds only the first word, or nothing. */
  readonly fullNameFlags: readonly number[];
  /** sRGB as `0xRRGGBB`. */
  readonly rgbValues: readonly number[];
  readonly lrvValues: readonly number[];
  /** This column and the next two index the tables in `Catalog.standards`. */
  readonly pantoneIndexes: readonly number[];
  readonly ralClassicIndexes: readonly number[];
  readonly ncsIndexes: readonly number[];
}

/** Parallel arrays of CIELAB coordinates, sorted by ascending L*. */
export interface LabColumns {
  readonly L: ArrayLike<number>;
  readonly a: ArrayLike<number>;
  readonly b: ArrayLike<number>;
}

export interface StandardColumns extends LabColumns {
  readonly codes: readonly string[];
}

export type StandardKey = 'pantone' | 'ralClassic' | 'ralDesign' | 'ncs';

/**
 * The content of a catalog file: plain JSON. Read it through `utils/catalog`, which builds each
 * index on first use and caches it by the identity of this object.
 */
export interface Catalog {
  readonly formatVersion: number;
  /** Increases with every change of content. */
  readonly revision: number;
  readonly brands: readonly string[];
  readonly paints: PaintColumns;
  readonly standards: Readonly<Record<StandardKey, StandardColumns>>;
}
