export const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

/** Replaces each `{{name}}` in `template`; throws when `values` lacks a name. */
export function interpolateValues(
  template: string,
  values: Record<string, string | number>,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => {
    if (values[name] === undefined) {
      throw new Error(`No value for article placeholder "${name}"`);
    }
    return String(values[name]);
  });
}
