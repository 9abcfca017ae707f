/** Bundles each `map/<name>Page.ts` into `src/generated/<name>Page.json`, as `{ html }`. */
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/generated');

const BASE_CSS = 'html,body{height:100%;margin:0;overflow:hidden;-webkit-user-select:none}';

function buildPageHtml(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    // The web views of iOS 16.4 and of Android 7, the oldest systems that Expo supports.
    target: ['safari16.4', 'chrome119'],
    loader: { '.svg': 'dataurl', '.png': 'dataurl' },
    outdir: OUTPUT_DIRECTORY,
    write: false,
  });
  const getOutput = (extension: string): string =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';

  // esbuild escapes `</script` and `</style`, so its output is safe to inline.
  return `<!doctype html><html lang="zh-HK"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,viewport-fit=cover">
<style>${BASE_CSS}${getOutput('.css')}</style></head>
<body><script>${getOutput('.js')}</script></body></html>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith('Page.ts'))) {
  const html = buildPageHtml(path.join(__dirname, fileName));
  const outputName = `${path.parse(fileName).name}.json`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, outputName), JSON.stringify({ html }));
  console.log(`Built ${outputName} (${Math.round(html.length / 1024)} KB)`);
}
