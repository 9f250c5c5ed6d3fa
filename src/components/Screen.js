import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from './ConnectionBanner';
import { Column } from './Layout';
import { ScreenHeader } from './ScreenHeader';
import { SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

/**
 * The frame of every screen: header, connection banner, safe areas and keyboard avoidance.
 * `toolbar` stays under the header and `footer` above the keyboard; `children` do the scrolling.
 */
export function Screen({
  title,
  eyebrow,
  isTab = false,
  isModal = false,
  headerRight,
  toolbar,
  footer,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      // VoiceOver's back gesture. It reaches only a view that is not flattened.
      onAccessibilityEscape={isTab ? undefined : () => navigation.goBack()}
      collapsable={false}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader title={title} eyebrow={eyebrow} isTab={isTab} isModal={isModal}>
        {headerRight}
      </ScreenHeader>
      <ConnectionBanner style={styles.toolbar} />
      {toolbar && <Column style={styles.toolbar}>{toolbar}</Column>}

      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>

      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottomInset + SPACE.md }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
