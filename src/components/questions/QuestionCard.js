import { memo } from 'react';
import { useStore } from 'zustand';

import { MilestoneInput } from './MilestoneInput';
import { QuestionHeading } from './QuestionHeading';
import { ScaleInput } from './ScaleInput';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { useStyles } from '../../hooks/useStyles';
import { commonStrings } from '../../i18n/common';
import { questionStrings } from '../../i18n/questions';
import { isAnswerTooLong, isAnswered } from '../../utils/answers';
import { buildOptions } from '../../utils/collections';
import { Card } from '../Card';
import { ChoiceGroup } from '../ChoiceGroup';
import { FieldError } from '../FieldFrame';
import { TextField } from '../TextField';

const YES_NO_OPTIONS = buildOptions(questionStrings.yesNo);

function YesNoInput({ value, onChange }) {
  return <ChoiceGroup isFilled options={YES_NO_OPTIONS} value={value} onChange={onChange} />;
}

function ChoiceInput({ question, value, onChange }) {
  const options = question.options.map((label, index) => ({ value: index, label }));
  return <ChoiceGroup isFilled isStacked options={options} value={value} onChange={onChange} />;
}

function FreeTextInput({ question, value = '', onChange }) {
  return (
    <TextField
      multiline
      aria-label={question.text}
      placeholder={questionStrings.textPlaceholder}
      value={value}
      onChange={onChange}
      error={isAnswerTooLong(value) && commonStrings.formatTooLong(MAX_TEXT_LENGTH)}
    />
  );
}

const INPUTS_BY_TYPE = {
  scale: ScaleInput,
  milestone: MilestoneInput,
  yesno: YesNoInput,
  choice: ChoiceInput,
  text: FreeTextInput,
};

/** Writes to `answerStore`, and then calls `onChange`, which must keep one identity. */
export const QuestionCard = memo(function QuestionCard({
  question,
  index,
  answerStore,
  isValidated,
  onChange,
}) {
  const styles = useStyles(createStyles);
  const answer = useStore(answerStore, (answers) => answers[question.id]);
  const isMissing = isValidated && question.required && !isAnswered(answer);
  const Input = INPUTS_BY_TYPE[question.type];

  function changeAnswer(newAnswer) {
    const isDeselected = newAnswer === answer && !question.required && question.type !== 'text';
    answerStore.setState({ [question.id]: isDeselected ? undefined : newAnswer });
    onChange?.();
  }

  return (
    <Card testID={`question-${question.id}`} style={isMissing && styles.missing}>
      <QuestionHeading question={question} index={index} showsOptional />
      <Input question={question} value={answer} onChange={changeAnswer} />
      <FieldError message={isMissing && questionStrings.missingAnswer} />
    </Card>
  );
});

const createStyles = ({ tones }) => ({
  missing: { borderColor: tones.danger.text, boxShadow: `inset 0 0 0 1px ${tones.danger.text}` },
});
