import { useForm, useWatch } from 'react-hook-form';

import { CmeFields } from './components/CmeFields';
import { FollowingWeeksField, RepeatFields } from './components/SeriesFields';
import { buildConferenceRequest, buildFormValues } from './conferenceForm';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchField } from '../../components/SwitchField';
import { TextField } from '../../components/TextField';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { conferenceStrings, programConferenceStrings } from '../../i18n/conferences';
import {
  CONFERENCE_RESOURCES,
  createConference,
  updateConference,
} from '../../services/conferencesApi';
import { buildNameRules } from '../../utils/formRules';
import { TIME_RANGE_RULES, TimeRangeField } from '../schedules/components/TimeRangeField';

export function ConferenceFormScreen({ navigation, route }) {
  const conference = route.params?.conference;
  const form = useForm({ defaultValues: buildFormValues(conference) });
  const { control } = form;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const offersCme = useWatch({ control, name: 'offersCme' });

  const save = useServerMutation({
    sendRequest: (apiClient, request) =>
      conference
        ? updateConference(apiClient, conference.id, request)
        : createConference(apiClient, request),
    resources: CONFERENCE_RESOURCES,
    form,
    successMessage: programConferenceStrings.saved,
    onSuccess: ({ id }) => leaveScreen(() => navigation.popTo(ROUTE_NAMES.conference, { id })),
  });

  return (
    <Screen
      isModal
      title={
        conference
          ? programConferenceStrings.editConference
          : programConferenceStrings.newConference
      }
      footer={
        <Button
          label={commonStrings.save}
          isBusy={save.isPending}
          onPress={form.handleSubmit((values) => save.mutate(buildConferenceRequest(values)))}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="title"
          rules={buildNameRules(programConferenceStrings.titleRequired)}
          component={TextField}
          label={programConferenceStrings.conferenceTitle}
          placeholder={programConferenceStrings.titlePlaceholder}
        />
        <ControlledField
          control={control}
          name="location"
          rules={buildNameRules(programConferenceStrings.locationRequired)}
          component={TextField}
          icon="location-outline"
          label={conferenceStrings.location}
        />
        <ControlledField
          control={control}
          name="times"
          rules={TIME_RANGE_RULES}
          component={TimeRangeField}
        />
        {!conference && <RepeatFields control={control} />}
        <ControlledField
          control={control}
          name="topic"
          rules={buildNameRules()}
          component={TextField}
          label={programConferenceStrings.topic}
        />
        <ControlledField
          control={control}
          name="speaker"
          rules={buildNameRules()}
          component={TextField}
          icon="mic-outline"
          label={programConferenceStrings.speaker}
          autoCapitalize="words"
        />
        <SwitchField
          control={control}
          name="offersCme"
          label={programConferenceStrings.offersCme}
          hint={programConferenceStrings.offersCmeHint}
        />
        {offersCme && <CmeFields control={control} />}
        {Boolean(conference?.seriesId) && <FollowingWeeksField control={control} />}
      </ScrollBody>
    </Screen>
  );
}
