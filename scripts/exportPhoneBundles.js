const fs = require('node:fs');
const path = require('node:path');

const { LOCAL_DIRECTORY } = require('./environment');
const { runExpo } = require('./runExpo');

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'phone');
const BYTES_PER_MEGABYTE = 1e6;

function readExportedJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Exports the iOS and Android bundles, each as `{ platform, isBytecode, megabytes, sources }`. */
function exportPhoneBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const isBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(isBytecode ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = readExportedJson('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    isBytecode,
    megabytes: fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / BYTES_PER_MEGABYTE,
    sources: readExportedJson(`${bundle}.map`).sources,
  }));
}

module.exports = { exportPhoneBundles };
