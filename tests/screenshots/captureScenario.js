const path = require('node:path');

const { auditAccessibility, auditContrast, injectAxe } = require('./auditAccessibility');
const { auditLayout } = require('./auditLayout');
const { auditNetworkState } = require('./networkStates');
const { openScenario } = require('./openScenario');
const { scaleText } = require('./scaleText');
const { waitUntilSettled } = require('../browser/pageActivity');

const HEIGHTS_BY_WIDTH = { 390: 844, 320: 640 };

function saveScreenshot(page, directory, scenario) {
  const filePath = path.join(directory, `${scenario.name}.png`);
  return page.screenshot({ path: filePath, animations: 'disabled' });
}

async function emulateDevice(page, { width, theme }, scenario) {
  await page.setViewportSize({ width, height: scenario.height ?? HEIGHTS_BY_WIDTH[width] });
  await page.emulateMedia({ colorScheme: theme });
}

/** Saves the open page in each variant, and returns the problems that it has. */
async function captureVariants(page, { variants, outputDirectory }, scenario) {
  await injectAxe(page);
  const problems = await auditAccessibility(page);
  const auditedThemes = new Set([variants[0].theme]);

  for (const variant of variants) {
    await emulateDevice(page, variant, scenario);
    if (variant.fontScale !== 1) await scaleText(page, variant.fontScale);
    await waitUntilSettled(page);
    await saveScreenshot(page, path.join(outputDirectory, variant.name), scenario);

    const variantProblems = [];
    if (variant.theme === variants[0].theme) variantProblems.push(...(await auditLayout(page)));
    if (!auditedThemes.has(variant.theme)) variantProblems.push(...(await auditContrast(page)));
    auditedThemes.add(variant.theme);
    problems.push(...variantProblems.map((problem) => `${problem} (${variant.name})`));
  }
  return problems;
}

/**
 * Returns `{ problems, isSkipped }`. A derived loading or error state is skipped if the route
 * sends no request and does not show that state.
 */
async function captureScenario(page, run, scenario) {
  await emulateDevice(page, run.variants[0], scenario);
  const problems = [];
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));

  try {
    const { hasRequestedData } = await openScenario(page, run, scenario);
    const stateProblems = scenario.network ? await auditNetworkState(page, scenario.network) : [];
    if (scenario.needsServerData && !hasRequestedData && stateProblems.length > 0)
      return { problems, isSkipped: true };

    problems.push(...stateProblems, ...(await captureVariants(page, run, scenario)));
  } catch (error) {
    problems.push(error.message);
    await saveScreenshot(page, path.join(run.outputDirectory, 'failed'), scenario);
  }
  return { problems: [...new Set(problems)], isSkipped: false };
}

module.exports = { captureScenario };
