import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/FieldFrame';
import { MAX_ATTACHMENT_COUNT } from '../../../constants/documentTypes';
import { documentStrings } from '../../../i18n/documents';
import { learningStrings } from '../../../i18n/learning';
import { DocumentGroup } from '../../documents/components/DocumentGroup';
import { UploadStatus } from '../../documents/components/UploadStatus';

/** `value` holds the ids of those `documents` that are attached. `upload` adds another. */
export function AttachmentsField({ value, onChange, error, documents, upload }) {
  return (
    <FieldFrame label={learningStrings.attachments} hint={documentStrings.uploadHint} error={error}>
      {value.length > 0 && (
        <DocumentGroup
          documents={documents.filter((document) => value.includes(document.id))}
          onRemove={(document) => onChange(value.filter((id) => id !== document.id))}
        />
      )}
      <UploadStatus upload={upload} />
      {!upload.isUploading && value.length < MAX_ATTACHMENT_COUNT && (
        <Button
          variant="outlined"
          icon="attach"
          label={learningStrings.addFile}
          onPress={upload.pickFile}
        />
      )}
    </FieldFrame>
  );
}
