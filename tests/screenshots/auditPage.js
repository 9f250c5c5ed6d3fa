const { AxeBuilder } = require('@axe-core/playwright');

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
const REPORTED_IMPACTS = ['serious', 'critical'];
// Both concern the browser's Tab key: scroll views without focus, and the inactive tabs' controls.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

async function listAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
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

/** Returns the page's serious accessibility problems, as text. */
async function auditPage(page) {
  return [...(await listAxeFindings(page)), ...(await listSmallTargets(page))];
}

module.exports = { auditPage };
