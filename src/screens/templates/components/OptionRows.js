import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ControlledField } from '../../../components/ControlledField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { CONTROL_HEIGHT } from '../../../constants/designTokens';
import { questionEditorStrings } from '../../../i18n/templates';
import { buildNameRules } from '../../../utils/formRules';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../templateValues';

/** The text fields of the field array `name`, with buttons that add and remove one. */
export function OptionRows({
  control,
  name,
  fields,
  formatLabel,
  renderLeading,
  addLabel,
  onAppend,
  onRemove,
}) {
  return (
    <>
      {fields.map((field, index) => {
        const label = formatLabel(index + 1);
        return (
          <Row key={field.id} align="flex-start">
            {renderLeading && <Row style={styles.leading}>{renderLeading(index)}</Row>}
            <Column fill>
              <ControlledField
                control={control}
                name={`${name}.${index}.label`}
                rules={buildNameRules(questionEditorStrings.optionRequired)}
                component={TextField}
                aria-label={label}
                placeholder={label}
                trailing={
                  fields.length > MIN_OPTION_COUNT && (
                    <IconButton
                      isPlain
                      icon="close"
                      color="textMuted"
                      label={questionEditorStrings.formatRemoveOption(label)}
                      onPress={() => onRemove(index)}
                    />
                  )
                }
              />
            </Column>
          </Row>
        );
      })}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          isSmall
          variant="tonal"
          icon="add"
          label={addLabel}
          onPress={() => onAppend({ label: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { minHeight: CONTROL_HEIGHT },
});
