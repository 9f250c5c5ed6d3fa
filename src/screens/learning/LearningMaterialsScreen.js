import { useInfiniteQuery } from '@tanstack/react-query';

import { CompletionBar } from './components/LearningProgress';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { learningStrings } from '../../i18n/learning';
import { getLearningMaterialsQuery } from '../../services/learningApi';
import { formatDate, isPast } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { SendReminderButton } from '../notifications/components/SendReminderButton';

export function LearningMaterialsScreen({ navigation }) {
  const query = useInfiniteQuery(getLearningMaterialsQuery());
  const hasOutstandingMaterial = query.data?.some(
    (material) => material.completedCount < material.assignedCount,
  );

  return (
    <Screen
      title={learningStrings.materialsTitle}
      footer={
        <Button
          icon="add"
          label={learningStrings.newAssignment}
          onPress={() => navigation.navigate(ROUTE_NAMES.learningMaterialForm)}
        />
      }
    >
      <QueryList
        query={query}
        header={
          hasOutstandingMaterial && (
            <SendReminderButton type="learning" variant="outlined" isSmall />
          )
        }
        getSectionTitle={(material) =>
          isPast(material.dueAt) ? learningStrings.past : learningStrings.upcoming
        }
        renderItem={(material) => <MaterialRow material={material} />}
        empty={{
          icon: 'book-outline',
          title: learningStrings.emptyTitle,
          message: learningStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}

function MaterialRow({ material: { id, title, dueAt, assignedCount, completedCount } }) {
  const unfinishedCount = assignedCount - completedCount;
  const isOverdue = unfinishedCount > 0 && isPast(dueAt);

  return (
    <LinkRow
      icon={unfinishedCount === 0 ? 'checkmark-done' : 'book-outline'}
      tone={isOverdue ? 'danger' : 'success'}
      title={title}
      routeName={ROUTE_NAMES.learningMaterial}
      params={{ id }}
    >
      <Column gap="xs">
        <AppText variant="caption" color={isOverdue ? 'danger' : 'textMuted'}>
          {joinDetails(
            learningStrings.formatDue(formatDate(dueAt)),
            isOverdue && learningStrings.formatOverdueCount(unfinishedCount),
          )}
        </AppText>
        <CompletionBar completedCount={completedCount} assignedCount={assignedCount} />
      </Column>
    </LinkRow>
  );
}
