import { useNavigation } from '@react-navigation/native';

import { ListRow } from './ListRow';

/** A `ListRow` that opens a route. */
export function LinkRow({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName, params)} {...rowProps} />;
}
