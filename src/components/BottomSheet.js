import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/**
 * A sheet that is open while it is mounted. Its `children` are a `ScrollBody` or an `ItemList`.
 * It covers the snackbar, so errors must be shown inside it. `isTall` fixes its height, for
 * content that changes size while the user types.
 */
export function BottomSheet({ title, onClose, isTall = false, toolbar, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Column
          gap="none"
          style={[styles.sheet, isTall && styles.tallSheet, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.section}>
            <AppText role="heading" variant="stackTitle" numberOfLines={2}>
              {title}
            </AppText>
            <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
          </Row>
          {toolbar && <Column style={styles.section}>{toolbar}</Column>}
          {children}
          {footer && (
            <Column gap="sm" style={[styles.section, styles.footer]}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  tallSheet: { flex: 1 },
  section: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.sm },
});
