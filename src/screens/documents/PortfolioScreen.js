import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { DocumentRow } from './components/DocumentRow';
import { UploadStatus } from './components/UploadStatus';
import { useDocumentDeletion } from './hooks/useDocumentDeletion';
import { useDocumentUpload } from './hooks/useDocumentUpload';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { documentStrings } from '../../i18n/documents';
import { getPortfolioQuery, getPortfolioUploadPath } from '../../services/documentsApi';
import { getPeopleQuery } from '../../services/peopleApi';
import { formatMonth } from '../../utils/dates';

export function PortfolioScreen({ route }) {
  const { user } = useSession();
  const ownerId = route.params?.userId ?? user.id;

  if (ownerId !== user.id) return <ManagedPortfolio key={ownerId} ownerId={ownerId} />;

  return (
    <Screen title={documentStrings.portfolio}>
      <PortfolioList
        ownerId={ownerId}
        emptyMessage={documentStrings.emptyPortfolioMessage}
        header={
          <Notice
            icon="lock-closed-outline"
            title={documentStrings.readOnlyTitle}
            message={documentStrings.readOnlyMessage}
          />
        }
      />
    </Screen>
  );
}

function ManagedPortfolio({ ownerId }) {
  const owner = useQuery(getPeopleQuery()).data?.find((person) => person.id === ownerId);
  const upload = useDocumentUpload(getPortfolioUploadPath(ownerId));
  const confirmDeletion = useDocumentDeletion();

  return (
    <Screen
      title={documentStrings.portfolio}
      eyebrow={owner?.displayName}
      toolbar={(upload.isUploading || upload.error) && <UploadStatus upload={upload} />}
      footer={
        <>
          <Footnote>{documentStrings.uploadHint}</Footnote>
          <Button
            icon="add"
            label={documentStrings.addDocument}
            isBusy={upload.isUploading}
            onPress={upload.pickFile}
          />
        </>
      }
    >
      <PortfolioList
        ownerId={ownerId}
        emptyMessage={documentStrings.emptyManagedPortfolioMessage}
        onRemove={confirmDeletion}
      />
    </Screen>
  );
}

function PortfolioList({ ownerId, header, emptyMessage, onRemove }) {
  const query = useInfiniteQuery(getPortfolioQuery(ownerId));

  return (
    <QueryList
      query={query}
      header={query.data?.length > 0 && header}
      hasMinorSections
      getSectionTitle={(document) => formatMonth(document.createdAt)}
      renderItem={(document) => <DocumentRow document={document} onRemove={onRemove} />}
      empty={{
        icon: 'folder-open-outline',
        title: documentStrings.emptyPortfolioTitle,
        message: emptyMessage,
      }}
    />
  );
}
