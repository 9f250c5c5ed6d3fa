import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { TemplateRows } from './components/TemplateRows';
import { buildNewEvaluation, findTemplateForTopic } from './newEvaluation';
import { ControlledField } from '../../components/ControlledField';
import { DateChips } from '../../components/DateFields';
import { PeopleField } from '../../components/PeopleField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useSession } from '../../hooks/useSession';
import { feedbackStrings } from '../../i18n/feedback';
import { getOnDemandTemplatesQuery } from '../../services/feedbackApi';
import { getPeopleQuery } from '../../services/peopleApi';
import { formatApiDate } from '../../utils/dates';

export function StartFeedbackScreen({ navigation, route }) {
  const { subjectId = null, topic, observedOn = formatApiDate() } = route.params ?? {};
  const { user } = useSession();
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: { subjectId, observedOn },
  });
  const chosenSubjectId = useWatch({ control, name: 'subjectId' });

  const peopleQuery = useQuery(getPeopleQuery());
  const findPerson = (id) => peopleQuery.data?.find((person) => person.id === id);
  const subject = findPerson(chosenSubjectId);
  const templatesQuery = useQuery(getOnDemandTemplatesQuery((subject ?? user).programId));
  const topicTemplate = subject && topic && findTemplateForTopic(templatesQuery.data ?? [], topic);
  const hasTopicTemplate = Boolean(topicTemplate);

  function openForm(template) {
    const newEvaluation = buildNewEvaluation({
      template,
      evaluator: user,
      subject,
      topic,
      observedOn: getValues('observedOn'),
    });
    navigation.replace(ROUTE_NAMES.evaluation, { id: newEvaluation.id, newEvaluation });
  }

  const openTopicForm = useEffectEvent(() => openForm(topicTemplate));
  useEffect(() => {
    if (hasTopicTemplate) openTopicForm();
  }, [hasTopicTemplate]);

  return (
    <Screen isModal title={feedbackStrings.giveTitle}>
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="subjectId"
          rules={{ validate: (id) => Boolean(findPerson(id)) || feedbackStrings.traineeRequired }}
          component={PeopleField}
          label={feedbackStrings.trainee}
          personRole={USER_ROLES.trainee}
          includesInstitution
        />
        <ControlledField
          control={control}
          name="observedOn"
          component={DateChips}
          label={feedbackStrings.observedOn}
          maxDate={formatApiDate()}
        />
        <TemplateRows
          label={topic ? feedbackStrings.formatFormsFor(topic) : feedbackStrings.chooseForm}
          // The forms depend on the trainee's program, so they wait for the people.
          query={peopleQuery.data ? templatesQuery : peopleQuery}
          onChange={(template) => handleSubmit(() => openForm(template))()}
        />
      </ScrollBody>
    </Screen>
  );
}
