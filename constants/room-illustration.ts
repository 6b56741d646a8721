/** The unpainted materials of the room that shows a palette. */
export const ROOM_MATERIALS = {
  floor: '#C9AC88',
  wood: '#7A5A40',
  brass: '#C2A15E',
  leaf: '#5C7355',
  leafLight: '#8AA07C',
  shadow: '#18181B',
  highlight: '#FFFFFF',
} as const;
