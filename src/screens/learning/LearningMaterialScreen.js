import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { LearningContent } from './components/LearningContent';
import { LearningProgress } from './components/LearningProgress';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { learningStrings } from '../../i18n/learning';
import { deleteLearningMaterial, getLearningMaterialQuery } from '../../services/learningApi';
import { buildOptions } from '../../utils/collections';

const VIEW_OPTIONS = buildOptions(learningStrings.views);

export function LearningMaterialScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useQuery(getLearningMaterialQuery(id));
  const [view, setView] = useState('progress');
  const material = query.data;
  const canDelete = material?.learners.every((learner) => !learner.completedAt);

  return (
    <Screen
      title={learningStrings.materialTitle}
      headerRight={
        material && (
          <Button
            variant="text"
            label={commonStrings.edit}
            onPress={() => navigation.navigate(ROUTE_NAMES.learningMaterialForm, { id })}
          />
        )
      }
      toolbar={
        material && <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      }
      footer={canDelete && <DeleteButton id={id} />}
    >
      {material && view === 'progress' ? (
        <LearningProgress query={query} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <QueryView query={query}>{() => <LearningContent material={material} />}</QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

function DeleteButton({ id }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const deleteMutation = useServerMutation({
    sendRequest: deleteLearningMaterial,
    resources: [RESOURCES.learningAssignments],
    successMessage: learningStrings.deleted,
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: learningStrings.deleteTitle,
      message: learningStrings.deleteMessage,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <Button
      variant="dangerText"
      label={learningStrings.deleteAssignment}
      isBusy={deleteMutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
