import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import viewerAsset from '../../assets/generated/documentViewer.html';

// The object that react-native-webview injects.
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') };</script>";

// Loaded at start, so that it is there offline, as it is on a phone.
const htmlPromise = fetch(Asset.fromModule(viewerAsset).uri)
  .then((response) => response.text())
  .then((html) => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`));

/** Hosts the real viewer page in an iframe. */
export function BrowserDocumentViewer({ ref, onMessage }) {
  const frameRef = useRef(null);
  const [html, setHtml] = useState(null);

  useImperativeHandle(ref, () => ({
    postMessage: (json) => frameRef.current.contentWindow.postMessage(json, '*'),
  }));

  useEffect(() => {
    htmlPromise.then(setHtml);
  }, []);

  useEffect(() => {
    function forwardMessage({ source, data }) {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    html && <iframe ref={frameRef} title="Document" srcDoc={html} style={{ flex: 1, border: 0 }} />
  );
}
