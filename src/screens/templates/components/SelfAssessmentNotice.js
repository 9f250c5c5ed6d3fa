import { Notice } from '../../../components/Notice';
import { templateStrings } from '../../../i18n/templates';

export function SelfAssessmentNotice() {
  return (
    <Notice
      tone="info"
      icon="stats-chart-outline"
      title={templateStrings.selfNoticeTitle}
      message={templateStrings.selfNoticeMessage}
    />
  );
}
