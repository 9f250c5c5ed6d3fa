import { Buffer } from 'node:buffer';

import { create as createAxios } from 'axios';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Text } from 'react-native';

const downloadClient = createAxios({ responseType: 'arraybuffer', proxy: false });

/** `files` maps each name to its bytes. */
function createMemoryFileStore() {
  const files = new Map();

  return {
    files,
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, byteCount: bytes.length })),
    async downloadFile(name, { url, headers, signal }) {
      const { data } = await downloadClient.get(url, { headers, signal });
      files.set(name, data);
      return data.length;
    },
    async renameFile(name, newName) {
      files.set(newName, files.get(name));
      files.delete(name);
    },
    removeFile: async (name) => files.delete(name),
    readBase64: async (name) => files.get(name).toString('base64'),
    getUri: async (name) => `file:///documents/${name}`,
  };
}

function buildOpenReply(mimeType, content) {
  if (mimeType !== 'application/pdf') return { type: 'loaded' };

  const pageCount = Number(content.match(/\/Count (\d+)/)?.[1]);
  return pageCount ? { type: 'loaded', pageCount } : { type: 'failed', reason: 'corrupt' };
}

/** Speaks the viewer page's protocol, and shows the received bytes as text. */
function FakeDocumentViewer({ ref, onMessage }) {
  const chunksRef = useRef([]);
  const [content, setContent] = useState('');
  const sendMessage = (message) => onMessage(JSON.stringify(message));

  function postMessage(json) {
    const { type, base64, mimeType, pageNumber } = JSON.parse(json);
    if (type === 'chunk') chunksRef.current.push(Buffer.from(base64, 'base64'));
    if (type === 'goToPage') sendMessage({ type: 'pageChanged', pageNumber });
    if (type === 'open') {
      const receivedContent = Buffer.concat(chunksRef.current).toString();
      setContent(receivedContent);
      sendMessage(buildOpenReply(mimeType, receivedContent));
    }
  }

  useImperativeHandle(ref, () => ({ postMessage }));
  const sendReady = useEffectEvent(() => sendMessage({ type: 'ready' }));
  useEffect(() => {
    sendReady();
  }, []);

  return <Text testID="document-content">{content}</Text>;
}

export function createDocumentAdapters() {
  return { fileStore: createMemoryFileStore(), DocumentViewer: FakeDocumentViewer };
}
