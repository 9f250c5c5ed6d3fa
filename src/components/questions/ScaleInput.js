import { StyleSheet } from 'react-native';

import { questionStrings } from '../../i18n/questions';
import { getMaxRating } from '../../utils/answers';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { ChoiceGroup } from '../ChoiceGroup';
import { Column, Row } from '../Layout';

export function ScaleInput({ question, value, onChange }) {
  const options = Array.from({ length: getMaxRating(question) }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
    spokenLabel: joinDetails(index + 1, question.options?.[index]),
  }));

  return (
    <Column gap="sm">
      <ChoiceGroup isFilled options={options} value={value} onChange={onChange} />
      {question.options ? (
        <ScaleCaption labels={question.options} value={value} />
      ) : (
        <ScaleCaption labels={questionStrings.scaleEnds} />
      )}
    </Column>
  );
}

/** The label of the chosen point, or until there is one, those of the scale's two ends. */
function ScaleCaption({ labels, value }) {
  if (value) {
    return (
      <AppText variant="captionStrong" color="textSecondary">
        {joinDetails(value, labels[value - 1])}
      </AppText>
    );
  }

  return (
    <Row gap="lg" align="flex-start" justify="space-between">
      <AppText variant="caption" color="textMuted">
        {labels[0]}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.lastLabel}>
        {labels.at(-1)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  lastLabel: { textAlign: 'right' },
});
