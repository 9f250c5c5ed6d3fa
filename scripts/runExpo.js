const { spawnSync } = require('node:child_process');

const { EXPO_CLI_PATH, EXPO_VARIABLES, ROOT_DIRECTORY } = require('./environment');

const BUILD_VARIABLES = {
  CI: '1',
  NODE_ENV: 'production',
  // These builds are checked and measured, and never installed.
  PRECEPTA_API_BASE_URL: 'https://api.invalid',
};

/** Runs a non-interactive Expo command and returns its standard output. */
function runExpo(expoArguments, variables = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [EXPO_CLI_PATH, ...expoArguments],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...EXPO_VARIABLES, ...BUILD_VARIABLES, ...variables },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );

  if (status !== 0) throw new Error(`expo ${expoArguments.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

module.exports = { runExpo };
