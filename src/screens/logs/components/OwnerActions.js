import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { logStrings } from '../../../i18n/logs';

export function OwnerActions({ logType: { resource, formRouteName }, log }) {
  const navigation = useNavigation();
  const { syncQueue } = useServices();
  const { requestConfirmation, showSuccess, showError } = useFeedback();

  async function deleteLog() {
    const isConfirmed = await requestConfirmation({
      title: logStrings.deleteTitle,
      message: logStrings.deleteMessage,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await syncQueue.deleteRecord({
        resource,
        id: log.id,
        baseRevision: log.revision,
        preview: log,
      });
      showSuccess(logStrings.deleted);
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Row wrap>
      <Button variant="outlined" label={commonStrings.delete} onPress={deleteLog} />
      <Button
        fill
        label={log.rejectionReason ? logStrings.editAndResend : commonStrings.edit}
        onPress={() => navigation.navigate(formRouteName, { id: log.id })}
      />
    </Row>
  );
}
