import { Linking } from 'react-native';

import { LearningTitleCard } from './LearningTitleCard';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFeedback } from '../../../hooks/useFeedback';
import { learningStrings } from '../../../i18n/learning';
import { DocumentGroup } from '../../documents/components/DocumentGroup';
import { extractLinks } from '../extractLinks';

/** What the learner reads: the instructions, their links and the attachments. */
export function LearningContent({ material, badge }) {
  const { showError } = useFeedback();
  const links = extractLinks(material.body);

  return (
    <>
      <LearningTitleCard material={material} badge={badge}>
        <AppText selectable>{material.body}</AppText>
      </LearningTitleCard>

      {material.attachments.length > 0 && (
        <>
          <SectionHeader title={learningStrings.attachments} />
          <DocumentGroup documents={material.attachments} />
        </>
      )}

      {links.length > 0 && (
        <>
          <SectionHeader title={learningStrings.links} />
          <RowGroup>
            {links.map(({ url, host, path }) => (
              <ListRow
                key={url}
                role="link"
                icon="link-outline"
                tone="info"
                title={host}
                subtitle={path}
                trailing={<Icon name="open-outline" />}
                onPress={() =>
                  Linking.openURL(url).catch(() => showError(learningStrings.linkFailed))
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
