import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { SPACE } from '../../../constants/designTokens';
import { DOCUMENT_TYPES } from '../../../constants/documentTypes';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useServices } from '../../../hooks/useServices';
import { documentStrings } from '../../../i18n/documents';
import { formatDocumentDetails, formatDocumentTitle } from '../documentText';

/** Opens `document`, and shows whether it is on the phone. `onRemove` adds a remove button. */
export function DocumentRow({ document, onRemove }) {
  const { documentStore } = useServices();
  const isCached = useStore(documentStore, (state) => state.cachedIds.includes(document.id));
  const isBadgeBelow = useIsCompact() || Boolean(onRemove);

  const { icon, tone } = DOCUMENT_TYPES[document.mimeType];
  const title = formatDocumentTitle(document);
  const subtitle = formatDocumentDetails(document);
  const cacheStatus = isCached ? documentStrings.onThisPhone : documentStrings.notDownloaded;
  const badge = <Badge tone="success" icon="checkmark" label={cacheStatus} />;

  return (
    <Row gap="xs">
      <Column fill>
        <LinkRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={subtitle}
          aria-label={[title, subtitle, cacheStatus].join(', ')}
          trailing={
            isCached ? !isBadgeBelow && badge : <Icon name="cloud-download-outline" size={22} />
          }
          routeName={ROUTE_NAMES.document}
          params={{ document }}
        >
          {isCached && isBadgeBelow && <Row style={styles.badgeRow}>{badge}</Row>}
        </LinkRow>
      </Column>
      {onRemove && (
        <IconButton
          isPlain
          icon="trash-outline"
          color="danger"
          label={documentStrings.formatRemove(title)}
          onPress={() => onRemove(document)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badgeRow: { marginTop: SPACE.xs },
});
