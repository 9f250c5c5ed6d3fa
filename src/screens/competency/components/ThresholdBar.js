import { ProgressBar } from '../../../components/ProgressBar';

export function ThresholdBar({ report, caption }) {
  return (
    <ProgressBar
      label={report.procedureType}
      value={report.verifiedCountsByRole.performed}
      max={report.requiredCount}
      color={report.isThresholdMet ? 'success' : 'brand'}
      caption={caption}
    />
  );
}
