/** The five colors of the landscape on the empty Add from photo screen. */
export const LANDSCAPE_COLORS = {
  sky: '#BFC9D0',
  sun: '#F1E4C6',
  mesa: '#AC6B53',
  hill: '#97A392',
  ridge: '#2F3D4C',
} as const;
