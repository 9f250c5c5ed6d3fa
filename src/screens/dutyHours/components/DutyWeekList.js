import { DutyWeekCard } from './DutyWeekCard';
import { QueryList } from '../../../components/QueryList';

// A week's card fills most of a screen.
const INITIAL_WEEK_COUNT = 4;

/** A `QueryList` of `DutyWeekCard`s. */
export function DutyWeekList({ showsPerson, ...listProps }) {
  return (
    <QueryList
      hasCardItems
      initialNumToRender={INITIAL_WEEK_COUNT}
      getKey={({ userId, weekStart }) => [userId, weekStart].join()}
      renderItem={(week) => <DutyWeekCard week={week} showsPerson={showsPerson} />}
      {...listProps}
    />
  );
}
