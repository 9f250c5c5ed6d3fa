import { useFieldArray } from 'react-hook-form';

import { OptionRows } from './OptionRows';
import { ControlledField } from '../../../components/ControlledField';
import { FieldFrame } from '../../../components/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { questionEditorStrings } from '../../../i18n/templates';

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
