import { DocumentRow } from './DocumentRow';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { RowGroup } from '../../../components/RowGroup';

/** The few documents of a conference or learning assignment, as one card. */
export function DocumentGroup({ documents, emptyMessage, onRemove }) {
  if (documents.length === 0) {
    return (
      <Card>
        <Row gap="md">
          <Icon name="documents-outline" color="textMuted" />
          <AppText color="textMuted">{emptyMessage}</AppText>
        </Row>
      </Card>
    );
  }

  return (
    <RowGroup>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} onRemove={onRemove} />
      ))}
    </RowGroup>
  );
}
