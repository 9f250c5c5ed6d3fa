import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { DUE_DAY_OFFSETS, DateChips, DateField } from '../../components/DateFields';
import { PeopleField } from '../../components/PeopleField';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RESOURCES } from '../../constants/resources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useServerMutation } from '../../hooks/useServerMutation';
import { evaluationStrings, reviewStrings } from '../../i18n/evaluations';
import { taskStrings } from '../../i18n/tasks';
import { assignEvaluations } from '../../services/evaluationsApi';
import { getTemplatesQuery } from '../../services/templatesApi';
import { formatApiDate, getDueInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const NO_SUBJECT_OPTION = {
  value: 'none',
  label: reviewStrings.noSubject,
  description: reviewStrings.noSubjectHint,
  icon: 'business-outline',
};

function buildTemplateOption({ id, name, kind, questions, isAnonymous }) {
  const description = joinDetails(
    evaluationStrings.kinds[kind],
    taskStrings.formatQuestionCount(questions.length),
    isAnonymous && evaluationStrings.anonymous,
  );
  return { value: id, label: name, description, icon: 'document-text-outline' };
}

export function AssignEvaluationsScreen() {
  const templatesQuery = useQuery(getTemplatesQuery());
  const templates = (templatesQuery.data ?? []).filter((template) => template.kind !== 'quiz');
  const members = usePeopleOptions();

  const form = useForm({
    defaultValues: {
      templateId: null,
      subjectId: null,
      evaluatorIds: [],
      dueAt: formatApiDate(dayjs().add(DUE_DAY_OFFSETS[0], 'day')),
      observedOn: null,
    },
  });
  const { control } = form;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const [templateId, subjectId] = useWatch({ control, name: ['templateId', 'subjectId'] });
  const isSelfAssessment =
    templates.find((template) => template.id === templateId)?.kind === 'self';
  const personSubjectId =
    isSelfAssessment || subjectId === NO_SUBJECT_OPTION.value ? null : subjectId;

  const assign = useServerMutation({
    sendRequest: assignEvaluations,
    resources: [RESOURCES.evaluations],
    form,
    successMessage: (_response, { evaluatorIds }) =>
      reviewStrings.formatAssigned(evaluatorIds.length),
    onSuccess: () => leaveScreen(),
  });

  function submitForm(values) {
    const evaluatorIds = values.evaluatorIds.filter((id) => id !== personSubjectId);
    assign.mutate({
      ...values,
      evaluatorIds,
      subjectId: personSubjectId,
      dueAt: getDueInstant(values.dueAt),
    });
  }

  return (
    <Screen
      isModal
      title={reviewStrings.assignTitle}
      footer={
        <Button
          label={reviewStrings.assign}
          isBusy={assign.isPending}
          onPress={form.handleSubmit(submitForm)}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="templateId"
          rules={{ required: reviewStrings.formRequired }}
          component={PickerField}
          label={reviewStrings.form}
          icon="document-text-outline"
          query={templatesQuery}
          options={templates.map(buildTemplateOption)}
          emptyMessage={reviewStrings.noForms}
        />
        {!isSelfAssessment && (
          <ControlledField
            control={control}
            name="subjectId"
            rules={{ required: reviewStrings.subjectRequired }}
            component={PickerField}
            label={reviewStrings.subject}
            hint={reviewStrings.subjectHint}
            icon="person-outline"
            query={members.query}
            options={[NO_SUBJECT_OPTION, ...members.options]}
          />
        )}
        <ControlledField
          control={control}
          name="evaluatorIds"
          rules={{ required: reviewStrings.evaluatorsRequired }}
          component={PeopleField}
          label={reviewStrings.evaluators}
          isMultiple
          includesInstitution={!isSelfAssessment}
          excludedId={personSubjectId}
        />
        <ControlledField
          control={control}
          name="dueAt"
          component={DateChips}
          label={reviewStrings.dueDate}
          dayOffsets={DUE_DAY_OFFSETS}
        />
        <ControlledField
          control={control}
          name="observedOn"
          component={DateField}
          label={reviewStrings.observedOn}
          placeholder={reviewStrings.observedOnPlaceholder}
          hint={reviewStrings.observedOnHint}
        />
      </ScrollBody>
    </Screen>
  );
}
