import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useIsCompact } from '../hooks/useIsCompact';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/** Switches between views. Each of `options` is `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();

  return (
    <Row role="tablist" gap="none" align="stretch" wrap style={[styles.track, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            // iOS has no tab role, so the position is what tells VoiceOver's user that it is one.
            accessibilityValue={{ text: commonStrings.formatPosition(index + 1, options.length) }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.equalWidth]}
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
  segment: { flexGrow: 1, padding: 3 },
  equalWidth: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.choice,
  },
  selectedThumb: { backgroundColor: colors.card, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
});
