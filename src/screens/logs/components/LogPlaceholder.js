import { QueryPlaceholder } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';

/** The screen of a log that is loading, or could not be loaded. */
export function LogPlaceholder({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollBody>
        <QueryPlaceholder query={query} skeleton={<Skeleton shape="cards" count={2} />} />
      </ScrollBody>
    </Screen>
  );
}
