import type { Brand } from '@/constants/brands';

export interface Paint {
  readonly id: string;
  readonly brand: Brand;
  readonly code: string;
  readonly name: string;
  readonly hasFullName: boolean;
  readonly hex: string;
}

/** Table rows grouped by brand. */
export type BrandTable<Row> = readonly { readonly brand: Brand; readonly rows: readonly Row[] }[];
