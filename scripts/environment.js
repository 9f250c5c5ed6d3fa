// Paths and environment variables that all scripts share. Loading it applies `.env`.
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');

const environmentFile = path.join(ROOT_DIRECTORY, '.env');
if (fs.existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

module.exports = { ROOT_DIRECTORY, LOCAL_DIRECTORY, EXPO_CLI_PATH, EXPO_VARIABLES };
