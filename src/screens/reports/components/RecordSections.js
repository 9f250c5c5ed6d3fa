import { useNavigation } from '@react-navigation/native';

import { SummarySection } from './SummarySection';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { summaryStrings as strings } from '../../../i18n/reports';
import { formatDate } from '../../../utils/dates';
import { formatPercentage } from '../../../utils/text';
import { ThresholdRow } from '../../competency/components/ThresholdRow';
import { formatFindingPeriod } from '../../dutyHours/findings';
import { describeAttendance, describeDutyTotals } from '../summaryFigures';

export function ProcedureSection({ userId, procedures }) {
  const navigation = useNavigation();

  return (
    <SummarySection
      title={strings.procedures}
      emptyMessage={procedures.length === 0 && strings.noProcedures}
    >
      <RowGroup>
        {procedures.map((report) => (
          <ThresholdRow
            key={report.procedureTypeId}
            report={report}
            onPress={() =>
              navigation.navigate(ROUTE_NAMES.competencyReport, {
                userId,
                procedureTypeId: report.procedureTypeId,
              })
            }
          />
        ))}
      </RowGroup>
    </SummarySection>
  );
}

export function DutySection({ dutyTotals, violations }) {
  const hasViolations = violations.length > 0;
  const isEmpty = dutyTotals.shiftCount === 0 && !hasViolations;

  return (
    <SummarySection title={strings.dutyHours} emptyMessage={isEmpty && strings.noDutyHours}>
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone={hasViolations ? 'danger' : 'success'}
          title={describeDutyTotals(dutyTotals)}
          subtitle={
            hasViolations ? strings.formatViolationCount(violations.length) : strings.noViolations
          }
        />
        {violations.map((violation) => (
          <LinkRow
            key={violation.id}
            title={violation.detail}
            subtitle={formatFindingPeriod(violation)}
            trailing={
              violation.reviewed ? (
                <Badge label={strings.reviewed} />
              ) : (
                <Badge tone="danger" label={strings.open} />
              )
            }
            routeName={ROUTE_NAMES.violation}
            params={{ id: violation.id }}
          />
        ))}
      </RowGroup>
    </SummarySection>
  );
}

export function AttendanceSection({ attendance }) {
  const { attendedCount, expectedCount } = attendance;

  return (
    <SummarySection
      title={strings.conferences}
      emptyMessage={expectedCount === 0 && strings.noConferences}
    >
      <Card gap="sm">
        <AppText variant="bodyStrong">{describeAttendance(attendance)}</AppText>
        <ProgressBar
          label={strings.attendance}
          value={attendedCount}
          max={expectedCount}
          color="info"
        />
      </Card>
    </SummarySection>
  );
}

export function QuizSection({ quizzes }) {
  return (
    <SummarySection
      title={strings.quizzes}
      emptyMessage={quizzes.length === 0 && strings.noQuizzes}
    >
      <RowGroup>
        {quizzes.map(({ id, title, submittedAt, score }) => (
          <LinkRow
            key={id}
            icon="help-circle-outline"
            tone="info"
            title={title}
            subtitle={formatDate(submittedAt)}
            trailing={<AppText variant="section">{formatPercentage(score)}</AppText>}
            routeName={ROUTE_NAMES.quiz}
            params={{ id }}
          />
        ))}
      </RowGroup>
    </SummarySection>
  );
}
