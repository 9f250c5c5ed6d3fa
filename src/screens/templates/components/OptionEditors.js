import { useController, useFieldArray, useWatch } from 'react-hook-form';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ControlledField } from '../../../components/ControlledField';
import { FieldFrame } from '../../../components/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { SCALE_PRESETS, questionEditorStrings } from '../../../i18n/templates';
import { buildNameRules } from '../../../utils/formRules';
import { buildOptionItems } from '../questionValues';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../templateValues';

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

export function ChoiceOptionsEditor({ control, isScored }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  const { field: correctOption, fieldState } = useController({
    control,
    name: 'correctOption',
    rules: {
      validate: (index) =>
        !isScored || index !== null || questionEditorStrings.correctOptionRequired,
    },
  });

  function removeOption(index) {
    remove(index);
    if (index === correctOption.value) correctOption.onChange(null);
    else if (index < correctOption.value) correctOption.onChange(correctOption.value - 1);
  }

  function renderCorrectMarker(index) {
    const isCorrect = index === correctOption.value;
    return (
      <IconButton
        isPlain
        role="radio"
        aria-checked={isCorrect}
        icon={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
        color={isCorrect ? 'success' : 'controlBorder'}
        label={questionEditorStrings.formatCorrectOption(index + 1)}
        onPress={() => correctOption.onChange(index)}
      />
    );
  }

  return (
    <FieldFrame
      label={questionEditorStrings.options}
      hint={isScored && questionEditorStrings.correctOptionHint}
      error={fieldState.error?.message}
    >
      <OptionRows
        control={control}
        name="choices"
        fields={fields}
        formatLabel={questionEditorStrings.formatOption}
        renderLeading={isScored ? renderCorrectMarker : undefined}
        addLabel={questionEditorStrings.addOption}
        onAppend={append}
        onRemove={removeOption}
      />
    </FieldFrame>
  );
}

function OptionRows({
  control,
  name,
  fields,
  formatLabel,
  renderLeading,
  addLabel,
  onAppend,
  onRemove,
}) {
  return (
    <>
      {fields.map((field, index) => {
        const label = formatLabel(index + 1);
        return (
          <Row key={field.id}>
            {renderLeading?.(index)}
            <Column fill>
              <ControlledField
                control={control}
                name={`${name}.${index}.label`}
                rules={buildNameRules(questionEditorStrings.optionRequired)}
                component={TextField}
                aria-label={label}
                placeholder={label}
                trailing={
                  fields.length > MIN_OPTION_COUNT && (
                    <IconButton
                      isPlain
                      icon="close"
                      color="textMuted"
                      label={questionEditorStrings.formatRemoveOption(label)}
                      onPress={() => onRemove(index)}
                    />
                  )
                }
              />
            </Column>
          </Row>
        );
      })}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          isSmall
          variant="tonal"
          icon="add"
          label={addLabel}
          onPress={() => onAppend({ label: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}
