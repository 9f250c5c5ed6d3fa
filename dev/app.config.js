const { expo: identity } = require('../app.json');
const { version } = require('../package.json');

// Plugins, icons and the API address concern native builds, which are made from the repository root.
module.exports = { ...identity, version, platforms: ['ios', 'android', 'web'], icon: undefined };
