import { ForecastBanner } from './ForecastBanner';
import { SuggestionsLink } from './SuggestionsLink';
import { useSession } from '../../../hooks/useSession';

export function HomeDutyAlerts() {
  const { isTrainee } = useSession();
  if (!isTrainee) return null;

  return (
    <>
      <ForecastBanner />
      <SuggestionsLink />
    </>
  );
}
