import type { BrandTable } from '@/scripts/catalog/paint.types';

/**
 * Paints that colornerd lacks. The values are the manufacturers' published ones, as recorded in the
 * GitHub repositories josh-williams/undertone (a87d40f, Benjamin Moore) and Howzit5217/ColorGenius
 * (f7c513b, the other brands).
 */
export const ADDED_PAINTS: BrandTable<[code: string, name: string, hex: string]> = [
  {
    brand: 'Benjamin Moore',
    rows: [
      ['OC-17', 'White Dove', '#EFEEE5'],
      ['OC-45', 'Swiss Coffee', '#EEECE1'],
      ['OC-65', 'Chantilly Lace', '#F4F6F1'],
      ['OC-142', 'Sail Cloth', '#E4DECE'],
      ['OC-144', 'Cream Agate', '#E6E1CC'],
      ['OC-150', 'Brilliant White', '#EBEEE9'],
      ['OC-151', 'White', '#EDEEEB'],
      ['OC-152', 'Super White', '#F1F2EE'],
    ],
  },
  {
    brand: 'Sherwin-Williams',
    rows: [
      ['SW 9585', 'Sunbleached', '#E5E0D7'],
      ['SW 9639', 'Rain Cloud', '#536168'],
      ['SW 9605', 'Clove', '#453E39'],
      ['SW 9541', 'White Snow', '#F5F4EE'],
    ],
  },
  {
    brand: 'Behr',
    rows: [
      ['T18-15', 'In The Moment', '#859893'],
      ['DC-003', 'Blank Canvas', '#F1EDE1'],
      ['N430-6A', 'Hidden Gem', '#596D69'],
      ['T27-01', 'Grounded', '#565344'],
    ],
  },
  {
    brand: 'Valspar',
    rows: [
      ['8003-37D', 'Renew Blue', '#99B6B3'],
      ['8002-45G', 'Encore', '#0F456E'],
      ['8004-28F', 'Warm Eucalyptus', '#7C7F70'],
      ['8004-38E', 'Cottage Door', '#7A8F97'],
    ],
  },
  {
    brand: 'Dunn-Edwards',
    rows: [
      ['DET544', 'The Green Hour', '#587D79'],
      ['DET439', 'Spice of Life', '#86493F'],
      ['DET682', 'Art and Craft', '#896956'],
      ['DET567', 'Skipping Stones', '#70939E'],
      ['DET687', 'Caramelized', '#BA947F'],
      ['DEBN07', 'French Press Coffee', '#4C4346'],
    ],
  },
  {
    brand: 'Dutch Boy',
    rows: [
      ['424-4DB', 'Cypress Garden', '#939B88'],
      ['404-4DB', 'Rustic Greige', '#9F8F85'],
      ['422-7DB', 'Ironside', '#575449'],
      ['429-5DB', 'Mapped Blue', '#7A9192'],
      ['313-2DB', 'Melodious Ivory', '#E4CAAD'],
      ['311-7DB', 'Deep Rooted', '#A6613C'],
    ],
  },
];
