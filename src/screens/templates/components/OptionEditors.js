import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ControlledField } from '../../../components/ControlledField';
import { FieldFrame } from '../../../components/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { CONTROL_HEIGHT } from '../../../constants/designTokens';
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
  const validateCorrectOption = (index) =>
    !isScored || index !== null || questionEditorStrings.correctOptionRequired;

  return (
    <ControlledField
      control={control}
      name="correctOption"
      rules={{ validate: validateCorrectOption }}
      component={ChoiceOptions}
      formControl={control}
      isScored={isScored}
    />
  );
}

function ChoiceOptions({
  formControl: control,
  isScored,
  value: correctIndex,
  onChange: setCorrectIndex,
  error,
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });

  function removeOption(index) {
    remove(index);
    if (index === correctIndex) setCorrectIndex(null);
    else if (index < correctIndex) setCorrectIndex(correctIndex - 1);
  }

  function renderCorrectMarker(index) {
    const isCorrect = index === correctIndex;
    return (
      <IconButton
        isPlain
        role="radio"
        aria-checked={isCorrect}
        icon={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
        color={isCorrect ? 'success' : 'controlBorder'}
        label={questionEditorStrings.formatCorrectOption(index + 1)}
        onPress={() => setCorrectIndex(index)}
      />
    );
  }

  return (
    <FieldFrame
      label={questionEditorStrings.options}
      hint={isScored && questionEditorStrings.correctOptionHint}
      error={error}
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
          <Row key={field.id} align="flex-start">
            {renderLeading && <Row style={styles.leading}>{renderLeading(index)}</Row>}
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

const styles = StyleSheet.create({
  leading: { minHeight: CONTROL_HEIGHT },
});
