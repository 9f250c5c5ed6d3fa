// The page inside the document viewer's WebView. It exchanges JSON messages with the app:
//   from the app: chunk { base64 }, open { name, mimeType }, setStyle { style },
//                 zoom { factor }, goToPage { pageNumber }
//   to the app:   ready, loaded { pageCount? }, pageChanged { pageNumber }, failed { reason }

const MAX_ZOOM = 6;
const LINES_PER_TEXT_BLOCK = 200;
// During a pinch the pages are only stretched; they are drawn again after this pause.
const REDRAW_DELAY_MS = 300;
// pdf.js uses the same limit on phones, whose WebViews have little canvas memory.
const MAX_CANVAS_PIXELS = 5_242_880;

const REASONS_BY_ERROR_NAME = {
  EncodingError: 'corrupt',
  InvalidPDFException: 'corrupt',
  PasswordException: 'encrypted',
};

const scroller = document.getElementById('scroller');
const content = document.getElementById('content');
const pdfjsPromise = importEmbeddedModule('pdf.min.mjs');

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Returns a file that scripts/generateViewer.js embedded in the page. */
function readEmbeddedFile(fileName) {
  return JSON.parse(document.getElementById(fileName).textContent);
}

function importEmbeddedModule(fileName) {
  const blob = new Blob([readEmbeddedFile(fileName)], { type: 'text/javascript' });
  return import(URL.createObjectURL(blob));
}

function decodeBase64(base64) {
  const binaryString = atob(base64);
  return new Uint8Array(binaryString.length).map((_, index) => binaryString.charCodeAt(index));
}

/** Supplies pdf.js with the fonts and image decoders that it would otherwise download. */
class EmbeddedDataFactory {
  async fetch({ filename }) {
    return decodeBase64(readEmbeddedFile(filename));
  }
}

async function showPdf(blob) {
  const pdfjs = await pdfjsPromise;
  // Sets globalThis.pdfjsWorker, with which pdf.js parses in this page and needs no worker URL.
  await importEmbeddedModule('pdf.worker.min.mjs');
  const { EventBus, PDFLinkService, PDFViewer } = await importEmbeddedModule('pdf_viewer.mjs');
  const pdf = await pdfjs.getDocument({
    data: await blob.arrayBuffer(),
    BinaryDataFactory: EmbeddedDataFactory,
  }).promise;

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  content.className = 'pdfViewer';
  const viewer = new PDFViewer({
    container: scroller,
    eventBus,
    linkService,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  linkService.externalLinkEnabled = false;
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);

  const pagesInitialized = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  eventBus.on('pagechanging', ({ pageNumber }) => sendMessage({ type: 'pageChanged', pageNumber }));
  viewer.setDocument(pdf);
  await Promise.all([viewer.firstPagePromise, pagesInitialized]);

  viewer.currentScaleValue = 'page-width';
  const fittedScale = viewer.currentScale;
  return {
    pageCount: pdf.numPages,
    goToPage: (pageNumber) => linkService.goToPage(pageNumber),
    setZoom(zoom, origin) {
      const scaleFactor = (fittedScale * zoom) / viewer.currentScale;
      viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
      // updateScale rounds, which can leave a page slightly wider than the screen.
      if (zoom === 1) viewer.currentScale = fittedScale;
    },
  };
}

/** Scales an image or text, and keeps the point at `[left, top]` of the screen in place. */
function setContentZoom(zoom, [left, top]) {
  const relativeLeft = (scroller.scrollLeft + left) / scroller.scrollWidth;
  const relativeTop = (scroller.scrollTop + top) / scroller.scrollHeight;

  content.style.setProperty('--zoom', zoom);
  scroller.scrollTo(
    relativeLeft * scroller.scrollWidth - left,
    relativeTop * scroller.scrollHeight - top,
  );
}

async function showImage(blob, name) {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(blob), alt: name });
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new DOMException(`invalid ${blob.type} data`, 'EncodingError'));
  });

  content.className = 'imageView';
  content.append(image);
  return { setZoom: setContentZoom };
}

async function showText(blob) {
  const lines = (await blob.text()).split(/\r\n?|\n/);

  content.className = 'textView';
  for (let index = 0; index < lines.length; index += LINES_PER_TEXT_BLOCK) {
    const block = document.createElement('div');
    block.textContent = `${lines.slice(index, index + LINES_PER_TEXT_BLOCK).join('\n')}\n`;
    content.append(block);
  }
  return { setZoom: setContentZoom };
}

function showFile(blob, name) {
  if (blob.type === 'application/pdf') return showPdf(blob);
  return blob.type.startsWith('image/') ? showImage(blob, name) : showText(blob);
}

const chunks = [];
let view = null;
let currentZoom = 1;

function zoomBy(factor, origin) {
  currentZoom = Math.min(Math.max(currentZoom * factor, 1), MAX_ZOOM);
  view.setZoom(currentZoom, origin);
}

async function watchPinchGestures() {
  const { TouchManager } = await pdfjsPromise;
  return new TouchManager({
    container: scroller,
    signal: new AbortController().signal,
    onPinching: (origin, previousDistance, distance) => zoomBy(distance / previousDistance, origin),
  });
}

async function openFile({ name, mimeType }) {
  try {
    view = await showFile(new Blob(chunks.splice(0), { type: mimeType }), name);
  } catch (error) {
    sendMessage({ type: 'failed', reason: REASONS_BY_ERROR_NAME[error.name] ?? 'unsupported' });
    return;
  }

  sendMessage({ type: 'loaded', pageCount: view.pageCount });
  await watchPinchGestures();
}

const MESSAGE_HANDLERS = {
  chunk: ({ base64 }) => chunks.push(decodeBase64(base64)),
  open: openFile,
  setStyle: ({ style }) => Object.assign(document.body.style, style),
  zoom: ({ factor }) => zoomBy(factor, [scroller.clientWidth / 2, 0]),
  goToPage: ({ pageNumber }) => view.goToPage(pageNumber),
};

function handleMessage(event) {
  const message = JSON.parse(event.data);
  MESSAGE_HANDLERS[message.type](message);
}

// react-native-webview dispatches on `window` on iOS and on `document` on Android.
window.addEventListener('message', handleMessage, { capture: true });
sendMessage({ type: 'ready' });
