export const MAX_PALETTE_COLOR_COUNT = 60;
export const MAX_LIKED_COLOR_COUNT = 500;
export const PHOTO_COLOR_COUNT = 5;

export const PALETTE_LIMIT_MESSAGE = `A palette holds up to ${MAX_PALETTE_COLOR_COUNT} colors. Remove some or start a new palette.`;
export const MISSING_PAINT_NAME = 'Unlisted paint';
export const MISSING_PAINT_SUBTITLE = 'Not in this phone’s catalog';
