import { Button } from './Button';
import { Row } from './Layout';
import { commonStrings } from '../i18n/common';

/** The header button that enters and leaves the selection mode of `useSelection`. */
export function SelectionToggle({ selection }) {
  return selection.isSelecting ? (
    <Button variant="text" label={commonStrings.cancel} onPress={selection.stopSelecting} />
  ) : (
    <Button variant="text" label={commonStrings.select} onPress={selection.startSelecting} />
  );
}

/** The footer of selection mode. The other props go to the button that acts on the selection. */
export function SelectionFooter({ selection, ...buttonProps }) {
  return (
    <Row wrap>
      <Button
        fill
        variant="outlined"
        label={commonStrings.selectAll}
        onPress={selection.selectAll}
      />
      <Button fill disabled={selection.selectedItems.length === 0} {...buttonProps} />
    </Row>
  );
}
