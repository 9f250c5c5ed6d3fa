import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { DateField } from '../../components/DateFields';
import { DueDateField, getDefaultDueDate } from '../../components/DueDateField';
import { ListRow } from '../../components/ListRow';
import { PeopleField } from '../../components/PeopleField';
import { PickerField } from '../../components/PickerField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useServerMutation } from '../../hooks/useServerMutation';
import { assignmentStrings } from '../../i18n/assignments';
import { reviewStrings, rotationAssignmentStrings } from '../../i18n/evaluations';
import { assignEvaluations } from '../../services/evaluationsApi';
import { getTemplatesQuery } from '../../services/templatesApi';
import { getDueInstant } from '../../utils/dates';
import { TemplateField } from '../templates/components/TemplateField';

const ASSIGNABLE_KINDS = ['evaluation', 'focused', 'self', 'cme'];
const NO_SUBJECT_OPTION = {
  value: 'none',
  label: reviewStrings.noSubject,
  description: reviewStrings.noSubjectHint,
  icon: 'business-outline',
};

export function AssignEvaluationsScreen({ navigation, route }) {
  const templates = useQuery(getTemplatesQuery()).data ?? [];
  const members = usePeopleOptions();

  const form = useForm({
    defaultValues: {
      templateId: route.params?.templateId ?? null,
      subjectId: route.params?.subjectId ?? null,
      evaluatorIds: [],
      dueAt: getDefaultDueDate(),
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

  const assignMutation = useServerMutation({
    sendRequest: assignEvaluations,
    resources: [RESOURCES.evaluations],
    form,
    successMessage: (_response, { evaluatorIds }) =>
      reviewStrings.formatAssigned(evaluatorIds.length),
    onSuccess: () => leaveScreen(),
  });

  // The subject may have been chosen as an evaluator first, with a whole group for example.
  const omitSubject = (ids) => ids.filter((id) => id !== personSubjectId);

  function submitForm(values) {
    assignMutation.mutate({
      ...values,
      evaluatorIds: omitSubject(values.evaluatorIds),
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
          label={assignmentStrings.assign}
          isBusy={assignMutation.isPending}
          onPress={form.handleSubmit(submitForm)}
        />
      }
    >
      <ScrollBody gap="lg">
        <RowGroup>
          <ListRow
            icon="repeat-outline"
            tone="accent"
            title={rotationAssignmentStrings.title}
            subtitle={rotationAssignmentStrings.hint}
            onPress={() => navigation.replace(ROUTE_NAMES.assignByRotation)}
          />
        </RowGroup>
        <TemplateField
          control={control}
          kinds={ASSIGNABLE_KINDS}
          label={reviewStrings.form}
          requiredMessage={reviewStrings.formRequired}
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
          rules={{
            validate: (ids) => omitSubject(ids).length > 0 || assignmentStrings.assigneesRequired,
          }}
          component={PeopleField}
          label={isSelfAssessment ? assignmentStrings.assignees : reviewStrings.evaluators}
          isMultiple
          includesInstitution={!isSelfAssessment}
          excludedId={personSubjectId}
        />
        <DueDateField control={control} />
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
