import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AttachmentsField } from './components/AttachmentsField';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { DueDateField, getDefaultDueDate } from '../../components/DueDateField';
import { PeopleField } from '../../components/PeopleField';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useNextField } from '../../hooks/useNextField';
import { useServerMutation } from '../../hooks/useServerMutation';
import { assignmentStrings } from '../../i18n/assignments';
import { commonStrings } from '../../i18n/common';
import { learningStrings } from '../../i18n/learning';
import { ATTACHMENT_UPLOAD_PATH } from '../../services/documentsApi';
import { getLearningMaterialQuery, saveLearningMaterial } from '../../services/learningApi';
import { formatApiDate, getDueInstant } from '../../utils/dates';
import { buildNameRules, buildTextRules } from '../../utils/formRules';
import { useDocumentUpload } from '../documents/hooks/useDocumentUpload';

function createEmptyMaterial() {
  const dueAt = getDueInstant(getDefaultDueDate());
  return { id: randomUUID(), title: '', body: '', dueAt, attachments: [], learners: [] };
}

export function LearningMaterialFormScreen({ route }) {
  const [emptyMaterial] = useState(createEmptyMaterial);
  const id = route.params?.id;

  return id ? <ExistingMaterialForm id={id} /> : <MaterialForm isNew material={emptyMaterial} />;
}

function ExistingMaterialForm({ id }) {
  const query = useQuery(getLearningMaterialQuery(id));
  if (query.data) return <MaterialForm material={query.data} />;

  return <QueryFallbackScreen isModal title={learningStrings.editAssignment} query={query} />;
}

function MaterialForm({ material, isNew = false }) {
  const { showError } = useFeedback();
  const form = useForm({
    defaultValues: {
      title: material.title,
      body: material.body,
      attachmentIds: material.attachments.map((attachment) => attachment.id),
      userIds: material.learners.map((learner) => learner.userId),
      dueAt: formatApiDate(material.dueAt),
      // Not fields, but a restored draft needs them.
      documents: material.attachments,
      openedRevision: material.revision,
    },
  });
  const { control } = form;
  const [bodyRef, nextKeyProps] = useNextField();
  const hasFinishedLearners = material.learners.some((learner) => learner.completedAt);

  const documents = useWatch({ control, name: 'documents' });
  const upload = useDocumentUpload(ATTACHMENT_UPLOAD_PATH, (document) => {
    form.setValue('documents', [...form.getValues('documents'), document]);
    const attachmentIds = [...form.getValues('attachmentIds'), document.id];
    form.setValue('attachmentIds', attachmentIds, { shouldDirty: true });
  });

  const leaveScreen = useFormDraft(form, form.formState.isDirty || upload.isUploading);
  const saveMutation = useServerMutation({
    sendRequest: (apiClient, request) => saveLearningMaterial(apiClient, material.id, request),
    resources: [RESOURCES.learningAssignments],
    form,
    successMessage: ({ learners }) =>
      isNew ? learningStrings.formatAssigned(learners.length) : learningStrings.saved,
    onSuccess: () => leaveScreen(),
  });

  function submitForm({ documents: _documents, openedRevision, ...values }) {
    // The user has been told of a conflict, so saving again replaces the other version.
    const revision = saveMutation.error?.currentRevision ?? openedRevision;

    if (upload.isUploading) showError(learningStrings.waitForUpload);
    else saveMutation.mutate({ ...values, revision, dueAt: getDueInstant(values.dueAt) });
  }

  return (
    <Screen
      isModal
      title={isNew ? learningStrings.newAssignment : learningStrings.editAssignment}
      footer={
        <Button
          label={isNew ? assignmentStrings.assign : commonStrings.save}
          isBusy={saveMutation.isPending}
          onPress={form.handleSubmit(submitForm)}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="title"
          rules={buildNameRules(learningStrings.titleRequired)}
          component={TextField}
          label={learningStrings.title}
          {...nextKeyProps}
        />
        <ControlledField
          control={control}
          name="body"
          rules={buildTextRules(learningStrings.bodyRequired)}
          component={TextField}
          label={learningStrings.body}
          ref={bodyRef}
          hint={learningStrings.bodyHint}
          multiline
        />
        <ControlledField
          control={control}
          name="attachmentIds"
          component={AttachmentsField}
          documents={documents}
          upload={upload}
        />
        <ControlledField
          control={control}
          name="userIds"
          rules={{ required: assignmentStrings.assigneesRequired }}
          component={PeopleField}
          label={assignmentStrings.assignees}
          hint={hasFinishedLearners && learningStrings.finishedLearnersHint}
          isMultiple
        />
        <DueDateField control={control} />
      </ScrollBody>
    </Screen>
  );
}
