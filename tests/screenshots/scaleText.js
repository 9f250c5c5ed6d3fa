// react-native-web has no text size setting: `fontScale` is always 1, and it drops the props that
// limit scaling. This applies the setting as a phone does.

/** Runs in the page. */
function applyFontScale(fontScale) {
  const scaledElements = new WeakSet();

  /** Returns the props of the `Text` or `TextInput` that rendered `element`. */
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey].return;
    // Skips the context providers inside `Text`.
    while (!('style' in fiber.memoizedProps)) fiber = fiber.return;
    return fiber.memoizedProps;
  }

  function getScaledStyle(element) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const scaleLength = (length) => length.replace(/[\d.]+(?=px)/, (pixels) => pixels * scale);

    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  function scaleNewElements() {
    const elements = [...document.body.querySelectorAll('[dir=auto], [dir=auto] span')].filter(
      (element) => !scaledElements.has(element),
    );
    // Every size is read before the first is written, because nested text inherits its size.
    const styles = elements.map(getScaledStyle);
    elements.forEach((element, index) => {
      Object.assign(element.style, styles[index]);
      scaledElements.add(element);
    });
  }

  globalThis.precepta.Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  window.visualViewport.dispatchEvent(new Event('resize'));

  scaleNewElements();
  new MutationObserver(scaleNewElements).observe(document.body, { subtree: true, childList: true });
}

/** Multiplies the font size and line height of the app's text, until the page is closed. */
function scaleText(page, fontScale) {
  return page.evaluate(applyFontScale, fontScale);
}

module.exports = { scaleText };
