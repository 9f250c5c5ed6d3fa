import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RADIUS } from '../constants/designTokens';
import { useDesignTokens } from '../hooks/useDesignTokens';

export function IconTile({ icon, tone = 'neutral' }) {
  const { tones } = useDesignTokens();

  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
