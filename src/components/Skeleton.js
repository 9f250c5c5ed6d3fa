import { View } from 'react-native';

import { Card } from './Card';
import { Column, Grid, Row } from './Layout';
import { RowGroup } from './RowGroup';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/** `shape` is "rows", "cards" or "tiles". */
export function Skeleton({ shape = 'rows', count = 4, columnCount = 2 }) {
  const styles = useStyles(createStyles);
  const indexes = Array.from({ length: count }, (_, index) => index);

  const textLines = (
    <>
      <View style={styles.titleLine} />
      <View style={styles.captionLine} />
    </>
  );

  return (
    <Column accessible role="progressbar" aria-label={commonStrings.loading}>
      {shape === 'rows' && (
        <RowGroup>
          {indexes.map((index) => (
            <Row key={index} gap="md" style={styles.row}>
              <View style={styles.icon} />
              <Column gap="sm" fill>
                {textLines}
              </Column>
            </Row>
          ))}
        </RowGroup>
      )}
      {shape === 'cards' &&
        indexes.map((index) => (
          <Card key={index}>
            {textLines}
            <View style={styles.control} />
          </Card>
        ))}
      {shape === 'tiles' && (
        <Grid columnCount={columnCount}>
          {indexes.map((index) => (
            <View key={index} style={styles.tile} />
          ))}
        </Grid>
      )}
    </Column>
  );
}

const createStyles = ({ colors }) => {
  const placeholder = { borderRadius: RADIUS.control, backgroundColor: colors.divider };
  return {
    row: { paddingVertical: SPACE.md },
    icon: { ...placeholder, width: 40, height: 40 },
    titleLine: { ...placeholder, width: '65%', height: 14 },
    captionLine: { ...placeholder, width: '40%', height: 10 },
    control: { ...placeholder, height: 48 },
    tile: { ...placeholder, height: 86 },
  };
};
