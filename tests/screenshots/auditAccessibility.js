const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
// A phone detaches these from its view tree, and a browser keeps them behind the active screen.
const INACTIVE_SCREEN_SELECTOR = '[aria-hidden=true]:has([role=heading])';
const REPORTED_IMPACTS = ['serious', 'critical'];

/** Must precede `auditAccessibility` and `auditContrast`, once per document. */
function injectAxe(page) {
  return page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
}

async function runAxe(page, ruleIds) {
  const violations = await page.evaluate(
    async ({ excludedSelector, runOnly }) => {
      const context = { exclude: [...document.querySelectorAll(excludedSelector)] };
      const options = { runOnly, iframes: false, selectors: false, resultTypes: ['violations'] };
      return (await globalThis.axe.run(context, options)).violations;
    },
    { excludedSelector: INACTIVE_SCREEN_SELECTOR, runOnly: ruleIds },
  );
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `target under ${minSize}: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
}

/** Returns the active screen's serious axe findings and its small targets, as text. */
async function auditAccessibility(page) {
  return [...(await runAxe(page)), ...(await listSmallTargets(page))];
}

/** Returns the findings of the one axe rule that depends on the theme. */
function auditContrast(page) {
  return runAxe(page, ['color-contrast']);
}

module.exports = { auditAccessibility, auditContrast, injectAxe };
