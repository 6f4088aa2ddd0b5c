// Bundles webview/ and pdf.js into one HTML asset that needs no other file and may request none.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = 'assets/generated';
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
  "form-action 'none'",
].join('; ');

const { outputFiles } = buildSync({
  entryPoints: ['webview/index.js', 'webview/styles.css'],
  outdir: OUTPUT_DIRECTORY,
  write: false,
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['safari16.4', 'chrome110'],
  loader: { '.wasm': 'base64', '.pfb': 'base64', '.svg': 'dataurl', '.gif': 'dataurl' },
});
const getOutputText = (extension) => outputFiles.find((file) => file.path.endsWith(extension)).text;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/pdf-viewer.html`,
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>PDF pages</title>
<style>${getOutputText('.css')}</style>
<div id="container" tabindex="0"><div class="pdfViewer"></div></div>
<script type="module">${getOutputText('.js')}</script>
`,
);
