import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { FontScaleProvider } from './FontScaleProvider';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { MAX_HEADER_FONT_SCALE, SPACE } from '../constants/designTokens';
import { useServices } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';

/** `children` stand at its end. A screen reader starts a newly opened screen at the title. */
export const ScreenHeader = memo(function ScreenHeader({
  title,
  eyebrow,
  isTab,
  isModal,
  children,
}) {
  const navigation = useNavigation();
  const { screenReader } = useServices().adapters;
  const titleRef = useRef(null);

  useEffect(
    () =>
      navigation.addListener('transitionEnd', () => {
        if (!isTab && navigation.isFocused()) screenReader.focusView(titleRef.current);
      }),
    [isTab, navigation, screenReader],
  );

  return (
    <FontScaleProvider maxFontScale={MAX_HEADER_FONT_SCALE}>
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
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {eyebrow}
            </AppText>
          )}
          <AppText
            ref={titleRef}
            role="heading"
            variant={isTab ? 'tabTitle' : 'stackTitle'}
            numberOfLines={2}
          >
            {title}
          </AppText>
        </Column>
        {children}
      </Row>
    </FontScaleProvider>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
