import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { QuestionEditorSheet } from './QuestionEditorSheet';
import { QuestionOutlineCard } from './QuestionOutlineCard';
import { TemplatePreview } from './TemplatePreview';
import { TemplateSettings } from './TemplateSettings';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldFrame';
import { ItemList } from '../../../components/ItemList';
import { Row } from '../../../components/Layout';
import { useQuestionScroll } from '../../../components/questions/useQuestionScroll';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFeedback } from '../../../hooks/useFeedback';
import { commonStrings } from '../../../i18n/common';
import { templateStrings } from '../../../i18n/templates';
import { useSaveTemplate } from '../hooks/useSaveTemplate';
import { getMaxQuestionCount } from '../templateKinds';
import { buildNewQuestion, copyQuestion, insertQuestion } from '../templateValues';

/** Edits the template `templateId`, or without it creates one. `defaultValues` are read once. */
export function TemplateEditor({ templateId, defaultValues }) {
  const { kind } = defaultValues;
  const { showSuccess, showError } = useFeedback();
  const form = useForm({ defaultValues });
  const { field, fieldState } = useController({ control: form.control, name: 'questions' });
  const questions = field.value;

  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  // The `{ question, index }` in the sheet. A new question's index is one past the last.
  const [openEntry, setOpenEntry] = useState(null);
  // The `{ id, error? }` of the question to bring into view.
  const [target, setTarget] = useState(null);

  const { scrollToQuestion, scrollToTop, listProps } = useQuestionScroll(questions.length);
  const { submitForm, isSaving } = useSaveTemplate({
    templateId,
    form,
    onFieldError: scrollToTop,
    onQuestionError: ({ id }, error) => setTarget({ id, error }),
  });

  const scrollToQuestionId = useEffectEvent((id) => {
    const index = questions.findIndex((question) => question.id === id);
    if (index >= 0) scrollToQuestion(index);
  });
  useEffect(() => scrollToQuestionId(target?.id), [target]);

  function storeQuestion(question, index) {
    field.onChange(insertQuestion(form.getValues('questions'), question, index));
  }

  function applySheet(question, index) {
    const isInView = index === openEntry.index && index < questions.length;
    storeQuestion(question, index);
    setTarget(isInView ? null : { id: question.id });
    setOpenEntry(null);
  }

  function removeQuestion(question, index) {
    field.onChange(questions.filter((other) => other.id !== question.id));
    showSuccess(templateStrings.questionRemoved, {
      label: commonStrings.undo,
      onPress: () => storeQuestion(question, index),
    });
  }

  function runBelowLimit(addQuestion) {
    const maxCount = getMaxQuestionCount(kind);
    if (questions.length < maxCount) addQuestion();
    else showError(templateStrings.formatQuestionLimit(maxCount));
  }

  function openNewQuestion() {
    setOpenEntry({ question: buildNewQuestion(kind, questions), index: questions.length });
  }

  return (
    <Screen
      isModal
      eyebrow={templateStrings.kinds[kind].label}
      title={templateId ? templateStrings.editTitle : templateStrings.newTitle}
      headerRight={
        <Button
          isSmall
          variant="tonal"
          label={templateStrings.preview}
          onPress={() => setIsPreviewOpen(true)}
        />
      }
      footer={
        <Row gap="md" wrap>
          <Button
            variant="outlined"
            icon="add"
            label={templateStrings.addQuestion}
            onPress={() => runBelowLimit(openNewQuestion)}
          />
          <Button fill label={commonStrings.save} isBusy={isSaving} onPress={submitForm} />
        </Row>
      }
    >
      <ItemList
        {...listProps}
        hasCardItems
        items={questions}
        header={
          <>
            <TemplateSettings control={form.control} kind={kind} isStored={Boolean(templateId)} />
            <SectionHeader title={templateStrings.questions} />
            <FieldError message={fieldState.error?.message} />
          </>
        }
        ListEmptyComponent={<AppText color="textMuted">{templateStrings.noQuestions}</AppText>}
        renderItem={(question, index) => (
          <QuestionOutlineCard
            question={question}
            kind={kind}
            index={index}
            isLast={index === questions.length - 1}
            error={target?.id === question.id && target.error}
            onEdit={() => setOpenEntry({ question, index })}
            onMove={(newIndex) => storeQuestion(question, newIndex)}
            onDuplicate={() =>
              runBelowLimit(() => storeQuestion(copyQuestion(question), index + 1))
            }
            onRemove={() => removeQuestion(question, index)}
          />
        )}
      />
      {openEntry && (
        <QuestionEditorSheet
          {...openEntry}
          kind={kind}
          questionCount={Math.max(questions.length, openEntry.index + 1)}
          onApply={applySheet}
          onCancel={() => setOpenEntry(null)}
        />
      )}
      {isPreviewOpen && (
        <BottomSheet isTall title={templateStrings.preview} onClose={() => setIsPreviewOpen(false)}>
          <TemplatePreview template={{ kind, questions }} />
        </BottomSheet>
      )}
    </Screen>
  );
}
