import type { Paper } from '@/types/document.types';
import type { Palette } from '@/types/palette.types';
import type { Project } from '@/types/project.types';
import type { Room } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';

export interface SpecContent {
  readonly project: Project;
  /** Each has at least one color. */
  readonly palettes: readonly Palette[];
  readonly rooms: readonly Room[];
}

/** Everything that a specification PDF depends on, apart from the catalog. */
export interface Spec extends SpecContent {
  readonly studioName: string;
  readonly logoPngBase64: string | null;
  readonly date: Date;
  readonly unitSystem: UnitSystem;
  readonly paper: Paper;
}
