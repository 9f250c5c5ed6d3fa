import { useQuery } from '@tanstack/react-query';

import { DocumentGroup } from './DocumentGroup';
import { UploadStatus } from './UploadStatus';
import { RefetchErrorBanner, hasRefetchError } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { documentStrings } from '../../../i18n/documents';
import { getHandoutUploadPath, getHandoutsQuery } from '../../../services/documentsApi';
import { useDocumentDeletion } from '../hooks/useDocumentDeletion';
import { useDocumentUpload } from '../hooks/useDocumentUpload';

/** The Handouts section of a conference. With `canManage`, the user adds and deletes them. */
export function ConferenceHandouts({ conferenceId, canManage = false }) {
  const query = useQuery(getHandoutsQuery(conferenceId));
  const upload = useDocumentUpload(getHandoutUploadPath(conferenceId));
  const confirmDeletion = useDocumentDeletion();
  const addAction = {
    label: documentStrings.addHandout,
    disabled: upload.isUploading,
    onPress: upload.pickFile,
  };

  return (
    <>
      <SectionHeader title={documentStrings.handouts} action={canManage && addAction} />
      <UploadStatus upload={upload} />
      {query.isPending && <Skeleton count={1} />}
      {hasRefetchError(query) && <RefetchErrorBanner query={query} />}
      {(query.data || query.error?.isOffline) && (
        <DocumentGroup
          documents={query.data ?? []}
          emptyMessage={query.data ? documentStrings.noHandouts : documentStrings.handoutsOffline}
          onRemove={canManage && confirmDeletion}
        />
      )}
    </>
  );
}
