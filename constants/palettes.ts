export const MAX_PALETTE_COLOR_COUNT = 60;
export const MAX_LIKED_COLOR_COUNT = 500;
export const PHOTO_COLOR_COUNT = 5;
