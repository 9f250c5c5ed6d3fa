import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { QuestionEditorSheet } from './QuestionEditorSheet';
import { QuestionOutlineCard } from './QuestionOutlineCard';
import { TemplatePreview } from './TemplatePreview';
import { TemplateSettings } from './TemplateSettings';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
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
import { TEMPLATE_KINDS, getMaxQuestionCount } from '../templateKinds';
import { buildNewQuestion, copyQuestion, insertQuestion } from '../templateValues';

const ESTIMATED_HEADER_HEIGHT = 330;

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
  const [scrollTarget, setScrollTarget] = useState(null);

  const { scrollToQuestion, scrollToTop, listProps } = useQuestionScroll(questions.length);
  const { submitForm, isSaving } = useSaveTemplate({
    templateId,
    form,
    onFieldError: scrollToTop,
    onQuestionError: ({ id }, error) => setScrollTarget({ id, error }),
  });

  const scrollToQuestionId = useEffectEvent((id) => {
    const index = questions.findIndex((question) => question.id === id);
    if (index >= 0) scrollToQuestion(index);
  });
  useEffect(() => scrollToQuestionId(scrollTarget?.id), [scrollTarget]);

  function storeQuestion(question, index) {
    field.onChange(insertQuestion(form.getValues('questions'), question, index));
  }

  function applySheet(question, index) {
    const isInView = index === openEntry.index && index < questions.length;
    storeQuestion(question, index);
    setScrollTarget(isInView ? null : { id: question.id });
    setOpenEntry(null);
  }

  function removeQuestion(question, index) {
    field.onChange(questions.filter((other) => other.id !== question.id));
    showSuccess(templateStrings.questionRemoved, {
      label: commonStrings.undo,
      onPress: () => storeQuestion(question, index),
    });
  }

  /** Returns whether the form can take another question, and shows the limit if it cannot. */
  function checkQuestionLimit() {
    const maxCount = getMaxQuestionCount(kind);
    const isBelowLimit = questions.length < maxCount;
    if (!isBelowLimit) showError(templateStrings.formatQuestionLimit(maxCount));
    return isBelowLimit;
  }

  function openNewQuestion() {
    if (!checkQuestionLimit()) return;
    setOpenEntry({ question: buildNewQuestion(kind, questions), index: questions.length });
  }

  function duplicateQuestion(question, index) {
    if (checkQuestionLimit()) storeQuestion(copyQuestion(question), index + 1);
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
            fill
            variant="outlined"
            icon="add"
            label={templateStrings.addQuestion}
            onPress={openNewQuestion}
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
        estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
        ListEmptyComponent={
          <EmptyState
            {...TEMPLATE_KINDS[kind]}
            title={templateStrings.noQuestionsTitle}
            message={
              kind === 'self'
                ? templateStrings.noSelfQuestionsMessage
                : templateStrings.noQuestionsMessage
            }
          />
        }
        renderItem={(question, index) => (
          <QuestionOutlineCard
            question={question}
            kind={kind}
            index={index}
            isLast={index === questions.length - 1}
            error={scrollTarget?.id === question.id && scrollTarget.error}
            onEdit={() => setOpenEntry({ question, index })}
            onMove={(newIndex) => storeQuestion(question, newIndex)}
            onDuplicate={() => duplicateQuestion(question, index)}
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
