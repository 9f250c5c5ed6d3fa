import { questionStrings } from '../../i18n/questions';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export function QuestionHeading({ question, index, showsOptional = false }) {
  const { subcompetency, required, text } = question;
  const eyebrow = joinDetails(
    subcompetency?.code,
    subcompetency?.competency,
    showsOptional && !required && questionStrings.optional,
  );

  return (
    <Column gap="none">
      {eyebrow !== '' && (
        <AppText variant="overline" color="textMuted">
          {eyebrow}
        </AppText>
      )}
      <AppText role="heading" variant="bodyStrong">{`${index + 1}. ${text}`}</AppText>
    </Column>
  );
}
