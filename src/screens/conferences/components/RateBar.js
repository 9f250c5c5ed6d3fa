import { ProgressBar } from '../../../components/ProgressBar';

/** Shows nothing while `expectedCount` is 0, because there is no rate yet. */
export function RateBar({ attendedCount, expectedCount, label }) {
  if (expectedCount === 0) return null;

  const caption = (attendedCount / expectedCount).toLocaleString('en-US', { style: 'percent' });
  return <ProgressBar value={attendedCount} max={expectedCount} label={label} caption={caption} />;
}
