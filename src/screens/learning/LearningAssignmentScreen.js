import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { LearningContent } from './components/LearningContent';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ControlledField } from '../../components/ControlledField';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../i18n/common';
import { learningStrings } from '../../i18n/learning';
import { completeLearningAssignment, getLearningAssignmentQuery } from '../../services/learningApi';
import { storeQueryData } from '../../services/queryClient';
import { formatDateTime, isPast } from '../../utils/dates';
import { buildTextRules } from '../../utils/formRules';

export function LearningAssignmentScreen({ route }) {
  // A notification can replace the open assignment, whose note must not carry over.
  return <LearningAssignment key={route.params.id} id={route.params.id} />;
}

function LearningAssignment({ id }) {
  const { queryClient } = useServices();
  const isOffline = useIsOffline();
  const query = useQuery(getLearningAssignmentQuery(id));
  const isOpen = query.data?.status === 'assigned';

  const form = useForm({ defaultValues: { note: '' } });
  const leaveScreen = useLeaveGuard(form.formState.isDirty && isOpen);
  const completeMutation = useServerMutation({
    sendRequest: (apiClient, request) => completeLearningAssignment(apiClient, id, request),
    resources: [RESOURCES.learningAssignments],
    form,
    successMessage: learningStrings.markedComplete,
    onSuccess(assignment) {
      storeQueryData(queryClient, getLearningAssignmentQuery(id), assignment);
      leaveScreen();
    },
  });

  const footer = (
    <>
      {isOffline && <Footnote>{learningStrings.completionNeedsConnection}</Footnote>}
      <Button
        icon="checkmark"
        label={learningStrings.markComplete}
        isBusy={completeMutation.isPending}
        onPress={form.handleSubmit((values) => completeMutation.mutate(values))}
      />
    </>
  );

  return (
    <Screen title={learningStrings.assignmentTitle} footer={isOpen && footer}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton shape="cards" count={2} />}>
          {(assignment) =>
            isOpen ? (
              <OpenAssignment assignment={assignment} control={form.control} />
            ) : (
              <CompletedAssignment assignment={assignment} />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function OpenAssignment({ assignment, control }) {
  const badge = isPast(assignment.dueAt) ? (
    <Badge tone="danger" label={commonStrings.overdue} />
  ) : (
    <Badge tone="accent" label={learningStrings.toDo} />
  );

  return (
    <>
      <LearningContent material={assignment} badge={badge} />
      <ControlledField
        control={control}
        name="note"
        rules={buildTextRules()}
        component={TextField}
        label={learningStrings.noteLabel}
        hint={learningStrings.noteHint}
        multiline
      />
    </>
  );
}

function CompletedAssignment({ assignment }) {
  return (
    <>
      <Notice
        tone="success"
        icon="lock-closed"
        title={learningStrings.formatCompleted(formatDateTime(assignment.completedAt))}
        message={learningStrings.completedMessage}
      />
      <LearningContent material={assignment} />
      {Boolean(assignment.note) && (
        <>
          <SectionHeader title={learningStrings.ownNote} />
          <Card>
            <AppText selectable>{assignment.note}</AppText>
          </Card>
        </>
      )}
    </>
  );
}
