import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { SPACE } from '../constants/designTokens';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/** Shows the dialog of `requestConfirmation`. iOS cannot present it over an open `BottomSheet`. */
export function ConfirmationModal() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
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

  const cancelDialog = () => closeDialog(false);

  return (
    <Overlay title={title} onClose={cancelDialog}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.backdrop}
      >
        <Card
          testID="confirmation"
          gap="xl"
          onAccessibilityEscape={cancelDialog}
          collapsable={false}
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Column gap="sm">
            <AppText role="heading" variant="stackTitle">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </Column>
          <Row wrap>
            <Button variant="outlined" fill label={cancelLabel} onPress={cancelDialog} />
            <Button
              variant={isDestructive ? 'destructive' : 'filled'}
              fill
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </ScrollView>
    </Overlay>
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
