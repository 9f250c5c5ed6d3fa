import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { DueDateField, getDefaultDueDate } from '../../components/DueDateField';
import { PeopleField } from '../../components/PeopleField';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RESOURCES } from '../../constants/resources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { quizStrings } from '../../i18n/quizzes';
import { taskStrings } from '../../i18n/tasks';
import { assignQuiz } from '../../services/quizzesApi';
import { getTemplatesQuery } from '../../services/templatesApi';
import { formatApiDate, getDueInstant } from '../../utils/dates';

function buildQuizOptions(templates) {
  return templates
    .filter((template) => template.kind === 'quiz')
    .map(({ id, name, questions }) => ({
      value: id,
      label: name,
      description: taskStrings.formatQuestionCount(questions.length),
      icon: 'help-circle-outline',
    }));
}

export function AssignQuizScreen({ route }) {
  const optionsQuery = useQuery({ ...getTemplatesQuery(), select: buildQuizOptions });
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
        <Button label={quizStrings.assign} isBusy={assignMutation.isPending} onPress={submitForm} />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="templateId"
          rules={{ required: quizStrings.quizRequired }}
          component={PickerField}
          label={quizStrings.quiz}
          icon="help-circle-outline"
          query={optionsQuery}
          options={optionsQuery.data ?? []}
          emptyMessage={quizStrings.noQuizzes}
        />
        <ControlledField
          control={control}
          name="userIds"
          rules={{ required: quizStrings.learnersRequired }}
          component={PeopleField}
          label={quizStrings.learners}
          hint={quizStrings.learnersHint}
          isMultiple
        />
        <DueDateField control={control} label={quizStrings.dueDate} minDate={formatApiDate()} />
      </ScrollBody>
    </Screen>
  );
}
