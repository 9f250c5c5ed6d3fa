import { useWatch } from 'react-hook-form';

import { ControlledField } from '../../../components/ControlledField';
import { DateField } from '../../../components/DateFields';
import { SwitchField } from '../../../components/SwitchField';
import { programConferenceStrings } from '../../../i18n/conferences';
import { formatApiDate } from '../../../utils/dates';

/** Makes a new conference the first of a weekly series. */
export function RepeatFields({ control }) {
  const [isRepeating, times] = useWatch({ control, name: ['isRepeating', 'times'] });

  return (
    <>
      <SwitchField
        control={control}
        name="isRepeating"
        label={programConferenceStrings.repeat}
        hint={programConferenceStrings.repeatHint}
      />
      {isRepeating && (
        <ControlledField
          control={control}
          name="repeatUntil"
          rules={{ required: programConferenceStrings.repeatUntilRequired }}
          component={DateField}
          label={programConferenceStrings.repeatUntil}
          minDate={formatApiDate(times.start)}
        />
      )}
    </>
  );
}

/** Extends an edit to the later conferences of the series. */
export function FollowingWeeksField({ control }) {
  return (
    <SwitchField
      control={control}
      name="includesFollowing"
      label={programConferenceStrings.editFollowing}
      hint={programConferenceStrings.editFollowingHint}
    />
  );
}
