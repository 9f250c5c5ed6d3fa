import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { RotationSheet } from './RotationSheet';
import { Button } from '../../../components/Button';
import { ControlledField } from '../../../components/ControlledField';
import { DateField } from '../../../components/DateFields';
import { Column, Grid, Row } from '../../../components/Layout';
import { PickerField } from '../../../components/PickerField';
import { programScheduleStrings, rotationStrings, scheduleStrings } from '../../../i18n/schedules';
import { getRotationsQuery } from '../../../services/schedulesApi';

function validateEndDate(endDate, { startDate }) {
  return endDate >= startDate || programScheduleStrings.lastDayTooEarly;
}

/** The fields of the schedule entry form that only a rotation has. */
export function RotationFields({ form: { control, setValue } }) {
  const rotationsQuery = useQuery(getRotationsQuery());
  const [isCreating, setIsCreating] = useState(false);
  const firstDate = useWatch({ control, name: 'startDate' });
  const options = (rotationsQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <Column gap="none">
        <ControlledField
          control={control}
          name="rotationId"
          rules={{ required: programScheduleStrings.rotationRequired }}
          component={PickerField}
          label={scheduleStrings.kinds.rotation}
          icon="sync-outline"
          query={rotationsQuery}
          options={options}
          emptyMessage={programScheduleStrings.noRotations}
        />
        <Row>
          <Button
            variant="text"
            icon="add"
            label={rotationStrings.newRotation}
            onPress={() => setIsCreating(true)}
          />
        </Row>
      </Column>
      <Grid columnCount={2} gap="md">
        <ControlledField
          control={control}
          name="startDate"
          component={DateField}
          icon={null}
          label={programScheduleStrings.firstDay}
        />
        <ControlledField
          control={control}
          name="endDate"
          rules={{ validate: validateEndDate }}
          component={DateField}
          icon={null}
          label={programScheduleStrings.lastDay}
          minDate={firstDate}
        />
      </Grid>
      {isCreating && (
        <RotationSheet
          onSaved={({ id }) =>
            setValue('rotationId', id, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
