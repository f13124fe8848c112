import type {OsmTags} from './osmData';

/** For each key, the accepted values; `*` accepts every value but `no`. */
export type TagFilter = Readonly<Record<string, readonly string[] | '*'>>;

export function matchesTagFilter(tags: OsmTags, filter: TagFilter): boolean {
  for (const key in filter) {
    const value = tags[key];
    if (
      value !== undefined &&
      (filter[key] === '*' ? value !== 'no' : filter[key].includes(value))
    ) {
      return true;
    }
  }
  return false;
}

/** The first class whose filter matches `tags`. */
export function classifyTags<Class extends string>(
  tags: OsmTags,
  filtersByClass: Record<Class, TagFilter>,
): Class | null {
  for (const className in filtersByClass) {
    if (matchesTagFilter(tags, filtersByClass[className])) {
      return className;
    }
  }
  return null;
}
