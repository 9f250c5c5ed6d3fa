import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceOptionsEditor } from './ChoiceOptionsEditor';
import { ScaleLabelsEditor } from './ScaleLabelsEditor';
import { SubcompetencyField } from './SubcompetencyField';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ControlledField } from '../../../components/ControlledField';
import { ScrollBody } from '../../../components/ScrollBody';
import { SwitchField } from '../../../components/SwitchField';
import { TextField } from '../../../components/TextField';
import { commonStrings } from '../../../i18n/common';
import { questionEditorStrings } from '../../../i18n/templates';
import { getSubcompetenciesQuery } from '../../../services/milestonesApi';
import { buildTextRules } from '../../../utils/formRules';
import { buildQuestion, buildQuestionValues, parsePosition } from '../questionValues';
import { listQuestionTypes } from '../templateKinds';

/**
 * Edits one question and passes it to `onApply(question, index)`. Closing the sheet applies
 * changes without validation, so that a stray tap loses nothing; saving the template checks them.
 */
export function QuestionEditorSheet({ question, index, kind, questionCount, onApply, onCancel }) {
  const subcompetenciesQuery = useQuery(getSubcompetenciesQuery());
  const form = useForm({ defaultValues: buildQuestionValues(question, index) });
  const { control } = form;
  const { isDirty } = form.formState;
  const type = useWatch({ control, name: 'type' });

  const typeOptions = listQuestionTypes(kind).map((value) => ({
    value,
    label: questionEditorStrings.types[value],
  }));
  const validatePosition = (position) =>
    parsePosition(position, questionCount) !== undefined ||
    questionEditorStrings.formatPositionRange(questionCount);

  function applyValues(values) {
    onApply(
      buildQuestion(question, values, subcompetenciesQuery.data),
      parsePosition(values.position, questionCount) ?? index,
    );
  }

  return (
    <BottomSheet
      isTall
      title={questionEditorStrings.formatTitle(index + 1)}
      onClose={isDirty ? () => applyValues(form.getValues()) : onCancel}
      footer={<Button label={commonStrings.done} onPress={form.handleSubmit(applyValues)} />}
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="text"
          rules={buildTextRules(questionEditorStrings.textRequired)}
          component={TextField}
          label={questionEditorStrings.text}
          multiline
          autoFocus={question.text === ''}
        />
        <ControlledField
          control={control}
          name="type"
          component={ChipGroup}
          label={questionEditorStrings.type}
          options={typeOptions}
          wrap
        />
        {type === 'scale' && <ScaleLabelsEditor control={control} />}
        {type === 'choice' && <ChoiceOptionsEditor control={control} isScored={kind === 'quiz'} />}
        {type === 'milestone' && <SubcompetencyField form={form} query={subcompetenciesQuery} />}
        <SwitchField
          control={control}
          name="required"
          label={questionEditorStrings.required}
          hint={questionEditorStrings.requiredHint}
        />
        {questionCount > 1 && (
          <ControlledField
            control={control}
            name="position"
            rules={{ validate: validatePosition }}
            component={TextField}
            label={questionEditorStrings.position}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </ScrollBody>
    </BottomSheet>
  );
}
