// The developer's `.env` must not reach the configuration under test.
jest.mock('../scripts/environment', () => ({}));

const FIREBASE_VARIABLES = {
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
};

function loadConfig(configPath, variables) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  let config;
  jest.isolateModules(() => {
    config = jest.requireActual(configPath);
  });
  return config;
}

function buildAppConfig(apiBaseUrl) {
  return loadConfig('../app.config', { PRECEPTA_API_BASE_URL: apiBaseUrl })({ config: {} });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://localhost:8080', 'api.example.org'])(
  'refuses to configure a build with the API address %p',
  (address) => {
    expect(() => buildAppConfig(address)).toThrow('PRECEPTA_API_BASE_URL');
  },
);

test('builds in the API address, without a trailing slash', () => {
  const config = buildAppConfig('https://api.example.org/');

  expect(config.extra.apiBaseUrl).toBe('https://api.example.org');
});

test('leaves Firebase’s native code out of a build without its configuration files', () => {
  const { dependencies } = loadConfig('../react-native.config', {});

  expect(dependencies['@react-native-firebase/app'].platforms).toEqual({
    ios: null,
    android: null,
  });
});

test('links Firebase’s native code when both configuration files are given', () => {
  expect(loadConfig('../react-native.config', FIREBASE_VARIABLES).dependencies).toEqual({});
});
