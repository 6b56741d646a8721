import type { BrandTable } from '@/scripts/catalog/paint.types';

/**
 * Benjamin Moore's full names, as recorded in the GitHub repository josh-williams/undertone
 * (a87d40f), and the names that colornerd stores in a broken encoding or case. `key` is the printed
 * code, or the source label of a paint without one.
 */
export const NAME_OVERRIDES: BrandTable<[key: string, name: string]> = [
  {
    brand: 'Benjamin Moore',
    rows: [
      ['052', 'Conch Shell'],
      ['1495', 'October Mist'],
      ['2008-30', 'Raspberry Blush'],
      ['2102-70', 'First Light'],
      ['2113-40', 'Cinnamon Slate'],
      ['2121-70', 'Chantilly Lace'],
      ['2124-10', 'Wrought Iron'],
      ['2136-40', 'Aegean Teal'],
      ['2137-60', 'Gray Owl'],
      ['2143-70', 'Simply White'],
      ['825', 'Blue Nova'],
      ['AF-290', 'Caliente'],
      ['AF-655', 'Silhouette'],
      ['AF-690', 'Metropolitan'],
      ['HC-130', 'Webster Green'],
      ['HC-144', 'Palladian Blue'],
      ['HC-154', 'Hale Navy'],
      ['HC-166', 'Kendall Charcoal'],
      ['HC-168', 'Chelsea Gray'],
      ['HC-170', 'Stonington Gray'],
      ['HC-172', 'Revere Pewter'],
      ['HC-173', 'Edgecomb Gray'],
      ['OC-27', 'Balboa Mist'],
      ['OC-130', 'Cloud White'],
      ['OC-149', "Decorator's White"],
    ],
  },
  { brand: 'Valspar', rows: [['3003-10C', 'Cream in My Coffee']] },
  { brand: 'Behr', rows: [['UL250-10', 'Grape Crème']] },
  {
    brand: 'Hallman Lindsay',
    rows: [
      ['0139', 'Soufflé'],
      ['0469', 'Déjà Vu'],
      ['1219', 'Desireé'],
    ],
  },
  {
    brand: 'Vista Paint',
    rows: [
      ['0139', 'Soufflé'],
      ['0469', 'Déjà Vu'],
      ['1219', 'Desireé'],
      ['K-937', 'Crème de Caramel'],
      ['K-1114', 'Mocha Café'],
    ],
  },
];

/** Published values that differ from colornerd's, from Howzit5217/ColorGenius (f7c513b). */
export const HEX_OVERRIDES: BrandTable<[code: string, hex: string]> = [
  { brand: 'PPG', rows: [['PPG1060-7', '#744034']] },
];
