import { ControlledField } from './ControlledField';
import { RowGroup } from './RowGroup';
import { SwitchRow } from './SwitchRow';

/** A form's boolean field, as a switch on a card of its own. */
export function SwitchField(fieldProps) {
  return (
    <RowGroup>
      <ControlledField component={SwitchRow} {...fieldProps} />
    </RowGroup>
  );
}
