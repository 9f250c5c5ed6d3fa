// react-native-web has no text size setting: `fontScale` is always 1, and it drops the props that
// limit scaling. This applies the setting as a phone does.
const { waitUntilSettled } = require('../browser/pageActivity');

/** Runs in the page. */
function reportFontScale(fontScale) {
  globalThis.precepta.Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  window.visualViewport.dispatchEvent(new Event('resize'));
}

/** Runs in the page. */
function scaleTextElements(fontScale) {
  const scaledElements = new WeakSet();

  function getReactProperty(element, prefix) {
    return element[Object.keys(element).find((key) => key.startsWith(prefix))];
  }

  /** Returns the props of the `Text` or `TextInput` that rendered `element`. */
  function getTextProps(element) {
    let fiber = getReactProperty(element, '__reactFiber');
    // React alternates between two fibers, and the element refers to the first.
    if (fiber.memoizedProps !== getReactProperty(element, '__reactProps')) fiber = fiber.alternate;
    // Context providers, which have no style, stand between the element and its `Text`.
    do fiber = fiber.return;
    while (!('style' in fiber.memoizedProps));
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

  scaleNewElements();
  new MutationObserver(scaleNewElements).observe(document.body, { subtree: true, childList: true });
}

/** Multiplies the font size and line height of the app's text, until the page navigates. */
async function scaleText(page, fontScale) {
  await page.evaluate(reportFontScale, fontScale);
  // The app computes each text's `maxFontSizeMultiplier` from `fontScale`.
  await waitUntilSettled(page);
  await page.evaluate(scaleTextElements, fontScale);
}

module.exports = { scaleText };
