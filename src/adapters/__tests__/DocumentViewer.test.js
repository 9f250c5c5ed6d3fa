import { render, waitFor } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { DocumentViewer } from '../DocumentViewer';

const mockDownloadAsset = jest.fn(async () => ({ localUri: 'file:///viewer.html' }));

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `contents of ${uri}` })),
}));

const onMessage = jest.fn();
const onCrash = jest.fn();

beforeEach(() => jest.clearAllMocks());

/** Returns the props of the WebView. */
async function renderViewer() {
  render(<DocumentViewer onMessage={onMessage} onCrash={onCrash} />);
  await waitFor(() => expect(WebView).toHaveBeenCalled());
  return WebView.mock.lastCall[0];
}

test('loads the bundled page as an HTML string', async () => {
  const { source } = await renderViewer();

  expect(source.html).toBe('contents of file:///viewer.html');
});

test('allows navigation to its own page only', async () => {
  const { source, onShouldStartLoadWithRequest } = await renderViewer();

  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
});

test('forwards the messages of the page', async () => {
  const props = await renderViewer();

  props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a crash',
  async (eventName) => {
    const props = await renderViewer();

    props[eventName]();

    expect(onCrash).toHaveBeenCalled();
  },
);

test('reports an unreadable asset as a crash', async () => {
  mockDownloadAsset.mockRejectedValueOnce(new Error('no space left on device'));

  render(<DocumentViewer onMessage={onMessage} onCrash={onCrash} />);

  await waitFor(() => expect(onCrash).toHaveBeenCalled());
});
