import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FontScaleProvider } from './FontScaleProvider';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { MAX_HEADER_FONT_SCALE, RADIUS, SPACE } from '../constants/designTokens';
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
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Column
          gap="none"
          onAccessibilityEscape={onClose}
          collapsable={false}
          style={[styles.sheet, isTall && styles.tallSheet, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.section}>
            <FontScaleProvider maxFontScale={MAX_HEADER_FONT_SCALE}>
              <AppText role="heading" variant="stackTitle" numberOfLines={2}>
                {title}
              </AppText>
            </FontScaleProvider>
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
    </Overlay>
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
