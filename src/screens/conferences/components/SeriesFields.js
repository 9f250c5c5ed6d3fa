import { useWatch } from 'react-hook-form';

import { ControlledField } from '../../../components/ControlledField';
import { DateField } from '../../../components/DateFields';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { programConferenceStrings } from '../../../i18n/conferences';

/** Makes a new conference the first of a weekly series. */
export function RepeatFields({ control }) {
  const isRepeating = useWatch({ control, name: 'isRepeating' });

  return (
    <>
      <RowGroup>
        <ControlledField
          control={control}
          name="isRepeating"
          component={SwitchRow}
          label={programConferenceStrings.repeat}
          hint={programConferenceStrings.repeatHint}
        />
      </RowGroup>
      {isRepeating && (
        <ControlledField
          control={control}
          name="repeatUntil"
          rules={{ required: programConferenceStrings.repeatUntilRequired }}
          component={DateField}
          label={programConferenceStrings.repeatUntil}
        />
      )}
    </>
  );
}

/** Extends an edit to the later conferences of the series. */
export function FollowingWeeksField({ control }) {
  return (
    <RowGroup>
      <ControlledField
        control={control}
        name="includesFollowing"
        component={SwitchRow}
        label={programConferenceStrings.editFollowing}
        hint={programConferenceStrings.editFollowingHint}
      />
    </RowGroup>
  );
}
