import { Modal, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { SPACE } from '../constants/designTokens';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/** Shows the dialog of `requestConfirmation`. iOS cannot present it over an open `BottomSheet`. */
export function ConfirmationModal() {
  const styles = useStyles(createStyles);
  const { feedbackStore } = useServices();
  const confirmation = useStore(feedbackStore, (state) => state.confirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = commonStrings.cancel,
    isDestructive,
  } = confirmation;

  function closeDialog(isConfirmed) {
    feedbackStore.setState({ confirmation: null });
    confirmation.resolve(isConfirmed);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => closeDialog(false)}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.backdrop}
      >
        <Card testID="confirmation" gap="xl" style={styles.dialog}>
          <Column gap="sm">
            <AppText role="heading" variant="stackTitle">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </Column>
          <Row wrap>
            <Button
              variant="outlined"
              fill
              label={cancelLabel}
              onPress={() => closeDialog(false)}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'filled'}
              fill
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: 360, padding: SPACE.xl },
});
