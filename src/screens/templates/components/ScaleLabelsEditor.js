import { useFieldArray, useWatch } from 'react-hook-form';

import { OptionRows } from './OptionRows';
import { Badge } from '../../../components/Badge';
import { ChipGroup } from '../../../components/ChipGroup';
import { Column } from '../../../components/Layout';
import { SCALE_PRESETS, questionEditorStrings } from '../../../i18n/templates';
import { buildOptionItems } from '../questionValues';

const PRESET_OPTIONS = Object.entries(SCALE_PRESETS).map(([value, { name }]) => ({
  value,
  label: name,
}));

function findPresetId(items) {
  const serializedLabels = JSON.stringify(items.map((item) => item.label));
  return Object.keys(SCALE_PRESETS).find(
    (id) => JSON.stringify(SCALE_PRESETS[id].labels) === serializedLabels,
  );
}

export function ScaleLabelsEditor({ control }) {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'scaleLabels' });
  const items = useWatch({ control, name: 'scaleLabels' });

  return (
    <Column gap="sm">
      <ChipGroup
        wrap
        label={questionEditorStrings.scaleLabels}
        options={PRESET_OPTIONS}
        value={findPresetId(items)}
        onChange={(presetId) => replace(buildOptionItems(SCALE_PRESETS[presetId].labels))}
      />
      {fields.length > 0 && (
        <OptionRows
          control={control}
          name="scaleLabels"
          fields={fields}
          formatLabel={questionEditorStrings.formatScalePoint}
          renderLeading={(index) => <Badge label={String(index + 1)} />}
          addLabel={questionEditorStrings.addScalePoint}
          onAppend={append}
          onRemove={remove}
        />
      )}
    </Column>
  );
}
