import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RADIUS } from '../constants/designTokens';
import { useTintStyle } from '../hooks/useTintStyle';
import { formatInitials } from '../utils/people';

const AVATAR_TONES = ['accent', 'info', 'violet', 'success', 'warning'];

function getAvatarTone(name) {
  const checksum = [...name].reduce(
    (sum, character, index) => sum + character.codePointAt(0) * (index + 1),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export const Avatar = memo(function Avatar({ name, size = 40 }) {
  const tone = getAvatarTone(name);
  const tintStyle = useTintStyle(tone);

  return (
    <View aria-hidden style={[styles.circle, tintStyle, { width: size, height: size }]}>
      <AppText variant="label" color={tone} maxFontSizeMultiplier={1}>
        {formatInitials(name)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
