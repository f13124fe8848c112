/** Tiles store an elevation as an int16, in units of 1 / `ELEVATION_UNITS_PER_METER` metres. */
export const ELEVATION_UNITS_PER_METER = 2;
export const NO_ELEVATION = -32768;
