:root {
  color-scheme: normal;
  -webkit-text-size-adjust: none;
}

body {
  margin: 0;
  font-family: system-ui, sans-serif;
}

#scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

#content.imageView {
  display: flex;
  min-height: 100%;
  width: calc(100% * var(--zoom, 1));
}

.imageView img {
  width: 100%;
  margin: auto;
  background: white;
}

.textView {
  padding: 16px;
  font-size: calc(1em * var(--zoom, 1));
  line-height: 1.5;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* Lays out only the blocks on screen, so that a very long file opens at once. */
.textView div {
  content-visibility: auto;
  contain-intrinsic-height: auto 300em;
}

/* The icons of PDF comments are separate image files, which this page cannot load. */
.textAnnotation img {
  visibility: hidden;
}

/* So is the spinner of a page that takes long to draw. */
.pdfViewer .page.loadingIcon::after {
  background: none;
}
