const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');
const { promisify } = require('node:util');

/** Runs a `precepta-server` command and returns the last line of its output. */
async function runServerCommand({ executablePath, databaseUrl }, commandArguments) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, { env });
  return stdout.trim().split('\n').at(-1);
}

/** Starts `precepta-server serve` with the environment `variables`, and resolves once it listens. */
async function startServer({ executablePath, databaseUrl, variables, onLogEntry }) {
  const serverProcess = spawn(executablePath, ['serve'], {
    env: { ...process.env, DATABASE_URL: databaseUrl, RUST_LOG: 'info', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  const killServer = () => serverProcess.kill('SIGKILL');
  process.on('exit', killServer);
  exitPromise.then(() => process.off('exit', killServer));

  const address = await new Promise((resolve, reject) => {
    readline.createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.message === 'listening') resolve(entry.address);
      onLogEntry?.(entry);
    });
    exitPromise.then(([status]) =>
      reject(new Error(`precepta-server exited with status ${status}`)),
    );
  });

  async function stopServer(signal = 'SIGINT') {
    serverProcess.kill(signal);
    await exitPromise;
  }

  const baseUrl = `http://127.0.0.1:${address.split(':').at(-1)}`;
  return { executablePath, databaseUrl, baseUrl, processId: serverProcess.pid, stopServer };
}

module.exports = { runServerCommand, startServer };
