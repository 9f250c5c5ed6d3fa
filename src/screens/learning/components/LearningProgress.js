import { StyleSheet } from 'react-native';

import { LearningTitleCard } from './LearningTitleCard';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Inset } from '../../../components/Card';
import { CompletionBar } from '../../../components/CompletionBar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryList';
import { SPACE } from '../../../constants/designTokens';
import { assignmentStrings } from '../../../i18n/assignments';
import { commonStrings } from '../../../i18n/common';
import { learningStrings } from '../../../i18n/learning';
import { formatDateTime, isPast } from '../../../utils/dates';

/** Who has finished the learning material of `query`, and who has not. */
export function LearningProgress({ query }) {
  const material = query.data;
  const { learners } = material;
  const completedCount = learners.filter((learner) => learner.completedAt).length;

  return (
    <QueryList
      query={query}
      items={learners}
      getKey={(learner) => learner.userId}
      getSectionTitle={(learner) =>
        learner.completedAt ? assignmentStrings.finished : learningStrings.notFinished
      }
      renderItem={(learner) => <LearnerRow learner={learner} dueAt={material.dueAt} />}
      header={
        <LearningTitleCard material={material}>
          <CompletionBar completedCount={completedCount} assignedCount={learners.length} />
        </LearningTitleCard>
      }
      empty={{
        icon: 'people-outline',
        title: learningStrings.noLearnersTitle,
        message: learningStrings.noLearnersMessage,
      }}
    />
  );
}

function LearnerRow({ learner: { displayName, completedAt, note }, dueAt }) {
  const overdueBadge = isPast(dueAt) && <Badge tone="danger" label={commonStrings.overdue} />;

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={completedAt && formatDateTime(completedAt)}
        trailing={
          completedAt ? <Icon name="checkmark-circle" size={22} color="success" /> : overdueBadge
        }
      />
      {Boolean(note) && (
        <Inset style={styles.note}>
          <AppText selectable>{note}</AppText>
        </Inset>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: SPACE.md },
});
