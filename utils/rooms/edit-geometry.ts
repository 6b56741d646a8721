import type { ListedSurface, RoomGeometry, Surface, SurfaceSize } from '@/types/room.types';

export type GeometryEdit =
  | { readonly type: 'add'; readonly surface: Surface }
  | { readonly type: 'resize'; readonly surface: ListedSurface; readonly size: SurfaceSize }
  | { readonly type: 'remove' | 'restore'; readonly surface: ListedSurface };

/** Applies `edit` to one wall or opening. `restore` undoes `remove`. */
export function editGeometry<Geometry extends RoomGeometry>(
  geometry: Geometry,
  edit: GeometryEdit,
): Geometry {
  const { kind } = edit.surface;
  const { widthM, heightM } = edit.type === 'resize' ? edit.size : edit.surface;
  return kind === 'wall'
    ? { ...geometry, walls: editList(geometry.walls, { widthM, heightM }, edit) }
    : { ...geometry, openings: editList(geometry.openings, { kind, widthM, heightM }, edit) };
}

function editList<Item>(items: readonly Item[], item: Item, edit: GeometryEdit): Item[] {
  switch (edit.type) {
    case 'add':
      return [...items, item];
    case 'resize':
      return items.map((current, index) => (index === edit.surface.index ? item : current));
    case 'remove':
      return items.filter((_, index) => index !== edit.surface.index);
    case 'restore':
      return [...items.slice(0, edit.surface.index), item, ...items.slice(edit.surface.index)];
  }
}
