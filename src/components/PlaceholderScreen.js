import { QueryPlaceholder } from './QueryView';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

/** The loading, offline or error state of a screen whose `query` has no data yet. */
export function PlaceholderScreen({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollBody>
        <QueryPlaceholder query={query} skeleton={<Skeleton shape="cards" />} />
      </ScrollBody>
    </Screen>
  );
}
