import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { TemplateRows } from './components/TemplateRows';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ControlledField } from '../../components/ControlledField';
import { DateChips } from '../../components/DateFields';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { PeopleField } from '../../components/PeopleField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSession } from '../../hooks/useSession';
import { feedbackStrings } from '../../i18n/feedback';
import {
  getFeedbackContactsQuery,
  getOnDemandTemplatesQuery,
  requestFeedback,
} from '../../services/feedbackApi';
import { formatApiDate } from '../../utils/dates';

export function RequestFeedbackScreen({ navigation }) {
  const { user } = useSession();
  const templatesQuery = useQuery(getOnDemandTemplatesQuery(user.programId));
  const form = useForm({
    defaultValues: { evaluatorId: null, template: null, observedOn: formatApiDate() },
  });
  const { control } = form;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const sendMutation = useIdempotentMutation({
    sendRequest: requestFeedback,
    resources: [RESOURCES.evaluations, RESOURCES.templates],
    form,
    successMessage: ({ evaluatorName }) => feedbackStrings.formatRequestSent(evaluatorName),
    onSuccess: () => leaveScreen(() => navigation.popTo(ROUTE_NAMES.feedbackRequests)),
  });

  function submitForm({ evaluatorId, template, observedOn }) {
    sendMutation.mutate({ evaluatorId, templateId: template.id, observedOn });
  }

  return (
    <Screen
      isModal
      title={feedbackStrings.requestTitle}
      footer={
        <>
          <Footnote>{feedbackStrings.dueHint}</Footnote>
          <Button
            label={feedbackStrings.sendRequest}
            isBusy={sendMutation.isPending}
            onPress={form.handleSubmit(submitForm)}
          />
        </>
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="evaluatorId"
          rules={{ required: feedbackStrings.evaluatorRequired }}
          component={EvaluatorField}
        />
        <ControlledField
          control={control}
          name="template"
          rules={{ required: feedbackStrings.formRequired }}
          component={TemplateRows}
          label={feedbackStrings.form}
          query={templatesQuery}
        />
        <ControlledField
          control={control}
          name="observedOn"
          component={DateChips}
          label={feedbackStrings.observedOn}
          maxDate={formatApiDate()}
        />
      </ScrollBody>
    </Screen>
  );
}

function EvaluatorField({ value, onChange, error }) {
  const { user } = useSession();
  const contacts = useQuery(getFeedbackContactsQuery()).data ?? [];

  return (
    <Column gap="sm">
      <PeopleField
        label={feedbackStrings.evaluator}
        includesInstitution
        excludedId={user.id}
        value={value}
        onChange={onChange}
        error={error}
      />
      {contacts.length > 0 && (
        <ChipGroup
          options={contacts.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
