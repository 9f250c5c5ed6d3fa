import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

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
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <Row gap="md" style={styles.header}>
        {!isTab && (
          <IconButton
            icon={isModal ? 'close' : 'chevron-back'}
            label={isModal ? commonStrings.close : commonStrings.back}
            onPress={navigation.goBack}
          />
        )}
        <Column gap="none" fill>
          {Boolean(eyebrow) && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {eyebrow}
            </AppText>
          )}
          <AppText role="heading" variant={isTab ? 'tabTitle' : 'stackTitle'} numberOfLines={2}>
            {title}
          </AppText>
        </Column>
        {headerRight}
      </Row>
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
  header: {
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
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
