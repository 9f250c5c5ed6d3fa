import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SPACE } from '../../../constants/designTokens';
import { useStyles } from '../../../hooks/useStyles';
import { templateStrings } from '../../../i18n/templates';
import { describeQuestion } from '../descriptions';

/** One question in the editor's list, with its controls. */
export function QuestionOutlineCard({
  question,
  kind,
  index,
  isLast,
  error,
  onEdit,
  onMove,
  onDuplicate,
  onRemove,
}) {
  const styles = useStyles(createStyles);
  const number = index + 1;

  return (
    <Card
      gap="none"
      testID={`question-outline-${number}`}
      style={[styles.card, error && styles.invalidCard]}
    >
      <ListRow
        title={`${number}. ${question.text.trim() || templateStrings.untitledQuestion}`}
        subtitle={describeQuestion(question, kind)}
        onPress={onEdit}
      >
        {error && (
          <Column style={styles.error}>
            <FieldError message={error} />
          </Column>
        )}
      </ListRow>
      <Row gap="none" style={styles.actions}>
        <Row gap="none" fill>
          <ActionButton
            icon="arrow-up"
            label={templateStrings.formatMoveUp(number)}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <ActionButton
            icon="arrow-down"
            label={templateStrings.formatMoveDown(number)}
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </Row>
        <ActionButton
          icon="copy-outline"
          label={templateStrings.formatDuplicate(number)}
          onPress={onDuplicate}
        />
        <ActionButton
          icon="trash-outline"
          label={templateStrings.formatRemove(number)}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

function ActionButton(buttonProps) {
  return <IconButton isPlain color="textSecondary" {...buttonProps} />;
}

const createStyles = ({ colors, tones }) => ({
  card: { paddingVertical: 0 },
  invalidCard: { borderColor: tones.danger.text },
  error: { paddingTop: SPACE.sm },
  actions: {
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
