const rootConfig = require('../app.config');

// Plugins and icons concern native builds, which are made from the repository root.
module.exports = {
  ...rootConfig,
  platforms: ['ios', 'android', 'web'],
  plugins: [],
  icon: undefined,
  android: { package: rootConfig.android.package },
};
