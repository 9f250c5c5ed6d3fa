// `npm run screenshots`: captures and audits the scenarios in scenarios/ against the seeded program.
//   --only TEXT (part of a file or scenario name)   --theme light|dark   --width 390|320
// Each of those can be repeated. --scale 2 doubles the resolution.
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { chromium } = require('@playwright/test');

const { auditPage } = require('./auditPage');
const { loadScenarios } = require('./loadScenarios');
const { listRouteNames, openScenario, waitUntilSettled } = require('./openScenario');
const { seedDatabase } = require('../../dev/seed');
const { getChromiumLaunchOptions } = require('../../scripts/chromium');
const { LOCAL_DIRECTORY } = require('../../scripts/environment');
const { runScript } = require('../../scripts/runScript');
const { startWebApp } = require('../browser/webApp');

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'screenshots');
const HEIGHTS_BY_WIDTH = { 390: 844, 320: 640 };
const PARALLEL_PAGE_COUNT = Math.min(os.availableParallelism(), 4);

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', multiple: true },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    width: { type: 'string', multiple: true, default: ['390', '320'] },
    scale: { type: 'string', default: '1' },
  },
});

function selectScenarios() {
  return loadScenarios().filter(
    ({ name }) => !options.only || options.only.some((text) => name.includes(text)),
  );
}

/** Saves the open page in each theme and width, and returns the problems that it has. */
async function captureVariants(page, scenario) {
  const problems = [];
  for (const width of options.width) {
    for (const theme of options.theme) {
      await page.setViewportSize({
        width: Number(width),
        height: scenario.height ?? HEIGHTS_BY_WIDTH[width],
      });
      await page.emulateMedia({ colorScheme: theme });
      await waitUntilSettled(page);

      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${theme}-${width}`, `${scenario.name}.png`),
        animations: 'disabled',
      });
      if (width === options.width[0]) problems.push(...(await auditPage(page)));
    }
  }
  return problems;
}

async function captureScenario(browser, webApp, seed, scenario) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(options.scale),
  });
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));

  try {
    await openScenario(page, webApp, seed, scenario);
    problems.push(...(await captureVariants(page, scenario)));
  } catch (error) {
    problems.push(error.message);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failed', `${scenario.name}.png`) });
  }

  await context.close();
  return [...new Set(problems)].map((problem) => `${scenario.name}: ${problem}`);
}

async function listUncoveredRoutes(browser, webApp, seed, scenarios) {
  const routeNames = await listRouteNames(browser, webApp, seed);
  return routeNames
    .filter((name) => !scenarios.some((scenario) => scenario.route === name))
    .map((name) => `route ${name} has no scenario`);
}

runScript(async () => {
  const scenarios = selectScenarios();
  const webApp = await startWebApp();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const problems = [];

  try {
    const seed = await seedDatabase(webApp.server);
    const remainingScenarios = scenarios.values();
    const captureRemaining = async () => {
      for (const scenario of remainingScenarios) {
        problems.push(...(await captureScenario(browser, webApp, seed, scenario)));
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, captureRemaining));

    if (!options.only)
      problems.push(...(await listUncoveredRoutes(browser, webApp, seed, scenarios)));
  } finally {
    await browser.close();
    await webApp.stopWebApp();
  }

  console.log(`Captured ${scenarios.length} scenarios in ${OUTPUT_DIRECTORY}`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
});
