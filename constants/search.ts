/** The `maxLength` of a search field. `searchColors` ignores any further characters. */
export const MAX_QUERY_LENGTH = 100;
