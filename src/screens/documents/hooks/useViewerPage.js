import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_VARIANTS } from '../../../constants/designTokens';
import { useDesignTokens } from '../../../hooks/useDesignTokens';
import { useServices } from '../../../hooks/useServices';

// A multiple of 4, so that each chunk is valid base64 by itself.
const CHUNK_LENGTH = 512 * 1024;

const INITIAL_STATE = {
  isReady: false,
  isLoaded: false,
  failureReason: null,
  pageNumber: 1,
  pageCount: null,
};

/**
 * The app's side of the message protocol in assets/documentViewer/viewer.js.
 * `viewerRef` refers to a `DocumentViewer`, which takes the returned handlers.
 */
export function useViewerPage(viewerRef, { name, mimeType }, fileName) {
  const { fileStore } = useServices().adapters;
  const { colors } = useDesignTokens();
  const { fontScale } = useWindowDimensions();
  const [state, setState] = useState(INITIAL_STATE);

  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));
  const sendMessage = (message) => viewerRef.current?.postMessage(JSON.stringify(message));

  const sendStyle = useEffectEvent((style) => sendMessage({ type: 'setStyle', style }));
  useEffect(() => {
    if (!state.isReady) return;
    sendStyle({
      backgroundColor: mimeType === 'text/plain' ? colors.card : colors.divider,
      color: colors.textPrimary,
      fontSize: `${TEXT_VARIANTS.input.fontSize * fontScale}px`,
    });
  }, [state.isReady, colors, fontScale, mimeType]);

  async function sendFile() {
    const base64 = await fileStore.readBase64(fileName);
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      sendMessage({ type: 'chunk', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
    }
    sendMessage({ type: 'open', name, mimeType });
  }

  function handleMessage(json) {
    const { type, pageCount, pageNumber, reason } = JSON.parse(json);
    if (type === 'ready') {
      updateState({ isReady: true });
      sendFile().catch(() => updateState({ failureReason: 'corrupt' }));
    }
    if (type === 'loaded') updateState({ isLoaded: true, pageCount });
    if (type === 'pageChanged') updateState({ pageNumber });
    if (type === 'failed') updateState({ failureReason: reason });
  }

  return {
    ...state,
    handleMessage,
    handleCrash: () => updateState({ failureReason: 'crashed' }),
    resetState: () => setState(INITIAL_STATE),
    zoomBy: (factor) => sendMessage({ type: 'zoom', factor }),
    goToPage: (pageNumber) => sendMessage({ type: 'goToPage', pageNumber }),
  };
}
