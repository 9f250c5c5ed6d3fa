// Runs cargo in server/, with the variables of the project's `.env`.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./environment');
const { runScript } = require('./runScript');

function runCargo(cargoArguments, { capturesOutput = false } = {}) {
  const { status, stdout, error } = spawnSync('cargo', cargoArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: ['ignore', capturesOutput ? 'pipe' : 'inherit', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

  if (error) throw new Error(`Cannot run cargo (${error.code}). Install Rust, then try again.`);
  if (status !== 0)
    throw new Error(`cargo ${cargoArguments.join(' ')} exited with status ${status}`);
  return stdout;
}

/** Builds the server and returns the path of its executable. `SERVER_EXECUTABLE` skips the build. */
function buildServer({ profile = 'dev' } = {}) {
  if (process.env.SERVER_EXECUTABLE) return path.resolve(process.env.SERVER_EXECUTABLE);

  const output = runCargo(
    ['build', '--profile', profile, '--message-format', 'json-render-diagnostics'],
    { capturesOutput: true },
  );
  const messages = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return messages.findLast((message) => message.executable).executable;
}

if (require.main === module) runScript(() => runCargo(process.argv.slice(2)));

module.exports = { buildServer };
