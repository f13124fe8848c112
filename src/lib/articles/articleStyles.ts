import {FONT_FAMILIES} from '../../constants/layout';
import type {Theme} from '../../themes/palette';

export interface ArticleAppearance {
  theme: Theme;
  /** The system's text size; 1 is the default. */
  fontScale: number;
  bottomInset: number;
}

function defineFontFace(fontName: string, weight: number): string {
  return `@font-face { font-family: Rubik; font-weight: ${weight}; src: local('${fontName}'), url('fonts/${fontName}.ttf'); }`;
}

export function createArticleStyles({
  theme: {colors, colorScheme},
  fontScale,
  bottomInset,
}: ArticleAppearance): string {
  return `
${defineFontFace(FONT_FAMILIES.regular, 400)}
${defineFontFace(FONT_FAMILIES.medium, 500)}
${defineFontFace(FONT_FAMILIES.semibold, 600)}
html { color-scheme: ${colorScheme}; font-size: ${16 * fontScale}px; -webkit-text-size-adjust: none; scrollbar-width: none; }
body { margin: 0 0 ${bottomInset}px; background: ${colors.screen}; color: ${colors.primary}; font: 400 1rem/1.5 Rubik, system-ui, sans-serif; overflow-wrap: break-word; }
header, section { margin-bottom: 10px; padding: 16px; border-radius: 20px; background: ${colors.card}; }
header { padding: 20px 16px; background: ${colors.accentTint}; }
h1 { margin: 0; font-size: 1.5rem; font-weight: 600; line-height: 1.25; }
h2 { margin: 0; font-size: 1.125rem; font-weight: 600; }
p, ul, table, blockquote { margin: 12px 0 0; }
header p { margin-top: 6px; }
strong { font-weight: 500; }
a { color: ${colors.accent}; text-underline-offset: 3px; text-decoration-thickness: 1px; }
ul { padding-left: 1.1em; }
li + li { margin-top: 8px; }
li::marker { color: ${colors.accent}; }
blockquote { padding: 12px 14px; border-radius: 12px; background: ${colors.screen}; font-weight: 500; text-align: center; text-wrap: balance; }
blockquote p { margin: 0; }
table { width: 100%; border-collapse: collapse; font-size: 0.9375rem; }
th { color: ${colors.muted}; font-size: 0.8125rem; font-weight: 400; text-align: left; }
th, td { padding: 8px 0; vertical-align: top; }
td { border-top: 1px solid ${colors.track}; }
td:first-child { padding-right: 16px; font-weight: 500; }
.source { display: block; padding: 12px 0 4px; font-size: 0.875rem; }
footer { padding: 8px 16px; color: ${colors.muted}; font-size: 0.8125rem; text-align: center; }`;
}
