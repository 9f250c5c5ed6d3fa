import { QueryFallback } from './QueryView';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

/** The loading, offline or error state of a screen whose `query` has no data yet. */
export function QueryFallbackScreen({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<Skeleton shape="cards" />} />
      </ScrollBody>
    </Screen>
  );
}
