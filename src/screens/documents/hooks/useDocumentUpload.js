import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DOCUMENT_TYPES, MAX_DOCUMENT_BYTES } from '../../../constants/documentTypes';
import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { documentStrings } from '../../../i18n/documents';
import { uploadDocument } from '../../../services/documentsApi';

/**
 * Picks a file and uploads it to `path`; `UploadStatus` renders the result. The upload continues
 * when the user leaves the screen.
 */
export function useDocumentUpload(path, onUploaded) {
  const navigation = useNavigation();
  const { filePicker } = useServices().adapters;
  const { showError } = useFeedback();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  const mutation = useServerMutation({
    sendRequest: (apiClient, { file, signal }) =>
      uploadDocument(apiClient, path, file, { signal, onProgress: setProgress }),
    resources: [RESOURCES.documents],
    successMessage: (document) => documentStrings.formatUploaded(document.name),
    onSuccess: onUploaded,
    isErrorShownInline: true,
  });

  function startUpload(file) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);

    mutation.mutateAsync({ file, signal }).catch(() => {
      const isInlineErrorHidden = !signal.aborted && !navigation.isFocused();
      if (isInlineErrorHidden) showError(documentStrings.formatUploadFailed(file.name));
    });
  }

  async function pickFile() {
    const mimeTypes = Object.keys(DOCUMENT_TYPES);
    const file = await filePicker.pickFile({ mimeTypes }).catch(showError);
    if (!file) return;

    if (file.byteCount > MAX_DOCUMENT_BYTES) showError(documentStrings.tooLarge);
    else startUpload(file);
  }

  function cancelUpload() {
    abortControllerRef.current.abort();
    mutation.reset();
  }

  return {
    fileName: mutation.variables?.file.name,
    progress,
    isUploading: mutation.isPending,
    error: mutation.error,
    pickFile,
    retryUpload: () => startUpload(mutation.variables.file),
    cancelUpload,
  };
}
