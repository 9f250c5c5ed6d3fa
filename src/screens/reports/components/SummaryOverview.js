import { AppText } from '../../../components/AppText';
import { Inset } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { ReviewCard } from '../../../components/ReviewCard';
import { describeTrainee, listHeadlineFigures } from '../summaryFigures';

export function SummaryOverview({ summary }) {
  return (
    <ReviewCard
      personName={summary.trainee.displayName}
      subtitle={describeTrainee(summary.trainee)}
    >
      <Grid columnCount={2}>
        {listHeadlineFigures(summary).map(({ label, value, tone }) => (
          <Inset key={label} accessible gap="none">
            <AppText variant="statistic" color={tone}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Inset>
        ))}
      </Grid>
    </ReviewCard>
  );
}
