import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { ChipGroup } from '../../../components/ChipGroup';
import { ControlledField } from '../../../components/ControlledField';
import { DateField } from '../../../components/DateFields';
import { Grid } from '../../../components/Layout';
import { PickerField } from '../../../components/PickerField';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { rotationAssignmentStrings as strings } from '../../../i18n/evaluations';
import { getRotationBlocksQuery } from '../../../services/evaluationsApi';
import { getRotationsQuery } from '../../../services/schedulesApi';
import { formatDateRange } from '../../../utils/dates';

const DATE_SEPARATOR = '/';

function buildBlockOption({ startDate, endDate }) {
  return {
    value: startDate + DATE_SEPARATOR + endDate,
    label: formatDateRange(startDate, endDate),
  };
}

/** The form's `rotationId`, `startDate` and `endDate`. A scheduled block sets both dates. */
export function RotationBlockFields({ form: { control, setValue }, emptyAction }) {
  const [rotationId, startDate, endDate] = useWatch({
    control,
    name: ['rotationId', 'startDate', 'endDate'],
  });
  const isCompact = useIsCompact();
  const rotationsQuery = useQuery(getRotationsQuery());
  const blocks =
    useQuery({ ...getRotationBlocksQuery(rotationId), enabled: Boolean(rotationId) }).data ?? [];

  function chooseBlock(value) {
    const [blockStart, blockEnd] = value.split(DATE_SEPARATOR);
    setValue('startDate', blockStart, { shouldValidate: true });
    setValue('endDate', blockEnd, { shouldValidate: true });
  }

  return (
    <>
      <ControlledField
        control={control}
        name="rotationId"
        rules={{ required: strings.rotationRequired }}
        component={PickerField}
        label={strings.rotation}
        icon="repeat-outline"
        query={rotationsQuery}
        options={(rotationsQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        emptyMessage={strings.noRotations}
        emptyAction={emptyAction}
      />
      {blocks.length > 0 && (
        <ChipGroup
          label={strings.blocks}
          options={blocks.map(buildBlockOption)}
          value={startDate + DATE_SEPARATOR + endDate}
          onChange={chooseBlock}
        />
      )}
      <Grid columnCount={isCompact ? 1 : 2} gap="md">
        <ControlledField
          control={control}
          name="startDate"
          rules={{ required: strings.dateRequired }}
          component={DateField}
          label={strings.startDate}
        />
        <ControlledField
          control={control}
          name="endDate"
          rules={{
            required: strings.dateRequired,
            validate: (date, values) => !(date < values.startDate) || strings.datesReversed,
          }}
          component={DateField}
          label={strings.endDate}
          minDate={startDate ?? undefined}
        />
      </Grid>
    </>
  );
}
