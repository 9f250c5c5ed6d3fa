import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

/** Switches between views. Each of `options` is `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles(createStyles);

  return (
    <Row role="tablist" gap="none" align="stretch" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Column style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  track: { borderRadius: RADIUS.control, backgroundColor: colors.divider },
  segment: { flex: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.choice,
  },
  selectedThumb: { backgroundColor: colors.card, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
});
