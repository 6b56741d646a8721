import { createRecordStore } from '@/store/create-record-store';
import type { Palette } from '@/types/palette.types';
import { paletteSchema } from '@/utils/palettes/palette-schema';

export const paletteStore = createRecordStore<Palette>('palette', paletteSchema);
