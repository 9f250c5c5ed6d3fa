// Builds the document viewer's page as one HTML file that needs no network and no other file.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./environment');

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/documentViewer');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/documentViewer.html');

const MODULE_PATHS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
];
// The decoders of scanned pages, and the two standard fonts for which phones have no substitute.
const BINARY_PATHS = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function readSourceFile(fileName) {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
}

function readLibraryFile(filePath, encoding) {
  return fs.readFileSync(require.resolve(`pdfjs-dist/${filePath}`), encoding);
}

function embedLibraryFile(filePath, encoding) {
  // With "<" escaped, no file content can close the script element.
  const json = JSON.stringify(readLibraryFile(filePath, encoding)).replaceAll('<', '\\u003c');
  return `<script type="application/json" id="${path.basename(filePath)}">${json}</script>`;
}

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Document</title>
<style>${readLibraryFile('legacy/web/pdf_viewer.css', 'utf8')}</style>
<style>${readSourceFile('viewer.css')}</style>
</head>
<body>
<div id="scroller"><div id="content"></div></div>
${MODULE_PATHS.map((filePath) => embedLibraryFile(filePath, 'utf8')).join('\n')}
${BINARY_PATHS.map((filePath) => embedLibraryFile(filePath, 'base64')).join('\n')}
<script type="module">${readSourceFile('viewer.js')}</script>
</body>
</html>
`;

fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
fs.writeFileSync(OUTPUT_PATH, html);
