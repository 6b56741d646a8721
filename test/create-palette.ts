import type { Palette } from '@/types/palette.types';
import type { Project } from '@/types/project.types';

const CREATED_AT = '2026-03-01T10:00:00.000Z';

export const PAINT_IDS = {
  agreeableGray: 'sherwin-williams-sw-7029',
  alabaster: 'sherwin-williams-sw-7008',
  cavernClay: 'sherwin-williams-sw-7701',
  evergreenFog: 'sherwin-williams-sw-9130',
  naval: 'sherwin-williams-sw-6244',
  redendPoint: 'sherwin-williams-sw-9081',
  seaSalt: 'sherwin-williams-sw-6204',
  universalKhaki: 'sherwin-williams-sw-6150',
  upward: 'sherwin-williams-sw-6239',
  urbaneBronze: 'sherwin-williams-sw-7048',
};

export function createPaletteRecord(overrides: Partial<Palette> = {}): Palette {
  return {
    id: 'hall',
    name: 'Hall',
    colorIds: [PAINT_IDS.evergreenFog, PAINT_IDS.alabaster, PAINT_IDS.naval],
    source: 'manual',
    createdAt: CREATED_AT,
    updatedAt: overrides.createdAt ?? CREATED_AT,
    ...overrides,
  };
}

/** "Palette 1" to "Palette <count>", a minute apart and oldest first, with five colors each. */
export function createPaletteRecords(count: number): Palette[] {
  const paintIds = Object.values(PAINT_IDS);
  return Array.from({ length: count }, (_, index) =>
    createPaletteRecord({
      id: `palette-${index + 1}`,
      name: `Palette ${index + 1}`,
      colorIds: paintIds.slice(index % 6, (index % 6) + 5),
      createdAt: new Date(Date.parse(CREATED_AT) + index * 60_000).toISOString(),
    }),
  );
}

export function createProjectRecord(overrides: Partial<Project> = {}): Project {
  return { id: 'maple', name: 'Maple Street', createdAt: CREATED_AT, ...overrides };
}
