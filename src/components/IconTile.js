import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RADIUS } from '../constants/designTokens';
import { useTintStyle } from '../hooks/useTintStyle';

export const IconTile = memo(function IconTile({ icon, tone = 'neutral' }) {
  const tintStyle = useTintStyle(tone);

  return (
    <View style={[styles.tile, tintStyle]}>
      <Icon name={icon} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
