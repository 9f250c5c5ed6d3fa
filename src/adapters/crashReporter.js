import Constants from 'expo-constants';

/**
 * @typedef {object} CrashReporter
 * @property {(userId: string | null) => void} setUserId
 * @property {(error: Error) => void} recordError Its message must hold nothing that a user entered.
 */

const DISABLED_REPORTER = { setUserId() {}, recordError() {} };

/**
 * Starts Crashlytics, which from then on reports uncaught errors by itself. In a build without
 * Firebase configuration files, reports are dropped.
 *
 * @returns {CrashReporter}
 */
export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasCrashlytics) return DISABLED_REPORTER;

  // Required and not imported, because the module throws when it loads in such a build.
  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  return {
    setUserId(userId) {
      // A failure only leaves later reports without the id.
      setUserId(crashlytics, userId ?? '').catch(() => {});
    },
    recordError: (error) => recordError(crashlytics, error),
  };
}
