import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { DeleteRecordButton } from './DeleteRecordButton';
import { Footnote } from './Footnote';
import { Row } from './Layout';
import { VERIFICATION_STATUSES } from '../constants/verification';
import { commonStrings } from '../i18n/common';
import { verificationStrings } from '../i18n/verification';

/** Delete and Edit, for the user's own `record`. The other props go to `DeleteRecordButton`. */
export function OwnerActions({ record, formRouteName, ...deletionProps }) {
  const navigation = useNavigation();

  return (
    <>
      {record.status === VERIFICATION_STATUSES.rejected && (
        <Footnote>{verificationStrings.rejectedHint}</Footnote>
      )}
      <Row wrap>
        <DeleteRecordButton record={record} onDeleted={navigation.goBack} {...deletionProps} />
        <Button
          fill
          label={commonStrings.edit}
          onPress={() => navigation.navigate(formRouteName, { id: record.id })}
        />
      </Row>
    </>
  );
}
