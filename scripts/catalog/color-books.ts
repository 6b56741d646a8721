import type { Brand } from '@/constants/brands';

export interface ColorBook {
  /** The base name of the book's file in `colornerd/json`. */
  readonly fileName: string;
  readonly brand: Brand;
  /** Maps a source label to the printed code, or to '' if it is none. The default is the label. */
  readonly formatCode?: (label: string) => string;
}

const VISTA_NUMBERED_COLOR_COUNT = 1320;

export const COLOR_BOOKS: readonly ColorBook[] = [
  {
    fileName: 'sherwin-williams',
    brand: 'Sherwin-Williams',
    formatCode: (label) => `SW ${label.padStart(4, '0')}`,
  },
  { fileName: 'benjamin-moore', brand: 'Benjamin Moore' },
  { fileName: 'behr', brand: 'Behr', formatCode: formatBehrCode },
  { fileName: 'valspar', brand: 'Valspar' },
  {
    fileName: 'ppg',
    brand: 'PPG',
    formatCode: (label) => (label.startsWith('FLLW') ? label : `PPG${label}`),
  },
  { fileName: 'dunn-edwards', brand: 'Dunn-Edwards' },
  { fileName: 'farrow-ball', brand: 'Farrow & Ball', formatCode: (label) => `No. ${label}` },
  { fileName: 'kilz', brand: 'KILZ' },
  { fileName: 'dutch', brand: 'Dutch Boy' },
  { fileName: 'vista', brand: 'Vista Paint', formatCode: formatVistaCode },
  {
    fileName: 'hl',
    brand: 'Hallman Lindsay',
    formatCode: (label) => (label.startsWith('historic-') ? '' : label.padStart(4, '0')),
  },
  { fileName: 'colorhouse', brand: 'Colorhouse', formatCode: (label) => label.replace('-', ' .') },
];

function formatBehrCode(label: string): string {
  if (!/^(PPU|MQ|[A-Z]{2}-W)/.test(label)) return label;
  return label.replace(/\d+(?=[A-Z]?$)/, (digits) => digits.padStart(2, '0'));
}

/** Vista's labels are zero-based array indexes. One label of the numbered range lacks its `C-`. */
function formatVistaCode(label: string): string {
  if (label.startsWith('K-')) return '';
  const index = Number(label.replace('C-', ''));
  return index < VISTA_NUMBERED_COLOR_COUNT ? String(index + 1).padStart(4, '0') : '';
}
