import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { academicYearStrings, peopleStrings } from '../../../i18n/people';

export function RosterActions({ isOnlyMember }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <>
      {isOnlyMember && (
        <Notice
          tone="info"
          icon="people-outline"
          title={peopleStrings.onlyMemberTitle}
          message={peopleStrings.emptyMessage}
        />
      )}
      <Row wrap>
        <Button
          fill
          isSmall
          variant="outlined"
          icon={!isCompact && 'cloud-upload-outline'}
          label={peopleStrings.importRoster}
          onPress={() => navigation.navigate(ROUTE_NAMES.imports, { kind: 'roster' })}
        />
        {!isOnlyMember && (
          <Button
            fill
            isSmall
            variant="outlined"
            icon={!isCompact && 'school-outline'}
            label={academicYearStrings.title}
            onPress={() => navigation.navigate(ROUTE_NAMES.advanceYear)}
          />
        )}
      </Row>
    </>
  );
}
