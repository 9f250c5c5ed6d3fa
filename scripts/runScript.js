/** Runs a script's entry function, and reports a failure as its message alone. */
async function runScript(runEntry) {
  try {
    await runEntry();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

module.exports = { runScript };
