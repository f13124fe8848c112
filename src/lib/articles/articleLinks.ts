const ARTICLE_URL_PREFIX = 'wakemile://article/';

/** Rewrites a Markdown link target `#id` to a URL that a web view reports as a navigation. */
export function resolveLinkTarget(target: string): string {
  return target.startsWith('#') ? ARTICLE_URL_PREFIX + target.slice(1) : target;
}

/** Null when `url` is not a link to an article. */
export function parseArticleId(url: string): string | null {
  return url.startsWith(ARTICLE_URL_PREFIX)
    ? url.slice(ARTICLE_URL_PREFIX.length)
    : null;
}
