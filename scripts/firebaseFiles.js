// Xcode and Gradle evaluate the configuration without the Expo CLI, which would load `.env`.
require('./environment');

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

// Crashlytics is built in only when both Firebase configuration files are given.
const hasCrashlytics = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);

module.exports = { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST, hasCrashlytics };
