/** A position in the middle of the synthetic town, which does not exist at these coordinates. */
export const SYNTHETIC_REGION_CENTER = {lat: 47.25, lon: 3.75};
