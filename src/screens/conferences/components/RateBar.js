import { ProgressBar } from '../../../components/ProgressBar';
import { formatPercentage } from '../../../utils/text';

/** Shows nothing while `expectedCount` is 0, because there is no rate yet. */
export function RateBar({ attendedCount, expectedCount, label }) {
  if (expectedCount === 0) return null;

  const caption = formatPercentage(attendedCount, expectedCount);
  return <ProgressBar value={attendedCount} max={expectedCount} label={label} caption={caption} />;
}
