import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useIsCompact } from '../hooks/useIsCompact';
import { useStyles } from '../hooks/useStyles';

/**
 * Boxes that choose one of `options`, each `{ value, label, spokenLabel?, spokenHint? }`. They
 * share a row, or with `isStacked` a column. The selected box is tinted, or with `isFilled`
 * filled.
 */
export function ChoiceGroup({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  isStacked = false,
  isFilled = false,
}) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const rowBoxStyle = [styles.rowBox, !isCompact && styles.equalWidth];
  const Container = isStacked ? Column : Row;
  const selectedColor = isFilled ? 'onFill' : 'accent';
  const selectedStyle = isFilled ? styles.filledBox : styles.tintedBox;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Container
        role="radiogroup"
        aria-label={label}
        gap="sm"
        align="stretch"
        style={!isStacked && styles.wrappingRow}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.spokenLabel ?? option.label}
              accessibilityHint={option.spokenHint}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.box,
                isStacked ? styles.stackedBox : rowBoxStyle,
                isSelected && selectedStyle,
              ]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? selectedColor : 'textPrimary'}
                isCentered={!isStacked}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Container>
    </FieldFrame>
  );
}

const createStyles = ({ colors, tones }) => ({
  wrappingRow: { flexWrap: 'wrap' },
  box: {
    minHeight: 48,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.choice,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  rowBox: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  equalWidth: { flexBasis: 0 },
  stackedBox: { paddingHorizontal: SPACE.md },
  filledBox: { borderColor: colors.buttonFill, backgroundColor: colors.buttonFill },
  tintedBox: {
    borderColor: tones.accent.text,
    backgroundColor: tones.accent.tint,
    boxShadow: `inset 0 0 0 1px ${tones.accent.text}`,
  },
});
