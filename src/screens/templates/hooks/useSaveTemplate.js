import { useNavigation } from '@react-navigation/native';

import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { questionEditorStrings, templateStrings } from '../../../i18n/templates';
import { ERROR_CODES } from '../../../services/errors';
import { storeQueryData } from '../../../services/queryClient';
import { getTemplateQuery, saveTemplate } from '../../../services/templatesApi';
import { buildTemplateRequest } from '../templateValues';

// Matches an error's `field`, such as "questions[3].text" or "questions[3].options[1]".
const QUESTION_FIELD_PATTERN = /^questions\[(\d+)](?:\.options\[(\d+)])?/;

/**
 * Saves the editor's `form` and leaves the screen. A refusal about one question goes to
 * `onQuestionError(question, message)`, and one about another field is set on the form.
 */
export function useSaveTemplate({ templateId, form, onFieldError, onQuestionError }) {
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const { requestConfirmation, showError } = useFeedback();
  const leaveScreen = useFormDraft(form, form.formState.isDirty);

  const saveMutation = useServerMutation({
    sendRequest: (apiClient, values) =>
      saveTemplate(apiClient, templateId, buildTemplateRequest(values)),
    resources: [RESOURCES.templates],
    successMessage: templateStrings.saved,
    isErrorShownInline: true,
    onSuccess(template) {
      const openNewTemplate = () => navigation.replace(ROUTE_NAMES.template, { id: template.id });
      storeQueryData(queryClient, getTemplateQuery(template.id), template);
      leaveScreen(templateId ? navigation.goBack : openNewTemplate);
    },
  });

  async function resolveConflict(error, values) {
    const shouldReplace = await requestConfirmation({
      title: error.message,
      message: templateStrings.conflictMessage,
      confirmLabel: templateStrings.replaceVersion,
      cancelLabel: commonStrings.keepEditing,
      isDestructive: true,
    });
    if (shouldReplace) sendValues({ ...values, revision: error.currentRevision });
  }

  function handleError(error, values) {
    const [, questionIndex, optionIndex] = error.field?.match(QUESTION_FIELD_PATTERN) ?? [];

    if (error.code === ERROR_CODES.revisionConflict) {
      resolveConflict(error, values);
    } else if (questionIndex) {
      const prefix = optionIndex
        ? `${questionEditorStrings.formatOption(Number(optionIndex) + 1)}: `
        : '';
      onQuestionError(values.questions[questionIndex], prefix + error.message);
    } else if (error.field in values) {
      form.setError(error.field, { message: error.message });
      onFieldError();
    } else {
      showError(error);
    }
  }

  function sendValues(values) {
    saveMutation.mutate(values, { onError: handleError });
  }

  return {
    submitForm: form.handleSubmit(sendValues, onFieldError),
    isSaving: saveMutation.isPending,
  };
}
