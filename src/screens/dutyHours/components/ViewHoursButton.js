import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { hourVerificationStrings } from '../../../i18n/dutyHours';

export function ViewHoursButton({ userId, userName, until }) {
  const navigation = useNavigation();

  return (
    <Button
      variant="outlined"
      isSmall
      fill
      label={hourVerificationStrings.viewHours}
      accessibilityHint={userName}
      onPress={() => navigation.navigate(ROUTE_NAMES.personHours, { userId, until })}
    />
  );
}
