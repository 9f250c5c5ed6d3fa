import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { milestoneStrings } from '../../../i18n/milestones';
import { startSelfAssessment } from '../../../services/milestonesApi';

/** Continues the evaluation `unfinishedId`, which works offline, or else starts a new one. */
export function SelfAssessmentButton({ unfinishedId }) {
  const navigation = useNavigation();
  const openEvaluation = (id) => navigation.navigate(ROUTE_NAMES.evaluation, { id });
  const startMutation = useServerMutation({
    sendRequest: startSelfAssessment,
    resources: [RESOURCES.evaluations],
    onSuccess: ({ id }) => openEvaluation(id),
  });

  if (unfinishedId) {
    return (
      <Button
        label={milestoneStrings.continueSelfAssessment}
        onPress={() => openEvaluation(unfinishedId)}
      />
    );
  }
  return (
    <Button
      label={milestoneStrings.startSelfAssessment}
      isBusy={startMutation.isPending}
      onPress={startMutation.mutate}
    />
  );
}
