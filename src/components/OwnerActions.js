import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { DeleteRecordButton } from './DeleteRecordButton';
import { Row } from './Layout';
import { commonStrings } from '../i18n/common';

/** Delete and Edit, for the user's own `record`. The other props go to `DeleteRecordButton`. */
export function OwnerActions({ record, formRouteName, ...deletionProps }) {
  const navigation = useNavigation();

  return (
    <Row wrap>
      <DeleteRecordButton record={record} onDeleted={navigation.goBack} {...deletionProps} />
      <Button
        fill
        label={commonStrings.edit}
        onPress={() => navigation.navigate(formRouteName, { id: record.id })}
      />
    </Row>
  );
}
