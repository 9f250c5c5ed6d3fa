// `npm run screenshots`: captures and audits the scenarios in scenarios/, and the states derived
// from them, against the seeded program. docs/testing.md describes the options.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { chromium } = require('@playwright/test');

const { captureScenario } = require('./captureScenario');
const { deriveScenarios } = require('./deriveScenarios');
const { listRouteNames } = require('./listRouteNames');
const { loadScenarios } = require('./loadScenarios');
const { createWorkerPage, resetWorkerPage } = require('./workerPage');
const { seedDatabase } = require('../../dev/seed');
const { getChromiumLaunchOptions } = require('../../scripts/chromium');
const { LOCAL_DIRECTORY } = require('../../scripts/environment');
const { runScript } = require('../../scripts/runScript');
const { startWebApp } = require('../browser/webApp');

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'screenshots');
const MAX_DEFAULT_WORKER_COUNT = 4;
// Large text is last, because a page cannot return from it.
const VARIANTS = [
  { name: 'light-390', theme: 'light', width: 390, fontScale: 1 },
  { name: 'light-320', theme: 'light', width: 320, fontScale: 1 },
  { name: 'dark-390', theme: 'dark', width: 390, fontScale: 1 },
  { name: 'dark-320', theme: 'dark', width: 320, fontScale: 1 },
  { name: 'large-text', theme: 'light', width: 390, fontScale: 2 },
];

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', multiple: true },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    width: { type: 'string', multiple: true, default: ['390', '320'] },
    'font-scale': { type: 'string', multiple: true, default: ['1', '2'] },
    scale: { type: 'string', default: '1' },
    workers: {
      type: 'string',
      default: String(Math.min(os.availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
    },
    'reuse-build': { type: 'boolean', default: false },
  },
});

function selectScenarios() {
  const writtenScenarios = loadScenarios();
  const scenarios = [...writtenScenarios, ...deriveScenarios(writtenScenarios)].filter(
    ({ name }) => !options.only || options.only.some((pattern) => new RegExp(pattern).test(name)),
  );
  if (scenarios.length === 0) throw new Error('No scenario name matches --only');
  return scenarios;
}

function selectVariants() {
  const variants = VARIANTS.filter(
    ({ theme, width, fontScale }) =>
      options.theme.includes(theme) &&
      options.width.includes(String(width)) &&
      options['font-scale'].includes(String(fontScale)),
  );
  if (variants.length === 0)
    throw new Error('No variant has this combination of --theme, --width and --font-scale');
  return variants;
}

function getWorkerCount() {
  const workerCount = Number(options.workers);
  if (!Number.isInteger(workerCount) || workerCount < 1)
    throw new Error(`--workers must be a positive integer, not "${options.workers}"`);
  return workerCount;
}

/** Prints each problem as it is found. Returns `{ scenario, problems, isSkipped }` for each. */
async function captureInParallel(run, scenarios) {
  const remainingScenarios = scenarios.values();
  const results = [];

  async function runWorker() {
    const page = await createWorkerPage(run);
    for (const scenario of remainingScenarios) {
      const result = await captureScenario(page, run, scenario);
      result.problems.forEach((problem) => console.error(`${scenario.name}: ${problem}`));
      results.push({ scenario, ...result });
      await resetWorkerPage(page, run.webApp);
    }
    await page.close();
  }

  const workerCount = Math.min(run.workerCount, scenarios.length);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return results;
}

/** Loading states go first, because a route without one has no error or empty state either. */
async function captureScenarios(run, scenarios) {
  const isLoading = (scenario) => scenario.network === 'loading';
  const loadingResults = await captureInParallel(run, scenarios.filter(isLoading));

  const staticRouteNames = loadingResults
    .filter((result) => result.isSkipped)
    .map((result) => result.scenario.route);
  const otherScenarios = scenarios
    .filter((scenario) => !isLoading(scenario))
    .filter(({ needsServerData, route }) => !needsServerData || !staticRouteNames.includes(route));
  return [...loadingResults, ...(await captureInParallel(run, otherScenarios))];
}

async function checkRouteCoverage(run, scenarios) {
  const uncoveredNames = (await listRouteNames(run)).filter(
    (name) => !scenarios.some((scenario) => scenario.route === name),
  );
  if (uncoveredNames.length > 0)
    throw new Error(`Routes without a scenario: ${uncoveredNames.join(', ')}`);
}

function reportResults(results) {
  const capturedCount = results.filter((result) => !result.isSkipped).length;
  const problemCount = results.flatMap((result) => result.problems).length;

  console.log(`Captured ${capturedCount} scenarios in ${OUTPUT_DIRECTORY}`);
  if (problemCount > 0) throw new Error(`Problems found: ${problemCount}`);
}

runScript(async () => {
  const scenarios = selectScenarios();
  const settings = {
    variants: selectVariants(),
    workerCount: getWorkerCount(),
    deviceScaleFactor: Number(options.scale),
    outputDirectory: OUTPUT_DIRECTORY,
  };
  const webApp = await startWebApp({ reusesBuild: options['reuse-build'] });
  const browser = await chromium.launch(getChromiumLaunchOptions());

  try {
    const run = { ...settings, browser, webApp, seed: await seedDatabase(webApp.server) };
    if (!options.only) {
      await checkRouteCoverage(run, scenarios);
      fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    }
    reportResults(await captureScenarios(run, scenarios));
  } finally {
    await browser.close();
    await webApp.stopWebApp();
  }
});
