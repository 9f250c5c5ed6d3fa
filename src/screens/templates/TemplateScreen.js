import { TemplatePreview } from './components/TemplatePreview';
import { describeTemplate } from './descriptions';
import { TEMPLATE_KINDS } from './templateKinds';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { ReviewCard } from '../../components/ReviewCard';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useFeedback } from '../../hooks/useFeedback';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../i18n/common';
import { templateStrings } from '../../i18n/templates';
import { storeQueryData } from '../../services/queryClient';
import { getTemplateQuery, setTemplateArchived } from '../../services/templatesApi';

export function TemplateScreen({ navigation, route }) {
  const { id } = route.params;
  const { queryClient } = useServices();
  const { requestConfirmation } = useFeedback();
  const query = useListedRecordQuery(getTemplateQuery(id));
  const archiveMutation = useServerMutation({
    sendRequest: setTemplateArchived,
    resources: [RESOURCES.templates],
    successMessage: ({ isArchived }) =>
      isArchived ? templateStrings.archiveDone : templateStrings.restoreDone,
    onSuccess: (template) => storeQueryData(queryClient, getTemplateQuery(id), template),
  });
  if (!query.data) return <QueryFallbackScreen title={templateStrings.form} query={query} />;

  const template = query.data;
  const { name, kind, revision, isArchived } = template;

  async function confirmArchive() {
    const isConfirmed = await requestConfirmation({
      title: templateStrings.archiveTitle,
      message: templateStrings.archiveMessage,
      confirmLabel: templateStrings.archive,
      isDestructive: true,
    });
    if (isConfirmed) archiveMutation.mutate({ id, isArchived: true });
  }

  const restoreButton = (
    <Button
      label={templateStrings.restore}
      isBusy={archiveMutation.isPending}
      onPress={() => archiveMutation.mutate({ id, isArchived: false })}
    />
  );
  const cardActions = (
    <>
      <Button
        fill
        isSmall
        variant="outlined"
        label={templateStrings.duplicate}
        onPress={() => navigation.navigate(ROUTE_NAMES.templateEditor, { id, isCopy: true })}
      />
      {!isArchived && (
        <Button
          fill
          isSmall
          variant="outlined"
          label={templateStrings.archive}
          isBusy={archiveMutation.isPending}
          onPress={confirmArchive}
        />
      )}
    </>
  );

  return (
    <Screen
      title={name}
      footer={
        isArchived ? restoreButton : <PrimaryActions template={template} navigation={navigation} />
      }
    >
      <TemplatePreview
        key={revision}
        template={template}
        header={
          <>
            {isArchived && (
              <Notice
                icon="lock-closed-outline"
                title={templateStrings.archived}
                message={templateStrings.archivedMessage}
              />
            )}
            <ReviewCard
              leading={<IconTile {...TEMPLATE_KINDS[kind]} />}
              title={templateStrings.kinds[kind].label}
              subtitle={describeTemplate(template)}
              actions={cardActions}
            />
            <SectionHeader title={templateStrings.preview} />
          </>
        }
      />
    </Screen>
  );
}

function PrimaryActions({ template: { id, kind }, navigation }) {
  // A CME form is assigned by conference attendance.
  const isAssignable = kind !== 'cme';
  const assignRouteName = kind === 'quiz' ? ROUTE_NAMES.assignQuiz : ROUTE_NAMES.assignEvaluations;

  return (
    <Row gap="md" wrap>
      <Button
        fill
        variant={isAssignable ? 'outlined' : 'filled'}
        label={commonStrings.edit}
        onPress={() => navigation.navigate(ROUTE_NAMES.templateEditor, { id })}
      />
      {isAssignable && (
        <Button
          fill
          label={templateStrings.assign}
          onPress={() => navigation.navigate(assignRouteName, { templateId: id })}
        />
      )}
    </Row>
  );
}
