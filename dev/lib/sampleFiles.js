// Builds small, valid files of the types that the server accepts, for the seed and the tests.
const { Buffer, File } = require('node:buffer');
const { crc32, deflateRawSync, deflateSync } = require('node:zlib');

const PAGE_LAYOUTS = {
  letter: { width: 612, height: 792, margin: 64, titleSize: 26, bodySize: 16 },
  slide: { width: 720, height: 405, margin: 48, titleSize: 32, bodySize: 22 },
};
const LINE_SPACING = 1.7;
const PDF_ACCENT_COLOR = '0.91 0.36 0.15';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// 8 bits a channel, RGB, and the default compression, filter and interlace methods.
const PNG_PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function drawPdfPage({ title, lines = [] }, { width, height, margin, titleSize, bodySize }) {
  const quote = (text) => `(${text.replace(/[\\()]/g, '\\$&')})`;
  return [
    `${PDF_ACCENT_COLOR} rg 0 ${height - bodySize} ${width} ${bodySize} re f 0.1 g`,
    `BT /Bold ${titleSize} Tf ${margin} ${height - margin - titleSize} Td ${quote(title)} Tj`,
    `/Regular ${bodySize} Tf ${bodySize * LINE_SPACING} TL 0 -${bodySize} Td`,
    ...lines.map((line) => `${quote(line)} '`),
    'ET',
  ].join('\n');
}

/** Each of `pages` is `{ title, lines? }`, in Latin-1 text. `layoutName` is "letter" or "slide". */
function buildPdf(pages, layoutName = 'letter') {
  const layout = PAGE_LAYOUTS[layoutName];
  // Returns a reference to the new object. The first object is filled in last.
  const objects = [null];
  const addObject = (body) => `${objects.push(body)} 0 R`;
  const addFont = (name) =>
    addObject(`<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`);

  const fonts = `<< /Regular ${addFont('Helvetica')} /Bold ${addFont('Helvetica-Bold')} >>`;
  const pageReferences = pages.map((page) => {
    const stream = drawPdfPage(page, layout);
    const contents = addObject(`<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`);
    return addObject(`<< /Type /Page /Parent 1 0 R /Contents ${contents} >>`);
  });
  objects[0] = `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}]
    /MediaBox [0 0 ${layout.width} ${layout.height}] /Resources << /Font ${fonts} >> >>`;
  const catalog = addObject('<< /Type /Catalog /Pages 1 0 R >>');

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart('0000000000'.length, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root ${catalog} >>\n`;
  return Buffer.from(
    `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}

function encodeBigEndian(value) {
  const bytes = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeLittleEndian(...values) {
  return Buffer.concat(values.map((value) => encodeBigEndian(value).reverse()));
}

function buildPngChunk(type, ...parts) {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  const dataLength = content.length - type.length;
  return Buffer.concat([encodeBigEndian(dataLength), content, encodeBigEndian(crc32(content))]);
}

/** `getPixel(column, row)` returns `[red, green, blue]`. */
function buildPng(width, height, getPixel) {
  const bytes = [];
  for (let row = 0; row < height; row += 1) {
    // Each row starts with its filter type, here none.
    bytes.push(0);
    for (let column = 0; column < width; column += 1) bytes.push(...getPixel(column, row));
  }

  return Buffer.concat([
    PNG_SIGNATURE,
    buildPngChunk('IHDR', encodeBigEndian(width), encodeBigEndian(height), PNG_PIXEL_FORMAT),
    buildPngChunk('IDAT', deflateSync(Buffer.from(bytes))),
    buildPngChunk('IEND'),
  ]);
}

/** Builds a ZIP archive from ASCII names and contents. */
function buildZip(contentsByName) {
  const localRecords = [];
  const directoryRecords = [];

  for (const [name, content] of Object.entries(contentsByName)) {
    const offset = Buffer.concat(localRecords).length;
    const compressed = deflateRawSync(content);
    // Version 2.0, no flags, Deflate, 1980-01-01; then the checksum, sizes and name length.
    const header = Buffer.concat([
      Buffer.from('14000000080000002100', 'hex'),
      encodeLittleEndian(crc32(content), compressed.length, content.length, name.length),
    ]);
    const unusedFields = Buffer.from('00000000000000000000', 'hex');

    localRecords.push(Buffer.from('PK\x03\x04'), header, Buffer.from(name), compressed);
    directoryRecords.push(Buffer.from('PK\x01\x02\x14\0'), header, unusedFields);
    directoryRecords.push(encodeLittleEndian(offset), Buffer.from(name));
  }

  const [entries, directory] = [Buffer.concat(localRecords), Buffer.concat(directoryRecords)];
  const entryCount = Object.keys(contentsByName).length;
  return Buffer.concat([
    entries,
    directory,
    Buffer.from('PK\x05\x06\0\0\0\0'),
    Buffer.from([entryCount, 0, entryCount, 0]),
    encodeLittleEndian(directory.length, entries.length),
    Buffer.from('\0\0'),
  ]);
}

/** `paragraphs` are ASCII text without markup characters. */
function buildWordDocument(paragraphs) {
  const schemas = 'http://schemas.openxmlformats.org';
  const body = paragraphs.map((text) => `<p><r><t>${text}</t></r></p>`).join('');

  return buildZip({
    '[Content_Types].xml': `<Types xmlns="${schemas}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
    </Types>`,
    '_rels/.rels': `<Relationships xmlns="${schemas}/package/2006/relationships">
      <Relationship Id="document" Type="${schemas}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
    </Relationships>`,
    'word/document.xml': `<document xmlns="${schemas}/wordprocessingml/2006/main"><body>${body}</body></document>`,
  });
}

/** Uploads `content`, a string or bytes, to the API's `path` as `account`. */
function uploadFile(account, path, name, content) {
  const form = new FormData();
  form.append('file', new File([content], name));
  return account.api.post(path, form, { params: { name } });
}

module.exports = { buildPdf, buildPng, buildWordDocument, buildZip, uploadFile };
