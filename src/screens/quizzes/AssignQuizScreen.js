import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { DueDateField, getDefaultDueDate } from '../../components/DueDateField';
import { PeopleField } from '../../components/PeopleField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RESOURCES } from '../../constants/resources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { assignmentStrings } from '../../i18n/assignments';
import { quizStrings } from '../../i18n/quizzes';
import { assignQuiz } from '../../services/quizzesApi';
import { formatApiDate, getDueInstant } from '../../utils/dates';
import { TemplateField } from '../templates/components/TemplateField';

const ASSIGNABLE_KINDS = ['quiz'];

export function AssignQuizScreen({ route }) {
  const form = useForm({
    defaultValues: {
      templateId: route.params?.templateId ?? null,
      userIds: [],
      dueAt: getDefaultDueDate(),
    },
  });
  const { control } = form;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const assignMutation = useServerMutation({
    sendRequest: assignQuiz,
    resources: [RESOURCES.quizzes],
    form,
    successMessage: ({ items }) => quizStrings.formatAssigned(items.length),
    onSuccess: () => leaveScreen(),
  });

  const submitForm = form.handleSubmit((values) =>
    assignMutation.mutate({ ...values, dueAt: getDueInstant(values.dueAt) }),
  );

  return (
    <Screen
      isModal
      title={quizStrings.assignTitle}
      footer={
        <Button
          label={assignmentStrings.assign}
          isBusy={assignMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody gap="lg">
        <TemplateField
          control={control}
          kinds={ASSIGNABLE_KINDS}
          label={quizStrings.quiz}
          requiredMessage={quizStrings.quizRequired}
        />
        <ControlledField
          control={control}
          name="userIds"
          rules={{ required: assignmentStrings.assigneesRequired }}
          component={PeopleField}
          label={assignmentStrings.assignees}
          hint={quizStrings.learnersHint}
          isMultiple
        />
        <DueDateField control={control} minDate={formatApiDate()} />
      </ScrollBody>
    </Screen>
  );
}
