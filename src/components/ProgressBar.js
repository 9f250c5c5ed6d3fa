import { View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useColor } from '../hooks/useDesignTokens';
import { useStyles } from '../hooks/useStyles';

// A caption that would leave less moves under the bar.
const MIN_TRACK_WIDTH = 48;

/** `label` is for screen readers; `caption` is shown beside the bar. */
export function ProgressBar({ value, max, label, caption, color = 'brand' }) {
  const styles = useStyles(createStyles);
  const fillColor = useColor(color);
  const percentage = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 100;

  return (
    <Row gap="none" wrap style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: fillColor }]} />
      </View>
      {Boolean(caption) && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  row: { columnGap: SPACE.md, rowGap: SPACE.xs },
  track: {
    flexGrow: 1,
    flexBasis: MIN_TRACK_WIDTH,
    borderRadius: RADIUS.full,
    backgroundColor: colors.divider,
  },
  fill: { height: 8, borderRadius: RADIUS.full },
});
