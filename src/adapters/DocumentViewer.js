import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import { WebView } from 'react-native-webview';

import viewerAsset from '../../assets/generated/documentViewer.html';

// The page's blob URLs need an origin. The reserved .invalid domain can never be a real site's.
const PAGE_URL = 'https://viewer.invalid/';

async function loadPageSource() {
  const { localUri } = await Asset.fromModule(viewerAsset).downloadAsync();
  return { html: await new File(localUri).text(), baseUrl: PAGE_URL };
}

/**
 * Hosts the page that scripts/generateViewer.js builds, and lets it navigate nowhere.
 *
 * @param {object} props
 * @param {import('react').Ref<{ postMessage(json: string): void }>} props.ref
 * @param {(json: string) => void} props.onMessage
 * @param {() => void} props.onCrash The page did not load, or the system ended its process.
 */
export function DocumentViewer({ ref, onMessage, onCrash }) {
  const [source, setSource] = useState(null);
  const reportCrash = useEffectEvent(onCrash);

  useEffect(() => {
    loadPageSource().then(setSource, () => reportCrash());
  }, []);

  if (!source) return null;

  return (
    <WebView
      ref={ref}
      source={source}
      // An address outside the whitelist would open in the browser and skip the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The page zooms by itself, and applies the phone's text size.
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onCrash}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
