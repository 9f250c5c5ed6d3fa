import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { DeleteRecordButton } from '../../../components/DeleteRecordButton';
import { Row } from '../../../components/Layout';
import { commonStrings } from '../../../i18n/common';
import { logStrings } from '../../../i18n/logs';

export function OwnerActions({ logType: { resource, formRouteName }, log }) {
  const navigation = useNavigation();

  return (
    <Row wrap>
      <DeleteRecordButton
        resource={resource}
        record={log}
        title={logStrings.deleteTitle}
        message={logStrings.deleteMessage}
        successMessage={logStrings.deleted}
        onDeleted={navigation.goBack}
      />
      <Button
        fill
        label={commonStrings.edit}
        onPress={() => navigation.navigate(formRouteName, { id: log.id })}
      />
    </Row>
  );
}
