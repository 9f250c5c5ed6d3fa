import { DutyWeekCard } from './DutyWeekCard';
import { QueryList } from '../../../components/QueryList';

const ESTIMATED_WEEK_HEIGHT = 340;

/** A `QueryList` of `DutyWeekCard`s. */
export function DutyWeekList({ showsPerson, ...listProps }) {
  return (
    <QueryList
      hasCardItems
      estimatedItemHeight={ESTIMATED_WEEK_HEIGHT}
      getKey={({ userId, weekStart }) => [userId, weekStart].join()}
      renderItem={(week) => <DutyWeekCard week={week} showsPerson={showsPerson} />}
      {...listProps}
    />
  );
}
