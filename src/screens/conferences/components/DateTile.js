import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { useTintStyle } from '../../../hooks/useTintStyle';

/** The month and day of `date`, as the leading element of a row. */
export function DateTile({ date, tone = 'neutral' }) {
  const tintStyle = useTintStyle(tone);

  return (
    <Column gap="none" align="center" style={[styles.tile, tintStyle]}>
      <AppText variant="badge" color={tone}>
        {dayjs(date).format('MMM')}
      </AppText>
      <AppText variant="section" color={tone}>
        {dayjs(date).format('D')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 46, padding: SPACE.xs, borderRadius: RADIUS.control },
});
