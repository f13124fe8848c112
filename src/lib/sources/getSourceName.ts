import startCase from 'lodash/startCase';

/** The `source` of everything that Apple's own watch records. */
export const APPLE_WATCH_SOURCE = 'com.apple.health.watch';
/** The `source` of everything that the iPhone itself records. */
export const IPHONE_SOURCE = 'com.apple.health.phone';

/** Matched in order against the source, a bundle id or a package name. */
const KNOWN_SOURCES: [pattern: RegExp, name: string][] = [
  [/^com\.apple\.health\.watch$|^apple[-_ ]?watch$/i, 'Apple Watch'],
  [/^com\.apple\.health\.phone$/i, 'iPhone'],
  [/^com\.apple\.health$/i, 'Apple Health'],
  [/^app\.wakemile\b/i, 'Wakemile'],
  [/\boura(ring)?\b/i, 'Oura'],
  [/\bwhoop\b/i, 'WHOOP'],
  [/\bgarmin\b/i, 'Garmin'],
  [/\bfitbit\b/i, 'Fitbit'],
  [/\bpolar\b/i, 'Polar'],
  [/\bcoros\b/i, 'COROS'],
  [/\bsuunto\b/i, 'Suunto'],
  [/\bstrava\b/i, 'Strava'],
  [/\bwithings\b/i, 'Withings'],
  [/\bomron/i, 'OMRON'],
  [/\bhuami\b/i, 'Zepp'],
  [/\bshealth\b/i, 'Samsung Health'],
  [/^com\.google\.android\.apps\.fitness$/, 'Google Fit'],
  [/^android$|^com\.android\.healthconnect\b/, 'This phone'],
];

/** Segments of a reverse-DNS identifier that do not name the product. */
const GENERIC_SEGMENT = /^(android|ios|iphone|app|apps|mobile|release|prod)$/i;

/** The name that users know a record's `source` by. */
export function getSourceName(source: string): string {
  const knownSource = KNOWN_SOURCES.find(([pattern]) => pattern.test(source));
  if (knownSource) {
    return knownSource[1];
  }
  const productSegment = source
    .split('.')
    .filter(segment => !GENERIC_SEGMENT.test(segment))
    .at(-1);
  return startCase(productSegment ?? source);
}
