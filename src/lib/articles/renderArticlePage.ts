import escapeHtml from 'lodash/escape';
import {Marked} from 'marked';
import type {Article} from '../../models/article';
import {resolveLinkTarget} from './articleLinks';
import {createArticleStyles, type ArticleAppearance} from './articleStyles';

export interface ArticleLabels {
  sources: string;
  disclaimer: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src * file:";

const markdownParser = new Marked({
  walkTokens(token) {
    if (token.type === 'link') {
      token.href = resolveLinkTarget(token.href);
    }
  },
});

/** One card for each second-level heading. */
function renderSections(markdown: string): string {
  return markdown
    .trim()
    .split(/^(?=## )/m)
    .map(
      section =>
        `<section>${markdownParser.parse(section, {async: false})}</section>`,
    )
    .join('');
}

/** A complete HTML document that needs neither scripts nor a connection. */
export function renderArticlePage(
  article: Article,
  labels: ArticleLabels,
  appearance: ArticleAppearance,
): string {
  const sourceLinks = article.sources.map(
    ({citation, url}) =>
      `<a class="source" href="${escapeHtml(url)}">${escapeHtml(citation)}</a>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(article.title)}</title>
<style>${createArticleStyles(appearance)}</style>
</head>
<body>
<header><h1>${escapeHtml(article.title)}</h1><p>${escapeHtml(article.summary)}</p></header>
${renderSections(article.body)}
<section><h2>${escapeHtml(labels.sources)}</h2>${sourceLinks.join('')}</section>
<footer>${escapeHtml(labels.disclaimer)}</footer>
</body>
</html>`;
}
