// Longer text is content that a user wrote, which may end in an ellipsis.
const MAX_LABEL_LENGTH = 30;
// A longer word need not fit on one line.
const MAX_WORD_LENGTH = 14;
// Glyphs extend a little beyond their line.
const MAX_OVERFLOW_PIXELS = 3;

/** Runs in the page. Returns the measurements of each text node of the active screen. */
function measureTextNodes() {
  function isBox(element) {
    const { overflow, backgroundColor } = getComputedStyle(element);
    return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
  }

  /** Returns how far `element` leaves the boxes around it, up to one that scrolls on this axis. */
  function measureOverflow(element, overflowProperty, startEdge, endEdge) {
    const rectangle = element.getBoundingClientRect();
    let overflow = 0;
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box)[overflowProperty] === 'auto') break;
      if (!isBox(box)) continue;

      const boxRectangle = box.getBoundingClientRect();
      overflow = Math.max(
        overflow,
        boxRectangle[startEdge] - rectangle[startEdge],
        rectangle[endEdge] - boxRectangle[endEdge],
      );
    }
    return overflow;
  }

  function listBrokenWords(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/https?:\S+|[^\s–-]+/g)]
      .filter(({ 0: word, index }) => {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })
      .map(([word]) => word);
  }

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  return [...root.querySelectorAll(':not([aria-hidden=true], [aria-hidden=true] *, svg *)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && node.parentElement.checkVisibility())
    .map((textNode) => {
      const element = textNode.parentElement;
      return {
        text: element.textContent,
        brokenWords: listBrokenWords(textNode),
        truncatedPixels: Math.max(
          element.scrollWidth - element.clientWidth,
          element.scrollHeight - element.clientHeight,
        ),
        overflowPixels: Math.max(
          measureOverflow(element, 'overflowX', 'left', 'right'),
          measureOverflow(element, 'overflowY', 'top', 'bottom'),
        ),
      };
    });
}

function listTextProblems({ text, brokenWords, truncatedPixels, overflowPixels }) {
  const excerpt = text.slice(0, MAX_LABEL_LENGTH);
  const problems = brokenWords
    .filter((word) => word.length <= MAX_WORD_LENGTH)
    .map((word) => `word breaks across lines: ${word}`);

  if (truncatedPixels > MAX_OVERFLOW_PIXELS && text.length <= MAX_LABEL_LENGTH)
    problems.push(`text is cut off: ${excerpt}`);
  if (overflowPixels > MAX_OVERFLOW_PIXELS)
    problems.push(`text overflows its box or the viewport: ${excerpt}`);
  return problems;
}

/** Returns the text of the active screen that overflows, is cut off or breaks inside a word. */
async function auditLayout(page) {
  return (await page.evaluate(measureTextNodes)).flatMap(listTextProblems);
}

module.exports = { auditLayout };
