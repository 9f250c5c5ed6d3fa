import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useTintStyle } from '../hooks/useTintStyle';

const MAX_SHOWN_COUNT = 99;

export function CountTile({ count, label, icon, tone, onPress }) {
  const tintStyle = useTintStyle(tone);

  return (
    <Touchable aria-label={`${label}: ${count}`} onPress={onPress} style={[styles.tile, tintStyle]}>
      <Row gap="none" justify="space-between">
        <AppText variant="statistic" color={tone}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </AppText>
        <Icon name={icon} color={tone} />
      </Row>
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
});
