export type PaletteSource = 'manual' | 'photo' | 'mood' | 'daily';

export interface Palette {
  readonly id: string;
  readonly name: string;
  /** Unique, in the user's order. An id that the catalog no longer has stays in the list. */
  readonly colorIds: readonly string[];
  /** The id of a project that no longer exists means the same as none. */
  readonly projectId?: string;
  readonly source: PaletteSource;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface TasteProfile {
  /** Unique, newest last. */
  readonly likedColorIds: readonly string[];
}
