/** The palette of the walkthrough and Calibrate illustrations. */
export const ILLUSTRATION_COLORS = {
  navy: '#2F3D4C',
  terracotta: '#AC6B53',
  khaki: '#B8A992',
  sage: '#95A08F',
  ivory: '#EDEAE0',
  light: '#FFF1C2',
  skin: '#C99873',
  skinShade: '#B07F5C',
  shadow: '#04222C',
} as const;

/** The gradient of each refusal scale, from unusable light to good light. */
export const LIGHT_SCALE_GRADIENTS = {
  warm: ['#FF9D3C', '#FFD9A8', '#F3F0EA', '#CDDCFF'],
  dim: ['#23232A', '#85817A', '#E9DDB6', '#FFF1C2'],
  shadow: ['#2B303A', '#8A909B', '#CDD1D8', '#E9EBEF'],
} as const;

/** Keeps the status bar legible over a white wall. */
export const STATUS_BAR_GRADIENT = ['rgba(12, 12, 14, 0.36)', 'rgba(12, 12, 14, 0)'] as const;
/** Keeps a white outline visible over a white wall. */
export const OUTLINE_SHADOW = '0 0 6px rgba(12, 12, 14, 0.3), inset 0 0 4px rgba(12, 12, 14, 0.2)';
