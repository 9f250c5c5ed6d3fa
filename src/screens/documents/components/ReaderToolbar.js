import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { SPACE } from '../../../constants/designTokens';
import { documentStrings } from '../../../i18n/documents';

const ZOOM_STEP_FACTOR = 1.4;

function buildPageOptions(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => ({
    value: index + 1,
    label: documentStrings.formatPage(index + 1),
  }));
}

/** `pageCount` is absent for images and text. */
export function ReaderToolbar({ pageNumber, pageCount, onZoom, onPageChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row gap="md" justify="center" style={styles.toolbar}>
      <IconButton
        icon="remove"
        label={documentStrings.zoomOut}
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
      />
      {pageCount > 1 && (
        <Button
          fill
          isSmall
          variant="outlined"
          label={documentStrings.formatPagePosition(pageNumber, pageCount)}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <IconButton
        icon="add"
        label={documentStrings.zoomIn}
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={documentStrings.goToPage}
          options={buildPageOptions(pageCount)}
          value={pageNumber}
          onChange={onPageChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
