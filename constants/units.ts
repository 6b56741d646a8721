/** Exact by definition: the international inch and the US liquid gallon of 231 cubic inches. */
export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;
export const LITRES_PER_QUART = 0.946352946;

export const INCHES_PER_FOOT = 12;
export const QUARTS_PER_GALLON = 4;
export const SQUARE_METERS_PER_SQUARE_FOOT = METERS_PER_FOOT ** 2;
