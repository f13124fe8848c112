const MAX_FILE_STEM_LENGTH = 50;
/** Everything but letters and digits, which covers path separators and reserved characters. */
const FILE_NAME_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

export function getGpxFileName(routeName: string): string {
  const words = routeName
    .slice(0, MAX_FILE_STEM_LENGTH)
    .split(FILE_NAME_SEPARATORS)
    .filter(Boolean);
  return `${words.join('-') || 'route'}.gpx`;
}
