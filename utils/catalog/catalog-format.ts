/** Changes only when an older app can no longer read the file. */
export const CATALOG_FORMAT_VERSION = 1;

export const COLOR_ID_PATTERN = /^[a-z0-9-]{1,64}$/;

/** About twice the bundled catalog. Parsing and indexing time grow in proportion to it. */
export const MAX_PAINT_COUNT = 45_000;
