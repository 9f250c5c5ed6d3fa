const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the Chromium at `CHROMIUM_PATH` or on `PATH`. */
function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-gpu', '--font-render-hinting=none'],
  };
}

module.exports = { getChromiumLaunchOptions };
