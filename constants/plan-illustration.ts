/** The paint chips drawn on the plan card, from back to front. */
export const PLAN_CHIP_HEXES = ['#2F3D4C', '#AC6B53', '#B8A992', '#97A392', '#EDEAE0'] as const;
