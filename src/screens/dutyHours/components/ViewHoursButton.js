import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { hourVerificationStrings } from '../../../i18n/dutyHours';

export function ViewHoursButton({ userId, until }) {
  const navigation = useNavigation();

  return (
    <Button
      variant="outlined"
      isSmall
      fill
      label={hourVerificationStrings.viewHours}
      onPress={() => navigation.navigate(ROUTE_NAMES.personHours, { userId, until })}
    />
  );
}
