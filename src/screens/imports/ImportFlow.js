import { usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportResultScreen } from './ImportResultScreen';
import { ImportScreen } from './ImportScreen';
import { BYTES_PER_MIB } from '../../constants/documentTypes';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { importStrings } from '../../i18n/imports';

const MAX_FILE_BYTES = 5 * BYTES_PER_MIB;

/** The steps share one route, which keeps the file and setup codes out of the navigation state. */
export function ImportFlow({ route }) {
  const { filePicker } = useServices().adapters;
  const { showError } = useFeedback();
  const [kind, setKind] = useState(route.params?.kind ?? 'roster');
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);

  usePreventRemove(file !== null && result === null, () => setFile(null));

  async function chooseFile() {
    // Android's providers report CSV under many MIME types, so a filter would hide valid files.
    const pickedFile = await filePicker.pickFile().catch(showError);
    if (!pickedFile) return;

    if (pickedFile.byteCount > MAX_FILE_BYTES) showError(importStrings.fileTooLarge);
    else setFile({ ...pickedFile, id: randomUUID() });
  }

  if (result) return <ImportResultScreen kind={kind} result={result} />;
  if (!file) return <ImportScreen kind={kind} onChangeKind={setKind} onChooseFile={chooseFile} />;
  return (
    <ImportPreviewScreen
      key={file.id}
      kind={kind}
      file={file}
      onChooseFile={chooseFile}
      onImported={setResult}
    />
  );
}
