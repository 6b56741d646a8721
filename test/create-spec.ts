import { createPaletteRecord, createProjectRecord } from '@/test/create-palette';
import type { Spec } from '@/types/spec.types';
import { selectPaper } from '@/utils/spec/select-paper';

export function createSpec(overrides: Partial<Spec> = {}): Spec {
  return {
    project: createProjectRecord({ clientName: 'Smith & Co' }),
    palettes: [createPaletteRecord()],
    rooms: [],
    studioName: 'North Light Interiors',
    logoPngBase64: null,
    date: new Date(2027, 2, 14),
    unitSystem: 'metric',
    paper: selectPaper('US'),
    ...overrides,
  };
}
