/**
 * Bundles each `pages/<name>/index.ts` into one self-contained HTML document, exported as
 * `PAGE_HTML` from `src/assets/pages/<name>.generated.ts`. Arguments limit it to those pages.
 */
import {existsSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';

const PAGES_DIRECTORY = path.join(__dirname, '../pages');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/pages');

/** Names no host, so a page cannot reach the network. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' blob:",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
  'worker-src blob:',
].join('; ');

function getEntryPath(pageName: string): string {
  return path.join(PAGES_DIRECTORY, pageName, 'index.ts');
}

function createHtml(pageName: string): string {
  const {outputFiles} = buildSync({
    entryPoints: [getEntryPath(pageName)],
    bundle: true,
    minify: true,
    // A lower target would rewrite MapLibre's worker, which is built from its functions' source text.
    target: 'es2022',
    loader: {'.ttf': 'dataurl', '.svg': 'dataurl'},
    outdir: OUTPUT_DIRECTORY,
    write: false,
  });
  const getOutput = (extension: string): string =>
    outputFiles.find(file => file.path.endsWith(extension))?.text ?? '';
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<style>html,body{height:100%;margin:0;overflow:hidden}${getOutput('.css')}</style>
</head><body><script>${getOutput('.js')}</script></body></html>`;
}

const requestedNames = process.argv.slice(2);
const pageNames =
  requestedNames.length > 0
    ? requestedNames
    : readdirSync(PAGES_DIRECTORY).filter(name =>
        existsSync(getEntryPath(name)),
      );
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const pageName of pageNames) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${pageName}.generated.ts`),
    `export const PAGE_HTML: string = ${JSON.stringify(createHtml(pageName))};\n`,
  );
}
