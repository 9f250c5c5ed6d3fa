const { hasCrashlytics } = require('./scripts/firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

// Autolinking takes every installed package, and Firebase's pods fail to build without its plugins.
module.exports = {
  dependencies: hasCrashlytics
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
