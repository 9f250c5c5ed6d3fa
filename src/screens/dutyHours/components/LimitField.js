import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ControlledField } from '../../../components/ControlledField';
import { FieldError } from '../../../components/FieldFrame';
import { Column, Row } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { SPACE } from '../../../constants/designTokens';
import { dutyRulesStrings } from '../../../i18n/dutyHours';

const MAX_DIGIT_COUNT = 3;
const NUMBER_RULES = {
  validate: (text) => /^\d+$/.test(text.trim()) || dutyRulesStrings.wholeNumberRequired,
};

/** The numeric duty rule `name`, as a row of a `RowGroup`. */
export function LimitField({ control, name }) {
  return (
    <ControlledField
      control={control}
      name={name}
      rules={NUMBER_RULES}
      component={LimitRow}
      {...dutyRulesStrings.fields[name]}
    />
  );
}

function LimitRow({ label, hint, value, error, onChange }) {
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        </Column>
        <View style={styles.input}>
          <TextField
            aria-label={label}
            inputMode="numeric"
            maxLength={MAX_DIGIT_COUNT}
            selectTextOnFocus
            value={value}
            onChange={onChange}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  // Holds three digits at the largest text size.
  input: { width: 88 },
});
