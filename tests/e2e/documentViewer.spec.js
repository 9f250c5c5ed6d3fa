// Runs the generated viewer page as the WebView does: one HTML string, and no network.
const fs = require('node:fs');

const { expect, test } = require('@playwright/test');

const { buildPdf, buildPng } = require('../../dev/lib/sampleFiles');

const VIEWER_HTML = fs.readFileSync(require.resolve('../../assets/generated/documentViewer.html'));
const PAGE_URL = 'https://viewer.invalid/';
const CHUNK_BYTES = 6000;
const PAGE_COUNT = 100;
const MAX_CANVAS_COUNT = 12;

const LONG_PDF = buildPdf(
  Array.from({ length: PAGE_COUNT }, (_, index) => ({ title: `Chapter ${index + 1}` })),
);

test.use({ offline: true, hasTouch: true });

/** Delivers `message` as react-native-webview does on Android, or on iOS with `target` "window". */
function sendMessage(page, message, target = 'document') {
  return page.evaluate(
    ([targetName, data]) =>
      globalThis[targetName].dispatchEvent(new MessageEvent('message', { data })),
    [target, JSON.stringify(message)],
  );
}

/** Returns the page's messages and the network requests that it attempted, as growing arrays. */
async function openFile(page, mimeType, bytes) {
  const messages = [];
  const requestedUrls = [];
  await page.exposeFunction('recordMessage', (json) => messages.push(JSON.parse(json)));
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (json) => window.recordMessage(json) };
  });
  await page.route(PAGE_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: VIEWER_HTML }),
  );
  page.on('request', (request) => {
    if (request.url() !== PAGE_URL && request.url().startsWith('http'))
      requestedUrls.push(request.url());
  });

  await page.goto(PAGE_URL);
  await expect.poll(() => messages).toEqual([{ type: 'ready' }]);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const base64 = bytes.subarray(offset, offset + CHUNK_BYTES).toString('base64');
    await sendMessage(page, { type: 'chunk', base64 });
  }
  await sendMessage(page, { type: 'open', name: 'Sample', mimeType });
  return { messages, requestedUrls };
}

function getPdfPage(page, pageNumber) {
  return page.locator(`.page[data-page-number="${pageNumber}"]`);
}

/** Text is the only content of the sample pages whose red channel is dark. */
function hasPaintedText(page, pageNumber) {
  return getPdfPage(page, pageNumber)
    .locator('canvas')
    .evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data.some((value, index) => index % 4 === 0 && value > 0 && value < 64);
    });
}

async function getPageWidth(page) {
  return (await getPdfPage(page, 1).boundingBox()).width;
}

test('renders the first and last page of a 100-page PDF with the network off', async ({ page }) => {
  const { messages, requestedUrls } = await openFile(page, 'application/pdf', LONG_PDF);
  await expect.poll(() => messages).toContainEqual({ type: 'loaded', pageCount: PAGE_COUNT });
  await expect.poll(() => hasPaintedText(page, 1)).toBe(true);

  await sendMessage(page, { type: 'goToPage', pageNumber: PAGE_COUNT }, 'window');

  await expect(page.getByText('Chapter 100')).toBeInViewport();
  await expect.poll(() => hasPaintedText(page, PAGE_COUNT)).toBe(true);
  expect(messages).toContainEqual({ type: 'pageChanged', pageNumber: PAGE_COUNT });
  expect(requestedUrls).toEqual([]);
});

test('keeps only nearby pages drawn while the user scrolls through all 100', async ({ page }) => {
  await openFile(page, 'application/pdf', LONG_PDF);

  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber += 1) {
    const pdfPage = getPdfPage(page, pageNumber);
    await pdfPage.evaluate((element) => element.scrollIntoView());
    await expect(pdfPage).toHaveText(`Chapter ${pageNumber}`);
  }

  expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(MAX_CANVAS_COUNT);
});

test('zooms a PDF in with a pinch, and out no further than the screen width', async ({ page }) => {
  await openFile(page, 'application/pdf', LONG_PDF);
  await expect(getPdfPage(page, 1)).toHaveText('Chapter 1');
  const fittedWidth = await getPageWidth(page);
  const session = await page.context().newCDPSession(page);

  for (const [index, distance] of [40, 80, 120, 160, 200, 240].entries()) {
    const touchPoints = [
      { x: 200, y: 400 - distance },
      { x: 200, y: 400 + distance },
    ];
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect.poll(() => getPageWidth(page)).toBeGreaterThan(fittedWidth * 1.2);

  await sendMessage(page, { type: 'zoom', factor: 0.01 });
  await expect.poll(() => getPageWidth(page)).toBe(fittedWidth);
});

test('shows text with markup as text', async ({ page }) => {
  const text = '<h1>Doses</h1> <script>document.title = "changed"</script> K⁺ < 3.5 & falling';

  await openFile(page, 'text/plain', Buffer.from(text));

  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('heading')).toHaveCount(0);
  await expect(page).toHaveTitle('Document');
});

test('shows an image', async ({ page }) => {
  await openFile(
    page,
    'image/png',
    buildPng(40, 30, () => [232, 93, 39]),
  );

  await expect(page.getByRole('img', { name: 'Sample' })).toHaveJSProperty('naturalWidth', 40);
});

for (const [mimeType, content] of [
  ['application/pdf', '%PDF-1.4 and nothing else'],
  ['image/png', 'not an image'],
]) {
  test(`reports a corrupt ${mimeType} file`, async ({ page }) => {
    const { messages } = await openFile(page, mimeType, Buffer.from(content));

    await expect.poll(() => messages).toContainEqual({ type: 'failed', reason: 'corrupt' });
  });
}

test('reports a PDF that needs a password', async ({ page }) => {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `/ID [${hash} ${hash}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O ${hash} /U ${hash} >>`;
  const source = buildPdf([{ title: 'Letter' }])
    .toString()
    .replace('/Root', `${encryption} /Root`);

  const { messages } = await openFile(page, 'application/pdf', Buffer.from(source));

  await expect.poll(() => messages).toContainEqual({ type: 'failed', reason: 'encrypted' });
});
